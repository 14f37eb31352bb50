// Translates reminders and timer cues into Notifee's channels, categories and notifications.
import { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

export const OPEN_ACTION_ID = 'default';
export const DONE_ACTION_ID = 'done';

const HABIT_CATEGORY_ID = 'habit';
const TIMER_CUE_TIMEOUT_MILLISECONDS = 15_000;

const defineChannel = (id, name, sound) => ({
    id,
    name,
    sound,
    importance: AndroidImportance.HIGH,
    vibration: true,
});

// Android never changes the sound or importance of an existing channel: a change needs a new id.
export const CHANNELS = {
    schedule: defineChannel('schedule', 'Workout reminders', 'default'),
    habits: defineChannel('habits', 'Habit reminders', 'default'),
    timerInterval: defineChannel('timerInterval', 'Timer intervals', 'cue_interval'),
    timerFinish: defineChannel('timerFinish', 'Timer finish', 'cue_finish'),
};

export const CATEGORIES = [{ id: HABIT_CATEGORY_ID, actions: [{ id: DONE_ACTION_ID, title: 'Done' }] }];

/** On Android, Notifee parses a title and a body as HTML. */
const escapeText = text =>
    Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

const buildText = ({ title, body = '' }) => ({ title: escapeText(title), body: escapeText(body) });

const buildAndroidOptions = channel => ({
    channelId: channel.id,
    smallIcon: 'ic_notification',
    color: '#5B21E6',
    pressAction: { id: OPEN_ACTION_ID, launchActivity: 'default' },
});

/** The Done action launches no activity, so that it works from the lock screen and from a paired watch. */
export const buildReminderNotification = ({ id, data, ...text }) =>
    data.kind === 'habit'
        ? {
              id,
              data,
              ...buildText(text),
              android: {
                  ...buildAndroidOptions(CHANNELS.habits),
                  actions: [{ title: 'Done', pressAction: { id: DONE_ACTION_ID } }],
              },
              ios: { sound: 'default', categoryId: HABIT_CATEGORY_ID },
          }
        : {
              id,
              data,
              ...buildText(text),
              android: buildAndroidOptions(CHANNELS.schedule),
              ios: { sound: 'default' },
          };

export const buildTimerCueNotification = (id, { kind, ...text }) => {
    const channel = kind === 'finish' ? CHANNELS.timerFinish : CHANNELS.timerInterval;
    return {
        id,
        ...buildText(text),
        android: { ...buildAndroidOptions(channel), timeoutAfter: TIMER_CUE_TIMEOUT_MILLISECONDS },
        ios: {
            sound: `${channel.sound}.wav`,
            threadId: 'timer',
            interruptionLevel: 'timeSensitive',
            // In the foreground the player sounds its own cues.
            foregroundPresentationOptions: { alert: false, banner: false, list: false, sound: false },
        },
    };
};
