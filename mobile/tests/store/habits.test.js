import { addDays, listDates } from '@matside/domain/dates';
import { selectToday } from '../../src/store/environment';
import { addHabit, changeHabit, setHabitCount } from '../../src/store/habits/actions';
import { selectActiveHabits, selectHabitCount, selectHabitStreaks } from '../../src/store/habits/selectors';
import { receiveRecords } from '../../src/store/records';
import { selectBadges } from '../../src/store/training/selectors';
import { setUpFakeApi } from '../support/fakeApi';
import { createSignedInServices, launchStore } from '../support/phone';

const TODAY = '2026-06-10';

const api = setUpFakeApi();

let store;

/** Launches offline, with one habit that was met on the `dayCount` days up to yesterday. */
const launchWithStreak = async (dayCount, earnedBadgeDays) => {
    const habit = {
        id: 'habit-1',
        title: 'Morning walk',
        target: 1,
        previousTargets: [],
        recentRuns: [{ startDate: addDays(TODAY, -dayCount), endDate: addDays(TODAY, -1) }],
        longestStreak: dayCount,
        earnedBadgeDays,
    };
    const serverTime = `${TODAY}T12:00:00Z`;
    const services = await createSignedInServices(api, {
        collections: { habits: [habit] },
        values: { serverTime },
    });
    store = await launchStore(services);
    services.networkMonitor.setOnline(false);
    expect(selectToday(store.getState())).toBe(TODAY);
    return habit;
};

const getStreak = () => selectHabitStreaks(store.getState())[0].currentStreak;
const listBadgeKinds = () => selectBadges(store.getState()).map(badge => badge.kind);

test('an offline check awards the badge of a streak that is longer than the stored checks', async () => {
    const habit = await launchWithStreak(99, 30);

    await store.dispatch(setHabitCount(habit, TODAY, 1));

    expect(getStreak()).toBe(100);
    expect(listBadgeKinds()).toEqual(['streak100']);
});

test('a badge that an earlier run earned is not awarded again', async () => {
    const habit = await launchWithStreak(6, 7);

    await store.dispatch(setHabitCount(habit, TODAY, 1));

    expect(listBadgeKinds()).toEqual([]);
});

test('unchecking a past day shortens the streak', async () => {
    const habit = await launchWithStreak(40, 30);

    await store.dispatch(setHabitCount(habit, addDays(TODAY, -4), 0));

    expect(getStreak()).toBe(3);
});

test('a higher target reopens today and keeps the earlier days', async () => {
    const habit = await launchWithStreak(3, 0);
    await store.dispatch(setHabitCount(habit, TODAY, 1));

    await store.dispatch(changeHabit(habit, { target: 2 }));

    expect(getStreak()).toBe(3);
});

test('a habit added offline can be checked', async () => {
    await launchWithStreak(1, 0);
    await store.dispatch(addHabit({ title: 'Stretch', target: 1, reminderTime: null }));
    const habit = selectActiveHabits(store.getState()).find(({ title }) => title === 'Stretch');

    await store.dispatch(setHabitCount(habit, TODAY, 1));

    expect(selectHabitStreaks(store.getState())).toContainEqual(
        expect.objectContaining({ habit: expect.objectContaining({ id: habit.id }), currentStreak: 1 }),
    );
});

test('the count arrays of a snapshot become dated checks', async () => {
    const habit = await launchWithStreak(1, 0);

    await store.dispatch(
        receiveRecords({ habitChecks: { from: '2026-06-08', countsByHabitId: { [habit.id]: [3, 0, 1] } } }),
    );

    const counts = listDates('2026-06-08', 3).map(date => selectHabitCount(store.getState(), habit.id, date));
    expect(counts).toEqual([3, 0, 1]);
});
