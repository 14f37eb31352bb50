import { describe, expect, test } from 'vitest';
import { addDays } from '../src/dates.js';
import { getExpectedReminders, MAX_REMINDER_COUNT } from '../src/reminders.js';

const USER = { id: 'nora', reminderMinutes: 30, hasWorkoutReminders: true, hasHabitReminders: true };

const buildItem = fields => ({
    id: 'item',
    kind: 'workout',
    refId: 'workout',
    title: 'Legs & Core',
    date: '2026-06-10',
    time: '18:00',
    status: 'pending',
    ...fields,
});

const buildHabit = fields => ({ id: 'habit', title: 'Stretch', target: 1, reminderTime: '20:00', ...fields });

const getReminders = ({ user, now = '2026-06-10T12:00Z', ...sources }) =>
    getExpectedReminders({
        user: { ...USER, ...user },
        now: Date.parse(now),
        items: [],
        habits: [],
        getHabitCount: () => 0,
        timezone: 'UTC',
        ...sources,
    });

const listTimes = sources =>
    getReminders(sources).upcoming.map(({ timestamp }) => new Date(timestamp).toISOString().slice(0, 16));

describe('scheduled items', () => {
    test('a reminder comes the lead time before its item', () => {
        expect(listTimes({ items: [buildItem()] })).toEqual(['2026-06-10T17:30']);
    });

    test.each([
        [30, 'Starts in 30 min, at 18:00'],
        [90, 'Starts in 1 h 30 min, at 18:00'],
        [0, 'Starts now'],
    ])('a lead time of %i minutes reads "%s"', (reminderMinutes, body) => {
        expect(getReminders({ items: [buildItem()], user: { reminderMinutes } }).upcoming[0].body).toBe(body);
    });

    test('the local time stays in another time zone', () => {
        expect(listTimes({ items: [buildItem()], timezone: 'America/New_York' })).toEqual([
            '2026-06-10T21:30',
        ]);
    });

    test.each(['done', 'missed'])('an item that is %s has no reminder', status => {
        expect(getReminders({ items: [buildItem({ status })] })).toEqual({ upcoming: [], elapsedIds: [] });
    });

    test('a reminder whose time has passed keeps its id and is not scheduled', () => {
        const [{ id }] = getReminders({ items: [buildItem()] }).upcoming;

        expect(getReminders({ items: [buildItem()], now: '2026-06-10T17:45Z' })).toEqual({
            upcoming: [],
            elapsedIds: [id],
        });
    });

    test('turning off workout reminders leaves none', () => {
        expect(listTimes({ items: [buildItem()], user: { hasWorkoutReminders: false } })).toEqual([]);
    });
});

describe('habits', () => {
    test('a habit with a reminder time is reminded every day', () => {
        expect(listTimes({ habits: [buildHabit()] }).slice(0, 2)).toEqual([
            '2026-06-10T20:00',
            '2026-06-11T20:00',
        ]);
    });

    test('a day that is met is left out', () => {
        const getHabitCount = (_habitId, date) => (date === '2026-06-10' ? 1 : 0);

        expect(listTimes({ habits: [buildHabit()], getHabitCount })[0]).toBe('2026-06-11T20:00');
    });

    test('a day that is partly met is still reminded', () => {
        expect(listTimes({ habits: [buildHabit({ target: 8 })], getHabitCount: () => 7 })[0]).toBe(
            '2026-06-10T20:00',
        );
    });

    test('a habit without a reminder time has no reminder', () => {
        expect(listTimes({ habits: [buildHabit({ reminderTime: null })] })).toEqual([]);
    });

    test('turning off habit reminders leaves none', () => {
        expect(listTimes({ habits: [buildHabit()], user: { hasHabitReminders: false } })).toEqual([]);
    });
});

describe('the window', () => {
    const buildItems = (count, dayInterval) =>
        Array.from({ length: count }, (_, index) =>
            buildItem({ id: `item-${index}`, date: addDays('2026-06-10', index * dayInterval) }),
        );

    test('it holds the earliest reminders, in order', () => {
        const items = buildItems(156, 1);

        const { upcoming } = getReminders({ items: items.toReversed() });

        expect(upcoming.map(({ data }) => data.scheduledItemId)).toEqual(
            items.slice(0, MAX_REMINDER_COUNT).map(({ id }) => id),
        );
    });

    test('40 habits do not displace the next 10 workouts', () => {
        const habits = Array.from({ length: 40 }, (_, index) => buildHabit({ id: `habit-${index}` }));

        const { upcoming } = getReminders({ items: buildItems(12, 3), habits });

        expect(upcoming.filter(({ data }) => data.kind === 'workout')).toHaveLength(10);
    });
});
