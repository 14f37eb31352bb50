// Notifee's JavaScript is real, so that its validators see every notification; its native module is a mock.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AlarmType } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { createPushGateway } from '../../src/native/pushGateway';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

jest.mock('@notifee/react-native', () => {
    const reactNative = require('react-native');
    const methodNames = [
        'addListener',
        'removeListeners',
        'createChannels',
        'createTriggerNotification',
        'cancelAllNotificationsWithIds',
        'getDisplayedNotifications',
        'getInitialNotification',
        'getNotificationSettings',
        'getTriggerNotificationIds',
        'requestPermission',
    ];
    reactNative.Platform.OS = 'android';
    reactNative.NativeModules.NotifeeApiModule = {
        ANDROID_API_LEVEL: 34,
        ...Object.fromEntries(methodNames.map(name => [name, jest.fn(async () => null)])),
    };
    return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const FUTURE_TIME = Date.now() + 3_600_000;

const setSettings = ({ isAuthorized = true, hasExactAlarms = true }) => {
    const settings = {
        authorizationStatus: Number(isAuthorized),
        android: { alarm: Number(hasExactAlarms) },
    };
    nativeModule.getNotificationSettings.mockResolvedValue(settings);
    nativeModule.requestPermission.mockResolvedValue(settings);
};

const buildReminder = fields => ({
    id: 'item/1',
    timestamp: FUTURE_TIME,
    title: 'Legs',
    body: 'Starts now',
    data: { kind: 'workout' },
    ...fields,
});

const buildCues = count =>
    Array.from({ length: count }, (_, index) => ({
        timestamp: FUTURE_TIME + index,
        title: `Round ${index + 1}`,
    }));

const listTriggers = () =>
    nativeModule.createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
        ...notification,
        trigger,
    }));

let pushGateway;
beforeEach(() => {
    jest.clearAllMocks();
    setSettings({});
    AsyncStorage.getItem.mockResolvedValue(null);
    pushGateway = createPushGateway({ onBackgroundDone: jest.fn() });
});

describe('reminders', () => {
    test('a reminder is an exact alarm that fires while the phone is idle', async () => {
        await pushGateway.schedule(buildReminder());

        expect(listTriggers()).toMatchObject([
            {
                id: 'item/1',
                trigger: {
                    timestamp: FUTURE_TIME,
                    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
                },
            },
        ]);
    });

    test('without the exact-alarm permission a reminder is still scheduled, as an inexact alarm', async () => {
        setSettings({ hasExactAlarms: false });

        await pushGateway.schedule(buildReminder());

        expect(listTriggers()[0].trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
    });

    test('a reminder whose time has just passed is skipped', async () => {
        await pushGateway.schedule(buildReminder({ timestamp: Date.now() - 1 }));

        expect(listTriggers()).toEqual([]);
    });

    test('a habit reminder has a Done action that launches no activity', async () => {
        await pushGateway.schedule(buildReminder({ data: { kind: 'habit' } }));

        expect(listTriggers()[0].android.actions).toEqual([{ title: 'Done', pressAction: { id: 'done' } }]);
    });

    test.each(['workout', 'habit'])('a %s reminder uses a channel that was created', async kind => {
        await pushGateway.schedule(buildReminder({ data: { kind } }));

        const [channels] = nativeModule.createChannels.mock.lastCall;
        expect(channels.map(({ id }) => id)).toContain(listTriggers()[0].android.channelId);
    });

    test('a title is escaped, because Android parses it as HTML', async () => {
        await pushGateway.schedule(buildReminder({ title: 'Legs & <core>' }));

        expect(listTriggers()[0].title).toBe('Legs &amp; &lt;core>');
    });

    test('the listed ids leave out timer cues', async () => {
        nativeModule.getTriggerNotificationIds.mockResolvedValue(['item/1', 'timerCue/0']);
        nativeModule.getDisplayedNotifications.mockResolvedValue([{ id: 'habit/1' }, { id: 'timerCue/1' }]);

        expect(await pushGateway.listIds()).toEqual({ scheduledIds: ['item/1'], displayedIds: ['habit/1'] });
    });
});

describe('permission', () => {
    test('a denial that precedes any request is undetermined', async () => {
        setSettings({ isAuthorized: false });

        expect((await pushGateway.getPermission()).status).toBe('undetermined');
    });

    test('a denial after a request is denied', async () => {
        setSettings({ isAuthorized: false });
        AsyncStorage.setItem.mockImplementationOnce((_key, value) =>
            AsyncStorage.getItem.mockResolvedValue(value),
        );

        expect((await pushGateway.register()).status).toBe('denied');
    });
});

describe('timer cues', () => {
    test('the first 20 are scheduled', async () => {
        await pushGateway.scheduleTimerCues(buildCues(60));

        expect(listTriggers().map(({ title }) => title)).toEqual(buildCues(20).map(({ title }) => title));
    });

    test('the last cue of a timer has its own channel, and with it its own sound', async () => {
        await pushGateway.scheduleTimerCues(buildCues(1).map(cue => ({ ...cue, kind: 'finish' })));

        expect(listTriggers()[0].android.channelId).toBe('timerFinish');
    });

    test('none is scheduled without the exact-alarm permission', async () => {
        setSettings({ hasExactAlarms: false });

        await pushGateway.scheduleTimerCues(buildCues(3));

        expect(listTriggers()).toEqual([]);
    });

    test('a cancel that follows at once runs after the scheduling', async () => {
        await Promise.all([pushGateway.scheduleTimerCues(buildCues(3)), pushGateway.cancelTimerCues()]);

        const getLastCallOrder = method => method.mock.invocationCallOrder.at(-1);
        expect(getLastCallOrder(nativeModule.cancelAllNotificationsWithIds)).toBeGreaterThan(
            getLastCallOrder(nativeModule.createTriggerNotification),
        );
    });
});
