import { getWeekNumber } from '@matside/domain/schedule';

/**
 * Groups the workouts of a started enrollment by plan week.
 * @returns {{ weeks: { number: number, workouts: object[] }[], currentWeekNumber: number, weekCount: number }}
 */
export const groupWorkoutsByWeek = ({ doneDayIndexes, missedDayIndexes, pendingDayIndexes }) => {
    const workouts = [
        ...doneDayIndexes.map(dayIndex => ({ dayIndex, status: 'done' })),
        ...missedDayIndexes.map(dayIndex => ({ dayIndex, status: 'missed' })),
        ...pendingDayIndexes.map(dayIndex => ({ dayIndex, status: 'pending' })),
    ].sort((first, second) => first.dayIndex - second.dayIndex);
    const weekNumbers = [...new Set(workouts.map(workout => getWeekNumber(workout.dayIndex)))];
    const weekCount = weekNumbers.at(-1);
    return {
        weeks: weekNumbers.map(number => ({
            number,
            workouts: workouts.filter(workout => getWeekNumber(workout.dayIndex) === number),
        })),
        currentWeekNumber: pendingDayIndexes.length > 0 ? getWeekNumber(pendingDayIndexes[0]) : weekCount,
        weekCount,
    };
};

/** "Week 3 of 6", "Paused", "Not started yet" or "Completed". */
export const formatEnrollmentStatus = enrollment => {
    if (enrollment.status === 'active') {
        const { currentWeekNumber, weekCount } = groupWorkoutsByWeek(enrollment);
        return `Week ${currentWeekNumber} of ${weekCount}`;
    }
    return { assigned: 'Not started yet', paused: 'Paused', completed: 'Completed' }[enrollment.status];
};

const OPEN_STATUS_ORDER = ['active', 'paused', 'assigned'];

/** Running plans first. */
export const listOpenEnrollments = enrollments =>
    OPEN_STATUS_ORDER.flatMap(status => enrollments.filter(enrollment => enrollment.status === status));
