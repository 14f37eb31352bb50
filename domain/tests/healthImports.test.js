import { expect, test } from 'vitest';
import { getMetricValue } from '../src/dailyMetrics.js';
import { getImportStartDate, readImportBatches } from '../src/healthImports.js';

const CLOCK = { now: Date.parse('2026-06-30T12:00Z'), timezone: 'UTC' };
const PERIOD = { startDate: '2026-06-10', ...CLOCK };

const buildHealthSource = ({ sleep = [], nutrition = [] }) => ({
    provider: 'appleHealth',
    readSteps: async () => [],
    readWorkouts: async () => [],
    readSleep: async range => sleep.filter(sample => sample.startTime >= range.startTime),
    readNutrition: async () => nutrition,
});

test.each([
    ['a first import covers 30 days', null, '2026-06-01'],
    ['a later import overlaps the last by a week', '2026-06-29T08:00Z', '2026-06-22'],
    ['an import after a long absence covers 90 days', '2025-01-01T08:00Z', '2026-04-02'],
])('%s', (_name, lastSyncAt, startDate) => {
    expect(getImportStartDate({ lastSyncAt, ...CLOCK })).toBe(startDate);
});

test('the first night is read whole, and the partly read night before it is left out', async () => {
    const buildSleep = (start, end) => ({
        startTime: Date.parse(start),
        endTime: Date.parse(end),
        isAsleep: true,
    });
    const sleep = [
        buildSleep('2026-06-09T03:00Z', '2026-06-09T06:00Z'),
        buildSleep('2026-06-09T22:00Z', '2026-06-10T06:00Z'),
    ];

    const [batch] = await readImportBatches(buildHealthSource({ sleep }), 'activity', PERIOD);

    expect(batch.metrics).toEqual([{ date: '2026-06-10', sleepMinutes: 480 }]);
});

const readMealBatches = mealCount => {
    const nutrition = Array.from({ length: mealCount }, (_, index) => ({
        id: `${index}`,
        startTime: CLOCK.now,
        kcal: 1,
    }));
    return readImportBatches(buildHealthSource({ nutrition }), 'nutrition', PERIOD);
};

test('a list over the limit of the API is split', async () => {
    expect((await readMealBatches(1001)).map(batch => batch.meals.length)).toEqual([1000, 1]);
});

test.each([
    [1000, [true]],
    [1001, [false, false]],
])('a read of %i meals has batches with hasAllMeals=%j', async (mealCount, expectedFlags) => {
    expect((await readMealBatches(mealCount)).map(batch => batch.hasAllMeals)).toEqual(expectedFlags);
});

test('an empty store needs no request', async () => {
    expect(await readImportBatches(buildHealthSource({}), 'activity', PERIOD)).toEqual([]);
});

test('the steps of two sources are not summed', () => {
    const metrics = [7600, 8000].map(steps => ({ date: '2026-06-10', steps }));

    expect(getMetricValue(metrics, '2026-06-10', 'steps')).toBe(8000);
});
