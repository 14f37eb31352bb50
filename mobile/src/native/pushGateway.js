import { MAX_TIMER_CUE_COUNT } from '@matside/domain/reminders';
import notifee, {
    AlarmType,
    AndroidNotificationSetting,
    AuthorizationStatus,
    TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { buildReminderNotification, buildTimerCueNotification, CATEGORIES, CHANNELS } from './notifeeContent';
import { listenToReminderEvents } from './notifeeEvents';

// Android reports "denied" before it has asked, so the request is recorded here.
const REQUEST_MARKER_KEY = 'matside/hasRequestedNotifications';

const TIMER_CUE_IDS = Array.from({ length: MAX_TIMER_CUE_COUNT }, (_, index) => `timerCue/${index}`);

const getStatus = async authorizationStatus => {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
        return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
        return 'granted';
    }
    const canAsk = Platform.OS === 'android' && !(await AsyncStorage.getItem(REQUEST_MARKER_KEY));
    return canAsk ? 'undetermined' : 'denied';
};

/** Returns `{ status: 'granted' | 'denied' | 'undetermined', hasExactAlarms }`. */
const getPermission = async () => {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    return {
        status: await getStatus(authorizationStatus),
        hasExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
};

/** Notifee throws for a past timestamp. */
const createTrigger = async (notification, timestamp, alarmType) => {
    if (timestamp > Date.now()) {
        const trigger = { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } };
        await notifee.createTriggerNotification(notification, trigger);
    }
};

const cancelTimerCues = () => notifee.cancelAllNotifications(TIMER_CUE_IDS);

/** An inexact alarm would sound in the wrong round, so cues require exact alarms. */
const scheduleTimerCues = async cues => {
    await cancelTimerCues();
    if ((await getPermission()).hasExactAlarms) {
        const createCueTrigger = (cue, index) =>
            createTrigger(
                buildTimerCueNotification(TIMER_CUE_IDS[index], cue),
                cue.timestamp,
                AlarmType.SET_ALARM_CLOCK,
            );
        await Promise.all(cues.slice(0, MAX_TIMER_CUE_COUNT).map(createCueTrigger));
    }
};

/** Call it once, outside React: Android starts the bundle with no screen to handle the Done action. */
export const createPushGateway = ({ onBackgroundDone }) => {
    // Each call waits for the channels and for the call before it, so a cancel never overtakes a schedule.
    let lastOperation = Promise.all([
        notifee.createChannels(Object.values(CHANNELS)),
        notifee.setNotificationCategories(CATEGORIES),
    ]);
    const enqueueOperation = operation => {
        lastOperation = lastOperation.then(operation, operation);
        return lastOperation;
    };

    return {
        getPermission,

        /** Asks for permission to notify, and returns the result. */
        register: async () => {
            await notifee.requestPermission({ alert: true, sound: true, badge: false });
            await AsyncStorage.setItem(REQUEST_MARKER_KEY, 'true');
            return getPermission();
        },

        openSettings: () =>
            Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
        openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

        /** The ids of the reminders that are scheduled, and of those that are on display. */
        listIds: async () => {
            const isReminderId = id => !TIMER_CUE_IDS.includes(id);
            const displayedNotifications = await notifee.getDisplayedNotifications();
            return {
                scheduledIds: (await notifee.getTriggerNotificationIds()).filter(isReminderId),
                displayedIds: displayedNotifications.map(({ id }) => id).filter(isReminderId),
            };
        },

        /** Without the permission, Notifee drops an exact alarm silently; an inexact one may only be late. */
        schedule: ({ timestamp, ...content }) =>
            enqueueOperation(async () => {
                const alarmType = (await getPermission()).hasExactAlarms
                    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
                    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
                await createTrigger(buildReminderNotification(content), timestamp, alarmType);
            }),

        cancel: ids => enqueueOperation(() => notifee.cancelAllNotifications(ids)),

        /** Replaces the scheduled cues with `cues`, each `{ timestamp, title, body, kind }`, earliest first. */
        scheduleTimerCues: cues => enqueueOperation(() => scheduleTimerCues(cues)),
        cancelTimerCues: () => enqueueOperation(cancelTimerCues),

        subscribe: listenToReminderEvents(onBackgroundDone),
    };
};
