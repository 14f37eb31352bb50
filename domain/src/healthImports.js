// Reads a data group from a HealthSource, and prepares the bodies of POST /health-imports.
import { addDays } from './dates.js';
import {
    normalizeMeals,
    normalizeMeasurements,
    normalizeMetrics,
    normalizeWorkouts,
} from './healthSamples.js';
import { toLocalDate, toTimestamp } from './timezones.js';

export const DATA_GROUPS = ['activity', 'body', 'nutrition'];
const MAX_IMPORT_LIST_LENGTH = 1000;

const FIRST_IMPORT_DAY_COUNT = 30;
// A watch or another app can write to the store days late.
const OVERLAP_DAY_COUNT = 7;
const MAX_IMPORT_DAY_COUNT = 90;

/** Returns the first date to read. `lastSyncAt` is null for a first import. */
export const getImportStartDate = ({ lastSyncAt, now, timezone }) => {
    const today = toLocalDate(now, timezone);
    if (!lastSyncAt) {
        return addDays(today, 1 - FIRST_IMPORT_DAY_COUNT);
    }
    const startDate = addDays(toLocalDate(lastSyncAt, timezone), -OVERLAP_DAY_COUNT);
    const earliestDate = addDays(today, 1 - MAX_IMPORT_DAY_COUNT);
    return startDate > earliestDate ? startDate : earliestDate;
};

const getRange = (startDate, { now, timezone }) => ({
    startTime: toTimestamp({ date: startDate, time: '00:00' }, timezone),
    endTime: now,
});

const READERS = {
    activity: async (healthSource, { startDate, ...clock }) => {
        // The night that ends on startDate begins the day before. The one before that is read only in part.
        const [stepTotals, sleepSamples, workoutSamples] = await Promise.all([
            healthSource.readSteps(getRange(startDate, clock)),
            healthSource.readSleep(getRange(addDays(startDate, -1), clock)),
            healthSource.readWorkouts(getRange(startDate, clock)),
        ]);
        const metrics = normalizeMetrics(stepTotals, sleepSamples, clock.timezone);
        return {
            metrics: metrics.filter(metric => metric.date >= startDate),
            workouts: normalizeWorkouts(workoutSamples),
        };
    },
    body: async (healthSource, { startDate, ...clock }) => {
        const samples = await healthSource.readBodyMeasurements(getRange(startDate, clock));
        return { measurements: normalizeMeasurements(samples, healthSource.provider, clock.timezone) };
    },
    nutrition: async (healthSource, { startDate, ...clock }) => {
        const samples = await healthSource.readNutrition(getRange(startDate, clock));
        return { meals: normalizeMeals(samples, clock.timezone) };
    },
};

const splitIntoBatches = listsByName => {
    const maxLength = Math.max(...Object.values(listsByName).map(list => list.length));
    return Array.from({ length: Math.ceil(maxLength / MAX_IMPORT_LIST_LENGTH) }, (_, batchIndex) => {
        const start = batchIndex * MAX_IMPORT_LIST_LENGTH;
        const sliceList = ([name, list]) => [name, list.slice(start, start + MAX_IMPORT_LIST_LENGTH)];
        return Object.fromEntries(Object.entries(listsByName).map(sliceList));
    });
};

/** Returns the request bodies for the period `{ startDate, now, timezone }`; none when the store is empty. */
export const readImportBatches = async (healthSource, dataGroup, period) => {
    const batches = splitIntoBatches(await READERS[dataGroup](healthSource, period));
    return batches.map(lists => ({
        provider: healthSource.provider,
        timezone: period.timezone,
        hasAllMeals: dataGroup === 'nutrition' && batches.length === 1,
        ...lists,
    }));
};
