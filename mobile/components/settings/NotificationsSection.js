import { formatLeadTime } from '@matside/domain/reminders';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../src/services/context';
import { changeProfile } from '../../src/store/account/actions';
import { selectUser } from '../../src/store/account/selectors';
import { requestNotifications } from '../../src/store/reminders/actions';
import { selectNotificationPermission } from '../../src/store/reminders/selectors';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import OptionSheet from '../OptionSheet';
import SectionHeader from '../SectionHeader';
import ToggleRow from '../ToggleRow';
import SettingsRow, { SETTINGS_ICON_SIZE } from './SettingsRow';

const describeLeadTime = minutes => (minutes > 0 ? `${formatLeadTime(minutes)} before` : 'At the start time');

const LEAD_TIME_OPTIONS = [0, 10, 15, 30, 60, 120].map(value => ({ value, label: describeLeadTime(value) }));

/** Switches the boolean `field` of the user's profile. */
const ProfileToggle = ({ field, icon, ...rowProps }) => {
    const dispatch = useDispatch();
    return (
        <ToggleRow
            leading={<IconTile icon={icon} size={SETTINGS_ICON_SIZE} />}
            value={useSelector(state => selectUser(state)[field])}
            onChange={value => dispatch(changeProfile({ [field]: value }))}
            {...rowProps}
        />
    );
};

/** Offers the first permission that reminders lack. */
const PermissionCard = () => {
    const dispatch = useDispatch();
    const { pushGateway } = useServices();
    const permission = useSelector(selectNotificationPermission);
    if (!permission || (permission.status === 'granted' && permission.hasExactAlarms)) {
        return null;
    }
    const rowProps =
        permission.status === 'granted'
            ? {
                  icon: 'alarm-outline',
                  title: 'Allow exact alarms',
                  subtitle: 'For on-time reminders, and timer cues on the lock screen',
                  onPress: () => pushGateway.openAlarmSettings(),
              }
            : {
                  icon: 'notifications-off-outline',
                  title: 'Allow notifications',
                  subtitle: 'Reminders and timer cues need them',
                  onPress: () => dispatch(requestNotifications()),
              };
    return (
        <ListCard>
            <SettingsRow tone="warning" subtitleColor="warning" {...rowProps} />
        </ListCard>
    );
};

const NotificationsSection = () => {
    const dispatch = useDispatch();
    const user = useSelector(selectUser);
    const [isChoosingLeadTime, setIsChoosingLeadTime] = useState(false);
    const isClient = user.role === 'client';

    return (
        <>
            <SectionHeader title="Notifications" />
            {isClient && <PermissionCard />}
            <ListCard>
                {isClient && (
                    <ProfileToggle
                        field="hasWorkoutReminders"
                        icon="barbell-outline"
                        title="Workout reminders"
                    />
                )}
                {isClient && user.hasWorkoutReminders && (
                    <SettingsRow
                        icon="notifications-outline"
                        title="Remind me"
                        subtitle={describeLeadTime(user.reminderMinutes)}
                        onPress={() => setIsChoosingLeadTime(true)}
                    />
                )}
                {isClient && (
                    <ProfileToggle
                        field="hasHabitReminders"
                        icon="checkmark-circle-outline"
                        title="Habit reminders"
                        subtitle="At the time set on each habit"
                    />
                )}
                <ProfileToggle
                    field="hasMessageEmails"
                    icon="mail-outline"
                    title="Message emails"
                    subtitle="When one is unread for 15 minutes"
                />
            </ListCard>
            {isChoosingLeadTime && (
                <OptionSheet
                    title="Remind me"
                    options={LEAD_TIME_OPTIONS}
                    value={user.reminderMinutes}
                    onChange={reminderMinutes => dispatch(changeProfile({ reminderMinutes }))}
                    onClose={() => setIsChoosingLeadTime(false)}
                />
            )}
        </>
    );
};

export default NotificationsSection;
