import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { disconnectCoach } from '../../src/api/me';
import useRequestAction from '../../src/hooks/useRequestAction';
import { receiveUser } from '../../src/store/account/actions';
import { selectUser } from '../../src/store/account/selectors';
import AppIcon from '../AppIcon';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import UserAvatar from '../UserAvatar';
import ConnectCoachSheet from './ConnectCoachSheet';
import InviteSheet from './InviteSheet';
import SettingsRow, { SETTINGS_ICON_SIZE } from './SettingsRow';

const CoachSection = () => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const runAction = useRequestAction();
    const user = useSelector(selectUser);
    const [openSheet, setOpenSheet] = useState(null);

    const handleDisconnect = () =>
        runAction({
            confirmation: {
                title: `Disconnect from ${user.coachName}?`,
                message: `${user.coachName} will no longer see your data. Shared photos turn private, you leave their groups, and your chat becomes read-only. Your current plan stays.`,
                confirmLabel: 'Disconnect now',
            },
            sendRequest: async () => {
                await disconnectCoach();
                await dispatch(
                    receiveUser({ ...user, coachId: null, coachName: null, coachConnectionId: null }),
                );
            },
        });

    return (
        <>
            <SectionHeader title="Coach" />
            <ListCard>
                {user.coachId ? (
                    <ListRow
                        title={user.coachName}
                        subtitle="Your coach"
                        trailing={<AppIcon name="chatbubble-outline" size={20} color="primary" />}
                        hasChevron={false}
                        accessibilityHint="Opens your messages"
                        leading={<UserAvatar name={user.coachName} size={SETTINGS_ICON_SIZE} />}
                        onPress={() => navigation.navigate('Thread', { userId: user.coachId })}
                    />
                ) : (
                    <SettingsRow
                        icon="key-outline"
                        title="Connect with a coach"
                        subtitle="Enter their connect code"
                        onPress={() => setOpenSheet('connect')}
                    />
                )}
                <SettingsRow
                    icon="clipboard-outline"
                    title="Weekly check-ins"
                    onPress={() => navigation.navigate('CheckIns')}
                />
                {user.coachId ? (
                    <SettingsRow
                        icon="unlink-outline"
                        tone="danger"
                        title="Disconnect"
                        hasChevron={false}
                        onPress={handleDisconnect}
                    />
                ) : (
                    <SettingsRow
                        icon="ribbon-outline"
                        tone="accent"
                        title="I’m a coach"
                        subtitle="Enter your invite code"
                        onPress={() => setOpenSheet('invite')}
                    />
                )}
            </ListCard>
            {openSheet === 'connect' && <ConnectCoachSheet onClose={() => setOpenSheet(null)} />}
            {openSheet === 'invite' && <InviteSheet onClose={() => setOpenSheet(null)} />}
        </>
    );
};

export default CoachSection;
