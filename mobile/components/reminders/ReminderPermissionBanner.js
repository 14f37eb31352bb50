import { useDispatch, useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { requestNotifications } from '../../src/store/reminders/actions';
import { selectNotificationPermission } from '../../src/store/reminders/selectors';
import Notice from '../Notice';

const selectAreRemindersBlocked = state => {
    const user = selectUser(state);
    const hasReminders = Boolean(user?.hasWorkoutReminders || user?.hasHabitReminders);
    return hasReminders && selectNotificationPermission(state)?.status === 'denied';
};

/** Shows while notifications are denied, unless the user has also turned off both kinds of reminder. */
const ReminderPermissionBanner = () => {
    const dispatch = useDispatch();
    if (!useSelector(selectAreRemindersBlocked)) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon="notifications-off-outline"
            message="Notifications are off, so you won’t get reminders."
            action={{ label: 'Turn on', onPress: () => dispatch(requestNotifications()) }}
        />
    );
};

export default ReminderPermissionBanner;
