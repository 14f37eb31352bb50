import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import EmptyState from '../EmptyState';

const NoGroupsState = ({ hasOpenGroups }) => {
    const navigation = useNavigation();
    const user = useSelector(selectUser);

    const getNextStep = () => {
        if (user?.role === 'coach') {
            return {
                message: 'Bring clients with similar goals together, so they keep each other going.',
                action: {
                    label: 'Create a group',
                    icon: 'add',
                    onPress: () => navigation.navigate('GroupForm'),
                },
            };
        }
        if (!user?.coachId) {
            return {
                message: 'Coaches run groups for their clients. Enter a connect code to take part.',
                action: { label: 'Open Settings', onPress: () => navigation.navigate('Settings') },
            };
        }
        if (hasOpenGroups) {
            return { message: 'Join one below to train alongside people with goals like yours.' };
        }
        return {
            message: `When ${user.coachName} adds you to a group or opens one, it shows up here.`,
            action: {
                label: `Message ${user.coachName}`,
                variant: 'secondary',
                onPress: () => navigation.navigate('Thread', { userId: user.coachId }),
            },
        };
    };

    return <EmptyState icon="people-outline" title="No groups yet" {...getNextStep()} />;
};

export default NoGroupsState;
