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
import ListRow from '../ListRow';
import OptionSheet from '../OptionSheet';
import ToggleRow from '../ToggleRow';

const describeLeadTime = minutes => (minutes > 0 ? `${formatLeadTime(minutes)} before` : 'At the start time');

const LEAD_TIME_OPTIONS = [0, 10, 15, 30, 60, 120].map(value => ({ value, label: describeLeadTime(value) }));

const ReminderSettings = () => {
    const dispatch = useDispatch();
    const { pushGateway } = useServices();
    const user = useSelector(selectUser);
    const permission = useSelector(selectNotificationPermission);
    const [isChoosingLeadTime, setIsChoosingLeadTime] = useState(false);

    return (
        <>
            <ListCard>
                {permission && permission.status !== 'granted' && (
                    <ListRow
                        title="Allow notifications"
                        subtitle="Reminders and timer cues need them"
                        subtitleColor="warning"
                        leading={<IconTile icon="notifications-off-outline" tone="warning" />}
                        onPress={() => dispatch(requestNotifications())}
                    />
                )}
                {permission?.status === 'granted' && !permission.hasExactAlarms && (
                    <ListRow
                        title="Allow exact alarms"
                        subtitle="For on-time reminders, and timer cues on the lock screen"
                        subtitleColor="warning"
                        leading={<IconTile icon="alarm-outline" tone="warning" />}
                        onPress={() => pushGateway.openAlarmSettings()}
                    />
                )}
                <ToggleRow
                    title="Workout reminders"
                    leading={<IconTile icon="barbell-outline" />}
                    value={user.hasWorkoutReminders}
                    onChange={hasWorkoutReminders => dispatch(changeProfile({ hasWorkoutReminders }))}
                />
                {user.hasWorkoutReminders && (
                    <ListRow
                        title="Remind me"
                        subtitle={describeLeadTime(user.reminderMinutes)}
                        leading={<IconTile icon="notifications-outline" />}
                        onPress={() => setIsChoosingLeadTime(true)}
                    />
                )}
                <ToggleRow
                    title="Habit reminders"
                    subtitle="At the time set on each habit"
                    leading={<IconTile icon="checkmark-circle-outline" />}
                    value={user.hasHabitReminders}
                    onChange={hasHabitReminders => dispatch(changeProfile({ hasHabitReminders }))}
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

export default ReminderSettings;
