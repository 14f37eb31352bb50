import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { listenToReminderEvents } from '../../src/native/notifeeEvents';

jest.mock('@notifee/react-native', () => ({
    __esModule: true,
    default: {
        onBackgroundEvent: jest.fn(),
        onForegroundEvent: jest.fn(),
        getInitialNotification: jest.fn(),
    },
    AndroidImportance: { HIGH: 4 },
    EventType: { PRESS: 1, ACTION_PRESS: 2 },
}));

const data = { kind: 'habit', habitId: 'stretch' };
const buildDetail = actionId => ({ notification: { id: 'habit/1', data }, pressAction: { id: actionId } });
const PRESS_EVENT = { type: EventType.PRESS, detail: buildDetail('default') };
const DONE_EVENT = { type: EventType.ACTION_PRESS, detail: buildDetail('done') };

const onBackgroundDone = jest.fn();
const listener = jest.fn();

const startListening = async (initialNotification = null) => {
    notifee.getInitialNotification.mockResolvedValue(initialNotification);
    const subscribe = listenToReminderEvents(onBackgroundDone);
    await notifee.getInitialNotification();
    return subscribe;
};
const emitEvent = event => notifee.onBackgroundEvent.mock.lastCall[0](event);

beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
});

test('with no screen, Done goes to the background handler', async () => {
    await startListening();

    await emitEvent(DONE_EVENT);

    expect(onBackgroundDone).toHaveBeenCalledWith(data);
});

test('with a subscriber, Done goes to it alone', async () => {
    (await startListening())(listener);

    await emitEvent(DONE_EVENT);

    expect([listener.mock.calls, onBackgroundDone.mock.calls]).toEqual([[[{ type: 'done', data }]], []]);
});

test('the press that launched the app waits for the subscriber', async () => {
    const subscribe = await startListening(PRESS_EVENT.detail);

    subscribe(listener);

    expect(listener).toHaveBeenCalledWith({ type: 'press', data });
});

test('a press that is also the initial notification arrives once', async () => {
    (await startListening(PRESS_EVENT.detail))(listener);

    await emitEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
});

test('an earlier Done that Android reports as the initial notification is not a press', async () => {
    (await startListening(DONE_EVENT.detail))(listener);

    expect(listener).not.toHaveBeenCalled();
});

test('a press on a timer cue is ignored', async () => {
    (await startListening())(listener);

    await emitEvent({ type: EventType.PRESS, detail: { notification: { id: 'timerCue/0' } } });

    expect(listener).not.toHaveBeenCalled();
});
