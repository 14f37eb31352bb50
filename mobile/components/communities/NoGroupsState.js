import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { getFirstName } from '../../src/utils/clientFormat';
import EmptyState from '../EmptyState';
import ConnectCoachSheet from '../settings/ConnectCoachSheet';

const NoGroupsState = ({ hasOpenGroups }) => {
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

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
                message: 'Coaches run groups for their clients. Connect with yours to take part.',
                action: {
                    label: 'Enter a connect code',
                    icon: 'key-outline',
                    onPress: () => setIsSheetOpen(true),
                },
            };
        }
        if (hasOpenGroups) {
            return { message: 'Join one below to train alongside people with goals like yours.' };
        }
        return {
            message: `When ${user.coachName} adds you to a group or opens one, it shows up here.`,
            action: {
                label: `Message ${getFirstName(user.coachName)}`,
                variant: 'secondary',
                onPress: () => navigation.navigate('Thread', { userId: user.coachId }),
            },
        };
    };

    return (
        <>
            <EmptyState icon="people-outline" title="No groups yet" {...getNextStep()} />
            {isSheetOpen && <ConnectCoachSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

export default NoGroupsState;
