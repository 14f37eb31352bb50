import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../src/dates.js';
import { listPerformances, replayPerformances } from '../src/personalBests.js';

/** `history` holds the sets of each log, oldest first. */
const toPerformances = history =>
    history.flatMap((sets, index) => {
        const date = addDays('2026-01-01', index);
        return listPerformances({
            id: `log-${index}`,
            startedAt: `${date}T18:00:00Z`,
            date,
            sets: sets.map(set => ({ exerciseId: 'squat', exerciseName: 'Squat', ...set })),
        });
    });

const replayHistory = history => replayPerformances([], toPerformances(history));

const findBest = ({ bests }, metric, exerciseId = 'squat') =>
    bests.find(best => best.metric === metric && best.exerciseId === exerciseId);

const buildSet = (weightKg, reps = 5) => ({ weightKg, reps });

describe('rules', () => {
    test('the first log is a baseline with no badge', () => {
        const replay = replayHistory([[buildSet(60)]]);

        expect([findBest(replay, 'maxWeight').value, replay.badges]).toEqual([60, []]);
    });

    test('a heavier set earns a badge with the previous value', () => {
        expect(replayHistory([[buildSet(60)], [buildSet(65)]]).badges).toMatchObject([
            { metric: 'maxWeight', value: 65, previousValue: 60, logId: 'log-1' },
        ]);
    });

    test('three rising sets earn one badge, for the heaviest', () => {
        const { badges } = replayHistory([[buildSet(60)], [buildSet(62), buildSet(64), buildSet(66)]]);

        expect(badges).toMatchObject([{ value: 66 }]);
    });

    test('more reps at the same weight earn a badge', () => {
        expect(replayHistory([[buildSet(60, 5)], [buildSet(60, 6)]]).badges).toMatchObject([
            { metric: 'maxReps', value: 6 },
        ]);
    });

    test('more reps at a lower weight earn none', () => {
        expect(replayHistory([[buildSet(60, 5)], [buildSet(40, 20)]]).badges).toEqual([]);
    });

    test('a null weight compares as 0', () => {
        expect(replayHistory([[buildSet(0, 10)], [buildSet(null, 11)]]).badges).toMatchObject([
            { value: 11 },
        ]);
    });

    test('the first weight on a bodyweight exercise earns a badge', () => {
        expect(replayHistory([[buildSet(null)], [buildSet(4)]]).badges).toMatchObject([
            { metric: 'maxWeight', previousValue: null },
        ]);
    });

    test('a longer hold earns a badge', () => {
        expect(replayHistory([[{ seconds: 45 }], [{ seconds: 50 }]]).badges).toMatchObject([
            { metric: 'maxSeconds', value: 50 },
        ]);
    });

    test('a set with 0 reps and no seconds is no best', () => {
        expect(findBest(replayHistory([[buildSet(60)], [buildSet(100, 0)]]), 'maxWeight').value).toBe(60);
    });
});

describe('properties', () => {
    const OPTIONS = { seed: 20260610, numRuns: 300 };
    const setArbitrary = fc.record({
        exerciseId: fc.constantFrom('squat', 'plank'),
        reps: fc.integer({ min: 0, max: 15 }),
        weightKg: fc.option(fc.integer({ min: 0, max: 20 }).map(stepCount => stepCount * 2.5)),
        seconds: fc.option(fc.integer({ min: 0, max: 90 }), { freq: 2 }),
    });
    const historyArbitrary = fc.array(fc.array(setArbitrary, { maxLength: 6 }), {
        minLength: 1,
        maxLength: 10,
    });
    const checkHistories = assertHistory => fc.assert(fc.property(historyArbitrary, assertHistory), OPTIONS);

    test.each([
        ['maxWeight', 'weightKg'],
        ['maxSeconds', 'seconds'],
    ])('%s is the largest %s of any performed set', (metric, field) => {
        checkHistories(history => {
            const sets = history
                .flat()
                .filter(set => set.exerciseId === 'squat' && (set.reps || set.seconds));
            const expectedValue = Math.max(0, ...sets.map(set => set[field] ?? 0));

            expect(findBest(replayHistory(history), metric)?.value ?? 0).toBe(expectedValue);
        });
    });

    test('a log earns at most one badge per exercise', () => {
        checkHistories(history => {
            const keys = replayHistory(history).badges.map(badge => `${badge.logId}:${badge.refId}`);

            expect(new Set(keys).size).toBe(keys.length);
        });
    });

    test('every badge beats its previous value', () => {
        checkHistories(history => {
            const { badges } = replayHistory(history);

            expect(badges.filter(badge => badge.value <= (badge.previousValue ?? 0))).toEqual([]);
        });
    });

    test('repeating the last log earns no badge', () => {
        checkHistories(history => {
            expect(replayHistory([...history, history.at(-1)]).badges).toEqual(replayHistory(history).badges);
        });
    });

    test('the order of the sets within a log changes no badge', () => {
        checkHistories(history => {
            const { badges } = replayHistory(history.map(sets => sets.toReversed()));

            expect(new Set(badges)).toEqual(new Set(replayHistory(history).badges));
        });
    });

    test('adding logs to stored bests equals replaying the whole history', () => {
        const assertSplit = (history, splitIndex) => {
            const performances = toPerformances(history);
            const first = replayPerformances([], performances.slice(0, splitIndex));
            const second = replayPerformances(first.bests, performances.slice(splitIndex));

            expect({ bests: second.bests, badges: [...first.badges, ...second.badges] }).toEqual(
                replayPerformances([], performances),
            );
        };
        fc.assert(fc.property(historyArbitrary, fc.nat(20), assertSplit), OPTIONS);
    });
});
