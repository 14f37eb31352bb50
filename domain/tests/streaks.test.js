import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../src/dates.js';
import { changeHabitTarget, getCountAfterTap, getTargetOnDate } from '../src/habits.js';
import { evaluateRuns, getCurrentStreak, listRuns, updateRuns } from '../src/streaks.js';

const PROPERTY_OPTIONS = { seed: 20260610, numRuns: 300 };

// The 120 days before it include a leap day and the end of a year.
const TODAY = '2028-03-15';

const toDate = daysAgo => addDays(TODAY, -daysAgo);

// Element `index` tells whether the habit was met `index` days ago. Met days dominate, so that runs get long.
const historyArbitrary = fc.array(
    fc.oneof({ arbitrary: fc.constant(true), weight: 12 }, { arbitrary: fc.constant(false), weight: 1 }),
    { maxLength: 120, size: 'max' },
);

const listMetDates = history => history.flatMap((isMet, daysAgo) => (isMet ? toDate(daysAgo) : []));

const listRunOfLength = dayCount => [{ startDate: toDate(dayCount - 1), endDate: TODAY }];

describe('properties', () => {
    test('the current streak equals a count back from today or yesterday', () => {
        const property = fc.property(historyArbitrary, history => {
            const countedDays = history[0] ? history : history.slice(1);
            const expectedStreak = [...countedDays, false].indexOf(false);

            expect(getCurrentStreak(listRuns(listMetDates(history)), TODAY)).toBe(expectedStreak);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('the phone’s runs after any checks and unchecks equal the server’s', () => {
        const changesArbitrary = fc.array(fc.tuple(fc.nat(20), fc.boolean()), { maxLength: 80, size: 'max' });
        const property = fc.property(changesArbitrary, changes => {
            const history = [];
            let runs = [];
            for (const [daysAgo, isMet] of changes) {
                history[daysAgo] = isMet;
                runs = updateRuns(runs, toDate(daysAgo), isMet);
            }

            expect(runs).toEqual(listRuns(listMetDates(history)));
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('checks in any order award each reached badge exactly once', () => {
        const orderedHistoryArbitrary = historyArbitrary.chain(history => {
            const dates = listMetDates(history);
            return fc.tuple(fc.constant(history), fc.shuffledSubarray(dates, { minLength: dates.length }));
        });
        const property = fc.property(orderedHistoryArbitrary, ([history, dates]) => {
            let habit = { earnedBadgeDays: 0 };
            let runs = [];
            const awardedDayCounts = [];
            for (const date of dates) {
                runs = updateRuns(runs, date, true);
                habit = evaluateRuns(habit, runs);
                awardedDayCounts.push(...habit.newBadges.map(badge => badge.dayCount));
            }

            const digits = history.map(Number).join('');
            expect(awardedDayCounts).toEqual(
                [7, 30, 100].filter(dayCount => digits.includes('1'.repeat(dayCount))),
            );
        });
        fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
    });

    test('a target change alters the target from its date on, and no earlier one', () => {
        const changesArbitrary = fc.array(fc.tuple(fc.integer({ min: 1, max: 4 }), fc.nat(2)));
        const property = fc.property(changesArbitrary, fc.nat(25), (changes, dayIndex) => {
            const date = addDays(TODAY, dayIndex);
            let habit = { target: 1, previousTargets: [] };
            let effectiveDate = TODAY;
            let expectedTarget = 1;
            for (const [target, dayCount] of changes) {
                effectiveDate = addDays(effectiveDate, dayCount);
                habit = changeHabitTarget(habit, target, effectiveDate);
                expectedTarget = effectiveDate <= date ? target : expectedTarget;
            }

            expect(getTargetOnDate(habit, date)).toBe(expectedTarget);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

test.each([
    [6, []],
    [7, ['streak7']],
    [99, ['streak7', 'streak30']],
    [100, ['streak7', 'streak30', 'streak100']],
])('a run of %i days earns %j', (dayCount, expectedKinds) => {
    const { newBadges } = evaluateRuns({ earnedBadgeDays: 0 }, listRunOfLength(dayCount));

    expect(newBadges.map(badge => badge.kind)).toEqual(expectedKinds);
});

test('a day met ahead of the current time zone is not counted yet', () => {
    expect(getCurrentStreak(listRunOfLength(5), toDate(1))).toBe(4);
});

test.each([
    { count: 0, target: 1, expectedCount: 1 },
    { count: 1, target: 1, expectedCount: 0 },
    { count: 2, target: 8, expectedCount: 3 },
    { count: 8, target: 8, expectedCount: 9 },
])('a tap on $count of $target gives $expectedCount', ({ count, target, expectedCount }) => {
    expect(getCountAfterTap(count, target)).toBe(expectedCount);
});
