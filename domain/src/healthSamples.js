// Normalizes what a health store returns into the lists of POST /health-imports.
// Every sample has a `startTime` in epoch milliseconds. A value that the store lacks is null or absent.
import { MILLISECONDS_PER_MINUTE } from './dates.js';
import { toLocalDate, toLocalDateTime } from './timezones.js';

const MAX_NAME_LENGTH = 80;

// Asleep intervals closer than this are one sleep, so a night with a waking keeps one wake date.
const MAX_WAKING_MILLISECONDS = 120 * MILLISECONDS_PER_MINUTE;

const NUTRIENT_FIELDS = ['kcal', 'proteinG', 'carbsG', 'fatG'];

const WORKOUT_TITLES = {
    running: 'Run',
    walking: 'Walk',
    hiking: 'Hike',
    cycling: 'Ride',
    swimming: 'Swim',
    rowing: 'Row',
    strength: 'Strength training',
    intervals: 'Interval training',
    elliptical: 'Elliptical',
    yoga: 'Yoga',
    pilates: 'Pilates',
};

const sortByStartTime = samples => [...samples].sort((first, second) => first.startTime - second.startTime);

/** Another app wrote the text, and the API refuses a whole batch for a control character or a long name. */
const cleanName = text =>
    [...(text ?? '').replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim()].slice(0, MAX_NAME_LENGTH).join('');

/** Returns each sleep as `{ endTime, milliseconds }`, where overlapping intervals count once. */
const listSleeps = samples => {
    const sleeps = [];
    for (const { startTime, endTime } of sortByStartTime(samples.filter(sample => sample.isAsleep))) {
        const sleep = sleeps[sleeps.length - 1];
        if (!sleep || startTime - sleep.endTime > MAX_WAKING_MILLISECONDS) {
            sleeps.push({ endTime, milliseconds: endTime - startTime });
        } else if (endTime > sleep.endTime) {
            sleep.milliseconds += endTime - Math.max(startTime, sleep.endTime);
            sleep.endTime = endTime;
        }
    }
    return sleeps;
};

/**
 * @param {{ startTime, count }[]} stepTotals The platform's aggregate of each day.
 * @param {{ startTime, endTime, isAsleep }[]} sleepSamples
 */
export const normalizeMetrics = (stepTotals, sleepSamples, timezone) => {
    const metricsByDate = {};
    const getMetric = timestamp => {
        const date = toLocalDate(timestamp, timezone);
        return (metricsByDate[date] ??= { date });
    };
    for (const { startTime, count } of stepTotals) {
        getMetric(startTime).steps = Math.round(count);
    }
    for (const { endTime, milliseconds } of listSleeps(sleepSamples)) {
        const metric = getMetric(endTime);
        metric.sleepMinutes = (metric.sleepMinutes ?? 0) + Math.round(milliseconds / MILLISECONDS_PER_MINUTE);
    }
    return Object.values(metricsByDate);
};

/** @param {{ id, startTime, durationSec, activity, title }[]} samples */
export const normalizeWorkouts = samples =>
    samples.map(({ id, startTime, durationSec, activity, title }) => ({
        externalId: id,
        title: cleanName(title) || (WORKOUT_TITLES[activity] ?? 'Workout'),
        startedAt: new Date(startTime).toISOString(),
        durationSec: Math.round(durationSec),
    }));

const inferMealType = time => {
    if (time >= '04:00' && time < '11:00') {
        return 'breakfast';
    }
    if (time >= '11:00' && time < '15:00') {
        return 'lunch';
    }
    return time >= '17:00' && time < '22:00' ? 'dinner' : 'snack';
};

const startMeal = ({ id, startTime, name, mealType }, timezone) => {
    const { date, time } = toLocalDateTime(startTime, timezone);
    return {
        externalId: id,
        date,
        mealType: mealType ?? inferMealType(time),
        name: cleanName(name) || 'Imported food',
        ...Object.fromEntries(NUTRIENT_FIELDS.map(field => [field, 0])),
    };
};

/**
 * HealthKit stores one sample per nutrient, so samples with the same `id` are summed.
 * @param {{ id, startTime, name, mealType, kcal, proteinG, carbsG, fatG }[]} samples
 */
export const normalizeMeals = (samples, timezone) => {
    const mealsById = new Map();
    for (const sample of samples) {
        const meal = mealsById.get(sample.id) ?? startMeal(sample, timezone);
        for (const field of NUTRIENT_FIELDS) {
            meal[field] += sample[field] ?? 0;
        }
        mealsById.set(sample.id, meal);
    }
    return [...mealsById.values()]
        .filter(meal => NUTRIENT_FIELDS.some(field => meal[field] !== 0))
        .map(meal => ({ ...meal, kcal: Math.round(meal.kcal) }));
};

/**
 * Keeps the last sample of each type and date. Values are in kg and cm. Body fat is a fraction in
 * HealthKit and a percentage in Health Connect.
 * @param {{ type, startTime, value }[]} samples
 */
export const normalizeMeasurements = (samples, provider, timezone) => {
    const measurementsByKey = {};
    for (const { type, startTime, value } of sortByStartTime(samples)) {
        const date = toLocalDate(startTime, timezone);
        const isFraction = type === 'bodyFat' && provider === 'appleHealth';
        measurementsByKey[`${type}/${date}`] = { type, date, value: isFraction ? value * 100 : value };
    }
    return Object.values(measurementsByKey);
};
