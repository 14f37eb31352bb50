// Converts between a goal and the text of its form.
import { getGoalMeasurementType, isRecurringGoal } from '@matside/domain/goals';
import { getMeasurementQuantity } from '@matside/domain/measurements';
import { parseInteger } from '@matside/domain/numbers';
import { parseQuantity, toInputText } from '@matside/domain/units';

const getQuantity = goal => getMeasurementQuantity(getGoalMeasurementType(goal));

/** A goal of `type` with no target yet. A body goal starts from the latest measurement. */
export const buildDraftGoal = ({ type, measurementType, deadline = null }, latestMeasurements) => {
    const goal = { type, measurementType: type === 'measurement' ? (measurementType ?? 'waist') : null };
    const latest = latestMeasurements.find(measurement => measurement.type === getGoalMeasurementType(goal));
    return {
        ...goal,
        startValue: isRecurringGoal(goal) ? 0 : (latest?.value ?? null),
        targetValue: null,
        deadline,
    };
};

export const toFormValues = (goal, units) => {
    const toText = value =>
        isRecurringGoal(goal) ? String(value ?? '') : toInputText(value, getQuantity(goal), units);
    const { type, measurementType, startValue, targetValue, deadline } = goal;
    return {
        type,
        measurementType,
        startValue: toText(startValue),
        targetValue: toText(targetValue),
        deadline,
    };
};

/** A field that still shows its value in `baseGoal` keeps that value unrounded. */
export const parseFormValues = (values, units, baseGoal) => {
    const parseText = (text, storedValue) =>
        isRecurringGoal(values)
            ? parseInteger(text)
            : parseQuantity(text, getQuantity(values), units, storedValue);
    const startValue = parseText(values.startValue, baseGoal.startValue);
    // A target that reads the same as the start is the start, so that validation rejects it.
    const isTargetAtStart = parseText(values.targetValue, startValue) === startValue;
    const targetValue = isTargetAtStart ? startValue : parseText(values.targetValue, baseGoal.targetValue);
    return { ...baseGoal, ...values, startValue, targetValue };
};
