import { ACTIVE_GOAL_FIELDS, isTargetReached } from '@matside/domain/goals';
import { createMeasurement, deleteMeasurement, updateMeasurement } from '../../api/measurements';
import { formatCalendarDate } from '../../utils/format';
import { MEASUREMENT_NAMES } from '../../utils/progressFormat';
import { goals, measurements } from './collections';

const describeMeasurement = ({ type, date }) => `${MEASUREMENT_NAMES[type]} for ${formatCalendarDate(date)}`;

const listGoalsAchievedBy = (records, measurementId) =>
    goals
        .list(records)
        .filter(goal => goal.status === 'achieved' && goal.achievedMeasurementId === measurementId);

const revertGoals = (records, revertedGoals) =>
    revertedGoals.forEach(goal => goals.update(records, goal.id, ACTIVE_GOAL_FIELDS));

export const measurementWriteTypes = {
    createMeasurement: {
        isCreate: true,
        send: createMeasurement,
        apply: (records, measurement) => {
            if (!measurements.find(records, measurement.id)) {
                measurements.set(records, measurement);
            }
        },
        describe: describeMeasurement,
        correctionScreen: 'MeasurementForm',
    },
    updateMeasurement: {
        send: updateMeasurement,
        apply: (records, { id, value, date }) => {
            measurements.update(records, id, { value, date });
            revertGoals(
                records,
                listGoalsAchievedBy(records, id).filter(goal => !isTargetReached(goal, value)),
            );
        },
        describe: describeMeasurement,
        correctionScreen: 'MeasurementForm',
    },
    deleteMeasurement: {
        send: deleteMeasurement,
        apply: (records, { id }) => {
            measurements.remove(records, id);
            revertGoals(records, listGoalsAchievedBy(records, id));
        },
        describe: measurement => `Delete: ${describeMeasurement(measurement)}`,
    },
};
