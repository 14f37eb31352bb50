import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { joinCommunity, leaveCommunity } from '../../src/api/communities';
import useCommunityAction from '../../src/hooks/useCommunityAction';
import { selectUser } from '../../src/store/account/selectors';
import { showCommunity } from '../../src/store/communities/actions';
import { formatCount, joinDetails } from '../../src/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

/** A group with its one action: Edit for its coach, and Join or Leave for a client. */
const GroupRow = ({ community }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const runAction = useCommunityAction();
    const isCoach = useSelector(selectUser)?.role === 'coach';
    const [isJoining, setIsJoining] = useState(false);
    const { id, name, description, isOpen, isMember, memberCount } = community;

    const openFeed = () => {
        dispatch(showCommunity(id));
        navigation.goBack();
    };

    const joinGroup = async () => {
        setIsJoining(true);
        const hasJoined = await runAction({
            sendRequest: () => joinCommunity(id),
            successMessage: `You joined ${name}`,
        });
        setIsJoining(false);
        if (hasJoined) {
            dispatch(showCommunity(id));
        }
    };

    const leaveGroup = () =>
        runAction({
            confirmation: {
                title: `Leave ${name}?`,
                message: `What you posted stays. ${isOpen ? 'You can join again.' : 'Only your coach can add you again.'}`,
                confirmLabel: 'Leave group',
            },
            sendRequest: () => leaveCommunity(id),
            successMessage: `You left ${name}`,
        });

    const getAction = () => {
        if (isCoach) {
            const onPress = () => navigation.navigate('GroupForm', { community });
            return { label: 'Edit', variant: 'secondary', onPress };
        }
        return isMember
            ? { label: 'Leave', variant: 'neutral', onPress: leaveGroup }
            : { label: 'Join', isLoading: isJoining, onPress: joinGroup };
    };
    const action = getAction();

    return (
        <ListRow
            title={name}
            subtitle={joinDetails(formatCount(memberCount, 'member'), isOpen ? 'Open' : 'Private')}
            leading={
                <IconTile
                    icon={isOpen ? 'people-outline' : 'lock-closed-outline'}
                    tone={isOpen ? 'accent' : 'primary'}
                />
            }
            action={<Button isCompact aria-label={`${action.label} ${name}`} {...action} />}
            onPress={isMember ? openFeed : undefined}
        >
            {Boolean(description) && (
                <AppText variant="small" color="onSurfaceVariant">
                    {description}
                </AppText>
            )}
        </ListRow>
    );
};

export default GroupRow;
