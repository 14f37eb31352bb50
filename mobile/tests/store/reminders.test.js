import { addDays } from '@matside/domain/dates';
import { changeProfile } from '../../src/store/account/actions';
import { selectToday } from '../../src/store/environment';
import { selectHabitCount } from '../../src/store/habits/selectors';
import { appendHabitCheck } from '../../src/store/reminders/doneAction';
import { createReconciler } from '../../src/store/reminders/reconciler';
import { expireSession } from '../../src/store/sessionActions';
import { loadWrites } from '../../src/store/storedWrites';
import { refreshToday } from '../../src/store/time';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchStore } from '../support/phone';

const api = setUpFakeApi();

const DATE = addDays(new Date().toISOString().slice(0, 10), 3);
const ITEM = {
    id: 'item',
    kind: 'workout',
    refId: 'workout',
    title: 'Legs',
    date: DATE,
    time: '18:00',
    status: 'pending',
};
const HABIT = {
    id: 'habit',
    title: 'Drink water',
    target: 8,
    reminderTime: null,
    isArchived: false,
    previousTargets: [],
    recentRuns: [],
    longestStreak: 0,
    earnedBadgeDays: 0,
};

let services;
let store;
let reconcileReminders;

const listTimes = () =>
    services.pushGateway.listScheduled().map(({ timestamp }) => new Date(timestamp).toISOString());

beforeEach(async () => {
    services = await createSignedInServices(api, {
        collections: { scheduledItems: [ITEM], habits: [HABIT] },
    });
    store = await launchStore(services);
    reconcileReminders = createReconciler(store, services);
    await reconcileReminders();
    jest.spyOn(services.pushGateway, 'schedule');
});

describe('reconciliation', () => {
    test('a run with no change schedules nothing', async () => {
        await reconcileReminders();

        expect(services.pushGateway.schedule).not.toHaveBeenCalled();
    });

    test('the first run after a launch schedules again', async () => {
        await createReconciler(store, services)();

        expect(services.pushGateway.schedule).toHaveBeenCalledTimes(1);
    });

    test('losing the exact-alarm permission schedules again', async () => {
        services.pushGateway.setPermission({ hasExactAlarms: false });

        await reconcileReminders();

        expect(services.pushGateway.schedule).toHaveBeenCalledTimes(1);
    });

    test('a new lead time moves the reminder while offline', async () => {
        services.networkMonitor.setOnline(false);
        await store.dispatch(changeProfile({ reminderMinutes: 60 }));

        await reconcileReminders();

        expect(listTimes()).toEqual([`${DATE}T17:00:00.000Z`]);
    });

    test('a new time zone moves the reminder to the same local time', async () => {
        services.clock.getTimezone = () => 'Asia/Tokyo';
        store.dispatch(refreshToday());

        await reconcileReminders();

        expect(listTimes()).toEqual([`${DATE}T08:30:00.000Z`]);
    });

    test('an expired session leaves no reminder and no timer cue', async () => {
        await services.pushGateway.scheduleTimerCues([{ timestamp: Date.now() + 60_000, title: 'Round 2' }]);
        await store.dispatch(expireSession());

        await reconcileReminders();

        expect([...listTimes(), ...services.pushGateway.listTimerCues()]).toEqual([]);
    });

    test('the permission is requested when a reminder is expected', async () => {
        services.pushGateway.setPermission({ status: 'undetermined' });

        await reconcileReminders();

        expect((await services.pushGateway.getPermission()).status).toBe('granted');
    });

    test('the permission is not requested when no reminder is expected', async () => {
        services.pushGateway.setPermission({ status: 'undetermined' });
        await store.dispatch(changeProfile({ hasWorkoutReminders: false }));

        await reconcileReminders();

        expect((await services.pushGateway.getPermission()).status).toBe('undetermined');
    });
});

describe('Done in the background', () => {
    const pressDone = userId =>
        appendHabitCheck(services, {
            userId,
            habitId: HABIT.id,
            date: selectToday(store.getState()),
            target: '8',
            title: HABIT.title,
        });

    test('the next launch shows the habit as met, offline too', async () => {
        services.networkMonitor.setOnline(false);
        await pressDone(buildUser().id);

        const state = (await launchStore(services)).getState();

        expect(selectHabitCount(state, HABIT.id, selectToday(state))).toBe(8);
    });

    test('the next launch sends the check', async () => {
        await pressDone(buildUser().id);

        await launchStore(services);

        expect((await api.getState()).collections.habitChecks).toMatchObject([
            { habitId: HABIT.id, count: 8 },
        ]);
    });

    test('a reminder of another user adds nothing to this user’s queue', async () => {
        await pressDone('another-user');

        expect(await loadWrites(services.keyValueStore, buildUser().id)).toEqual([]);
    });
});
