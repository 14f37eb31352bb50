import { describe, expect, test } from 'vitest';
import { addDays } from '../src/dates.js';
import { toPlanDay } from '../src/planEditing.js';
import { diffPlanItems, listLockedDayIndexes } from '../src/rescheduling.js';

const START_DATE = '2026-06-01';

const buildItem = (dayIndex, { delay = 0, status = 'pending' } = {}) => ({
    dayIndex,
    refId: 'legs',
    date: addDays(START_DATE, dayIndex + delay),
    time: '18:00',
    status,
});

const buildSchedule = (items, { now = '2026-06-02T12:00:00Z', pausedOn = null } = {}) => ({
    enrollment: { id: '00000000-0000-4000-8000-000000000000', startDate: START_DATE, pausedOn },
    items,
    now: Date.parse(now),
    timezone: 'UTC',
    time: '18:00',
});

const diffItems = (schedule, dayIndexes, workoutId = 'legs') =>
    diffPlanItems(
        schedule,
        dayIndexes.map(dayIndex => ({ ...toPlanDay(dayIndex), workoutId })),
        id => id,
    );

const listAddedDates = (schedule, dayIndex) =>
    diffItems(schedule, [...schedule.items.map(item => item.dayIndex), dayIndex]).storedItems.map(
        item => item.date,
    );

describe('an added day', () => {
    test('follows a shift of the remaining items', () => {
        const items = [
            buildItem(0, { status: 'done' }),
            ...[2, 4, 6].map(index => buildItem(index, { delay: 3 })),
        ];

        expect(listAddedDates(buildSchedule(items), 5)).toEqual(['2026-06-09']);
    });

    test('before a shifted part of the plan is not shifted', () => {
        const items = [buildItem(3), buildItem(5), buildItem(7), buildItem(9, { delay: 7 })];

        expect(listAddedDates(buildSchedule(items), 2)).toEqual(['2026-06-03']);
    });

    test('does not follow an item that was moved alone', () => {
        const items = [buildItem(4, { delay: 1 }), buildItem(7), buildItem(9)];

        expect(listAddedDates(buildSchedule(items), 3)).toEqual(['2026-06-04']);
    });

    test('is left out when the client has trained past it', () => {
        const items = [buildItem(1, { status: 'done' }), buildItem(4, { delay: 10 })];

        expect(listAddedDates(buildSchedule(items), 0)).toEqual([]);
    });

    test.each([
        ['2026-06-02T17:59:00Z', ['2026-06-02']],
        ['2026-06-02T18:01:00Z', []],
    ])('for today, at %s, gives %j', (now, expectedDates) => {
        expect(listAddedDates(buildSchedule([buildItem(4)], { now }), 1)).toEqual(expectedDates);
    });
});

test('a moved item keeps its date when its workout changes', () => {
    const { storedItems } = diffItems(buildSchedule([buildItem(4, { delay: 2 })]), [4], 'arms');

    expect(storedItems).toMatchObject([{ refId: 'arms', title: 'arms', date: '2026-06-07' }]);
});

test('a skipped future item is not changed', () => {
    const schedule = buildSchedule([buildItem(4, { status: 'missed' }), buildItem(6)]);

    expect(diffItems(schedule, [4], 'arms').storedItems).toEqual([]);
});

test('a pending item of a paused plan can be removed, however long ago it was due', () => {
    const schedule = buildSchedule([buildItem(4)], { now: '2026-09-01T12:00:00Z', pausedOn: '2026-06-03' });

    expect(diffItems(schedule, []).removedItems).toEqual(schedule.items);
});

test('the locked days are the past ones and those already done', () => {
    const items = [buildItem(0), buildItem(2), buildItem(4, { status: 'done' })];

    expect(listLockedDayIndexes(buildSchedule(items))).toEqual([0, 4]);
});
