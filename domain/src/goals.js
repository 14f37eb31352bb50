import { addDays, getWeekStart } from './dates.js';
import { listDistinctLogs } from './logs.js';
import { checkMeasurementValue, MEASUREMENT_TYPES } from './measurements.js';
import { clamp } from './numbers.js';
import { checkIntegerRange, collectErrors } from './validation.js';

export const MAX_GOAL_COUNT = 50;
export const GOAL_LIMIT_MESSAGE = `You can keep up to ${MAX_GOAL_COUNT} goals. Delete an old one first.`;

const RECURRING_RULES = {
    steps: { max: 100_000, unitLabel: 'steps' },
    workoutsPerWeek: { max: 21, unitLabel: 'workouts' },
};

// Absorbs the floating-point error of a unit conversion.
const TOLERANCE = 1e-9;

/** A recurring goal counts steps per day or workouts per week. Any other follows a measurement. */
export const isRecurringGoal = ({ type }) => type in RECURRING_RULES;

export const getGoalMeasurementType = ({ type, measurementType }) =>
    type === 'weight' ? 'weight' : measurementType;

const validateRecurringGoal = ({ type, startValue, targetValue }) => {
    const { max, unitLabel } = RECURRING_RULES[type];
    return {
        startValue: checkIntegerRange(startValue, { min: 0, max }, unitLabel),
        targetValue:
            checkIntegerRange(targetValue, { min: 1, max }, unitLabel) ??
            (targetValue <= startValue && 'Choose a target above your start'),
    };
};

const validateBodyGoal = (goal, units) => {
    const type = getGoalMeasurementType(goal);
    if (!MEASUREMENT_TYPES.includes(type)) {
        return { measurementType: 'Choose what to measure' };
    }
    return {
        startValue: checkMeasurementValue(goal.startValue, type, units),
        targetValue:
            checkMeasurementValue(goal.targetValue, type, units) ??
            (goal.targetValue === goal.startValue && 'Choose a target that differs from your start'),
    };
};

export const validateGoal = (goal, units) =>
    collectErrors(isRecurringGoal(goal) ? validateRecurringGoal(goal) : validateBodyGoal(goal, units));

const computeFraction = ({ startValue, targetValue }, value) =>
    (value - startValue) / (targetValue - startValue);

export const isTargetReached = (goal, value) => computeFraction(goal, value) >= 1 - TOLERANCE;

/** A whole number from 0 to 100. It is 100 only when the target is reached. */
export const computeProgressPercent = (goal, value) =>
    isTargetReached(goal, value) ? 100 : clamp(Math.round(computeFraction(goal, value) * 100), 0, 99);

/**
 * Adds `currentValue` and `progressPercent`, and marks an active goal that has reached its target as achieved.
 * An achieved body goal stays at 100 %; a recurring one keeps showing the current period.
 * @param {object} readings
 * @param {string} readings.today
 * @param {object[]} readings.latestMeasurements The current measurement of each type.
 * @param {number} readings.stepCount Today's.
 * @param {number} readings.workoutCount This week's.
 */
export const evaluateGoal = (goal, { today, latestMeasurements, stepCount, workoutCount }) => {
    const isRecurring = isRecurringGoal(goal);
    const measurement = latestMeasurements.find(({ type }) => type === getGoalMeasurementType(goal));
    const periodCount = goal.type === 'steps' ? stepCount : workoutCount;
    const currentValue = isRecurring ? periodCount : (measurement?.value ?? goal.startValue);
    const isComplete = goal.status === 'achieved' && !isRecurring;
    const progressPercent = isComplete ? 100 : computeProgressPercent(goal, currentValue);
    const achievement = goal.status === 'active' &&
        progressPercent === 100 && {
            status: 'achieved',
            achievedOn: measurement?.date ?? today,
            achievedMeasurementId: measurement?.id ?? null,
        };
    return { ...goal, currentValue, progressPercent, ...achievement };
};

/** The fields of a goal that is neither achieved nor abandoned. */
export const ACTIVE_GOAL_FIELDS = { status: 'active', achievedOn: null, achievedMeasurementId: null };

export const isOverdue = ({ status, deadline }, today) =>
    status === 'active' && Boolean(deadline) && deadline < today;

/** The dates of the logs that the count of a week depends on: two that overlap can have different dates. */
export const getWorkoutCountRange = date => {
    const monday = getWeekStart(date);
    return { from: addDays(monday, -1), to: addDays(monday, 7) };
};

/** Counts Monday to Sunday of the week of `date`. A device log that overlaps a manual one is the same workout. */
export const countWeekWorkouts = (logs, date) => {
    const { from, to } = getWorkoutCountRange(date);
    const distinctLogs = listDistinctLogs(logs.filter(log => log.date >= from && log.date <= to));
    return distinctLogs.filter(log => getWeekStart(log.date) === getWeekStart(date)).length;
};
