import { checkOptionalIntegerRange, checkPastDate, collectErrors, isAbsent } from './validation.js';

const STEPS_RANGE = { min: 0, max: 200_000 };
const SLEEP_MINUTES_RANGE = { min: 0, max: 1440 };

export const validateDailyMetric = ({ date, steps, sleepMinutes }, today) =>
    collectErrors({
        date: checkPastDate(date, today),
        steps: checkOptionalIntegerRange(steps, STEPS_RANGE, 'steps'),
        sleepMinutes: checkOptionalIntegerRange(sleepMinutes, SLEEP_MINUTES_RANGE, 'minutes'),
    });

/**
 * Returns the value of `field` on `date`, or null when no source reported it. Two sources count the
 * same steps and sleep, so the result is the highest value and not their sum.
 */
export const getMetricValue = (metrics, date, field) => {
    const values = metrics
        .filter(metric => metric.date === date && !isAbsent(metric[field]))
        .map(metric => metric[field]);
    return values.length > 0 ? Math.max(...values) : null;
};
