import { expect, test } from 'vitest';
import { listTrends, mergePerformances } from '../src/exerciseHistory.js';

const buildPerformance = (logId, date, ...sets) => ({
    logId,
    exerciseId: 'squat',
    date,
    startedAt: `${date}T10:00:00Z`,
    sets,
});

const buildLog = (id, date, ...sets) => ({ id, date, startedAt: `${date}T10:00:00Z`, sets });

test('a log that the server has not seen joins the history, newest first', () => {
    const performances = mergePerformances(
        'squat',
        [buildPerformance('old', '2026-01-05', { reps: 8 })],
        [buildLog('new', '2026-01-07', { exerciseId: 'squat', reps: 9 })],
    );

    expect(performances.map(({ logId }) => logId)).toEqual(['new', 'old']);
});

test('a log that no longer has the exercise leaves the history', () => {
    const performances = mergePerformances(
        'squat',
        [buildPerformance('edited', '2026-01-05', { reps: 8 })],
        [buildLog('edited', '2026-01-05', { exerciseId: 'lunge', reps: 8 })],
    );

    expect(performances).toEqual([]);
});

test('a performance that is known twice appears once', () => {
    const performance = buildPerformance('last', '2026-01-05', { reps: 8 });

    expect(mergePerformances('squat', [performance, { ...performance }], [])).toHaveLength(1);
});

test('a trend has the highest value of each date, earliest first', () => {
    const trends = listTrends([
        buildPerformance('c', '2026-01-07', { reps: 9 }),
        buildPerformance('b', '2026-01-05', { reps: 8 }, { reps: 12 }),
        buildPerformance('a', '2026-01-05', { reps: 10 }),
    ]);

    expect(trends).toEqual([
        {
            field: 'reps',
            points: [
                { date: '2026-01-05', value: 12 },
                { date: '2026-01-07', value: 9 },
            ],
        },
    ]);
});

test('a field with a value on one date only has no trend', () => {
    const trends = listTrends([
        buildPerformance('b', '2026-01-07', { reps: 9, weightKg: 16 }),
        buildPerformance('a', '2026-01-05', { reps: 8, weightKg: null }),
    ]);

    expect(trends.map(({ field }) => field)).toEqual(['reps']);
});
