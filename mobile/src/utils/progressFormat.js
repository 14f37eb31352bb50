import { getGoalMeasurementType, isRecurringGoal } from '@matside/domain/goals';
import { getMeasurementQuantity, MEASUREMENT_TYPES } from '@matside/domain/measurements';
import { formatNumber } from '@matside/domain/numbers';
import { POSES } from '@matside/domain/photos';
import { formatQuantity, getUnitLabel, toDisplayValue } from '@matside/domain/units';
import { capitalizeFirst } from './format';

export const MEASUREMENT_NAMES = {
    weight: 'Weight',
    bodyFat: 'Body fat',
    waist: 'Waist',
    hips: 'Hips',
    chest: 'Chest',
    arm: 'Arm',
    thigh: 'Thigh',
    leanMass: 'Lean mass',
};

const RECURRING_GOAL_TITLES = { steps: 'Daily steps', workoutsPerWeek: 'Workouts this week' };

export const MEASUREMENT_OPTIONS = MEASUREMENT_TYPES.map(type => ({
    value: type,
    label: MEASUREMENT_NAMES[type],
}));

export const POSE_OPTIONS = POSES.map(pose => ({ value: pose, label: capitalizeFirst(pose) }));

export const getMeasurementUnit = (type, units) => getUnitLabel(getMeasurementQuantity(type), units);

export const toMeasurementDisplayValue = ({ type, value }, units) =>
    toDisplayValue(value, getMeasurementQuantity(type), units);

/** "68.4 kg". */
export const formatMeasurement = ({ type, value }, units) =>
    formatQuantity(value, getMeasurementQuantity(type), units);

/** `{ number: '68.4', unit: 'kg' }`. */
export const splitMeasurement = (measurement, units) => ({
    number: formatNumber(toMeasurementDisplayValue(measurement, units), 2),
    unit: getMeasurementUnit(measurement.type, units),
});

/** The difference of the two displayed values, so that the figures on a screen add up. */
export const describeChange = (first, last, units) => {
    const difference = toMeasurementDisplayValue(last, units) - toMeasurementDisplayValue(first, units);
    return {
        direction: Math.sign(difference),
        amount: `${formatNumber(Math.abs(difference), 2)} ${getMeasurementUnit(last.type, units)}`,
    };
};

export const getGoalTitle = goal =>
    isRecurringGoal(goal)
        ? RECURRING_GOAL_TITLES[goal.type]
        : MEASUREMENT_NAMES[getGoalMeasurementType(goal)];

/** The values of a body goal, in the shape of measurements. */
export const getGoalMeasurements = goal => {
    const type = getGoalMeasurementType(goal);
    return {
        start: { type, value: goal.startValue },
        current: { type, value: goal.currentValue },
        target: { type, value: goal.targetValue },
    };
};

/** "From 82 cm to 76 cm" or "Goal 8,000 a day". */
export const describeGoal = (goal, units) => {
    if (isRecurringGoal(goal)) {
        return `Goal ${formatNumber(goal.targetValue)} a ${goal.type === 'steps' ? 'day' : 'week'}`;
    }
    const { start, target } = getGoalMeasurements(goal);
    return `From ${formatMeasurement(start, units)} to ${formatMeasurement(target, units)}`;
};
