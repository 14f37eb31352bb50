// pushGateway.test.js runs Notifee as Android. This file runs its validators as iOS.
import notifee, { TriggerType } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import {
    buildReminderNotification,
    buildTimerCueNotification,
    CATEGORIES,
} from '../../src/native/notifeeContent';

jest.mock('@notifee/react-native', () => {
    require('react-native').NativeModules.NotifeeApiModule = {
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        createTriggerNotification: jest.fn(async () => null),
        setNotificationCategories: jest.fn(async () => null),
    };
    return jest.requireActual('@notifee/react-native');
});

const validateNotification = async notification => {
    await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + 3_600_000,
    });
    return NativeModules.NotifeeApiModule.createTriggerNotification.mock.lastCall[0];
};

const HABIT_REMINDER = {
    id: 'habit/1',
    title: 'Salt & vinegar',
    body: 'Still to do',
    data: { kind: 'habit' },
};

test('a habit reminder names the category that has the Done action', async () => {
    await notifee.setNotificationCategories(CATEGORIES);

    const { ios } = await validateNotification(buildReminderNotification(HABIT_REMINDER));

    expect(NativeModules.NotifeeApiModule.setNotificationCategories).toHaveBeenCalledWith([
        { id: ios.categoryId, actions: [{ id: 'done', title: 'Done' }] },
    ]);
});

test('a title is not escaped', async () => {
    expect((await validateNotification(buildReminderNotification(HABIT_REMINDER))).title).toBe(
        'Salt & vinegar',
    );
});

test('a timer cue plays its sound in the background only', async () => {
    const { ios } = await validateNotification(buildTimerCueNotification('timerCue/0', { title: 'Round 2' }));

    expect(ios).toMatchObject({ sound: 'cue_interval.wav', foregroundPresentationOptions: { sound: false } });
});
