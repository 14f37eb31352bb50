// Functions here return a changed copy of a plan's `days`.
import { getDayIndex, getWeekNumber } from './schedule.js';

export const DAY_NUMBERS = [1, 2, 3, 4, 5, 6, 7];

export const toPlanDay = dayIndex => ({ week: getWeekNumber(dayIndex), day: (dayIndex % 7) + 1 });

export const sortPlanDays = days =>
    [...days].sort((first, second) => getDayIndex(first) - getDayIndex(second));

/** A null `workoutId` makes the day a rest day. */
export const setDayWorkout = (days, dayIndex, workoutId) => [
    ...days.filter(day => getDayIndex(day) !== dayIndex),
    ...(workoutId ? [{ ...toPlanDay(dayIndex), workoutId }] : []),
];

/** Replaces `targetWeeks` with the days of `sourceWeek`, except on `lockedDayIndexes`. */
export const copyWeek = (days, sourceWeek, targetWeeks, lockedDayIndexes = []) => {
    const isLocked = day => lockedDayIndexes.includes(getDayIndex(day));
    const sourceDays = days.filter(day => day.week === sourceWeek);
    return [
        ...days.filter(day => !targetWeeks.includes(day.week) || isLocked(day)),
        ...targetWeeks
            .flatMap(week => sourceDays.map(day => ({ ...day, week })))
            .filter(day => !isLocked(day)),
    ];
};

export const clearWeek = (days, week, lockedDayIndexes = []) =>
    days.filter(day => day.week !== week || lockedDayIndexes.includes(getDayIndex(day)));
