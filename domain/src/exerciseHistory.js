import { listPerformances } from './personalBests.js';

/**
 * Returns the performances of one exercise, newest first. A log in `logs` replaces what
 * `knownPerformances` says about it, since it may have been edited since.
 */
export const mergePerformances = (exerciseId, knownPerformances, logs) => {
    const logIds = new Set(logs.map(log => log.id));
    const performances = [
        ...knownPerformances.filter(({ logId }) => !logIds.has(logId)),
        ...logs.flatMap(listPerformances),
    ].filter(performance => performance.exerciseId === exerciseId);
    const performancesByLogId = new Map(performances.map(performance => [performance.logId, performance]));
    return [...performancesByLogId.values()].sort(
        (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
    );
};

const TREND_FIELDS = ['weightKg', 'seconds', 'reps'];

/**
 * Returns `{ field, points: [{ date, value }] }` for each field of a set that has a value on at least two
 * dates. A point is the highest value of its date; the earliest comes first.
 */
export const listTrends = performances =>
    TREND_FIELDS.map(field => {
        const valuesByDate = new Map();
        for (const { date, sets } of performances) {
            valuesByDate.set(
                date,
                Math.max(valuesByDate.get(date) ?? 0, ...sets.map(set => set[field] ?? 0)),
            );
        }
        const points = [...valuesByDate]
            .map(([date, value]) => ({ date, value }))
            .filter(({ value }) => value > 0)
            .sort((first, second) => (first.date < second.date ? -1 : 1));
        return { field, points };
    }).filter(({ points }) => points.length >= 2);
