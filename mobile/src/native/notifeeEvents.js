import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { DONE_ACTION_ID, OPEN_ACTION_ID } from './notifeeContent';

/**
 * Routes presses on reminders to the subscriber as `{ type: 'press' | 'done', data }`, and returns
 * `subscribe`. With no subscriber, Done goes to `onBackgroundDone(data)` and a press waits for one.
 */
export const listenToReminderEvents = onBackgroundDone => {
    let listener = null;
    let pendingPress = null;
    let lastPressedId = null;

    const deliverPress = ({ id, data }) => {
        // After a cold start, Android can report one press both as an event and as the initial notification.
        if (id === lastPressedId) {
            return;
        }
        lastPressedId = id;
        if (listener) {
            listener({ type: 'press', data });
        } else {
            pendingPress = { type: 'press', data };
        }
    };

    const handleDone = ({ data }) => (listener ? listener({ type: 'done', data }) : onBackgroundDone(data));

    const handleEvent = async ({ type, detail: { notification, pressAction } }) => {
        if (type === EventType.ACTION_PRESS && pressAction.id === DONE_ACTION_ID) {
            await handleDone(notification);
        } else if (type === EventType.PRESS && notification.data?.kind) {
            deliverPress(notification);
        }
    };

    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);

    // iOS delivers the press that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
        notifee.getInitialNotification().then(detail => {
            if (detail?.pressAction?.id === OPEN_ACTION_ID) {
                handleEvent({ type: EventType.PRESS, detail });
            }
        });
    }

    return newListener => {
        listener = newListener;
        if (pendingPress) {
            listener(pendingPress);
            pendingPress = null;
        }
        return () => {
            listener = null;
        };
    };
};
