import { addDays } from './dates.js';
import {
    checkIntegerRange,
    checkOptionalIntegerRange,
    checkPastDate,
    checkPastTimestamp,
    checkRequiredText,
    collectErrors,
} from './validation.js';

export const HABIT_TARGET_RANGE = { min: 1, max: 100 };
export const HABIT_COUNT_RANGE = { min: 0, max: 1000 };
const MAX_HABIT_TITLE_LENGTH = 80;
export const MAX_HABIT_COUNT = 50;

/** The number of days, ending today, that the history grid shows and that the phone holds checks for. */
export const HABIT_HISTORY_DAY_COUNT = 28;

export const validateHabit = ({ title, target }) =>
    collectErrors({
        title: checkRequiredText(title, MAX_HABIT_TITLE_LENGTH, 'Give the habit a name'),
        target: checkOptionalIntegerRange(target, HABIT_TARGET_RANGE),
    });

export const validateHabitCheck = ({ date, count, updatedAt }, { today, now }) =>
    collectErrors({
        date: checkPastDate(date, today),
        count: checkIntegerRange(count, HABIT_COUNT_RANGE),
        updatedAt: checkPastTimestamp(updatedAt, now),
    });

/** `habit.previousTargets` lists `{ target, endDate }`, earliest first; `endDate` is inclusive. */
export const getTargetOnDate = (habit, date) =>
    (habit.previousTargets.find(({ endDate }) => date <= endDate) ?? habit).target;

export const isCheckMet = (habit, { date, count }) => count >= getTargetOnDate(habit, date);

/** Returns `target` and `previousTargets` after a change that leaves the days before `effectiveDate` as they were. */
export const changeHabitTarget = (habit, target, effectiveDate) => {
    if (target === habit.target) {
        return { target, previousTargets: habit.previousTargets };
    }
    const endDate = addDays(effectiveDate, -1);
    return {
        target,
        previousTargets: [
            ...habit.previousTargets.filter(previous => previous.endDate < endDate),
            { target: getTargetOnDate(habit, endDate), endDate },
        ],
    };
};

/** A tap toggles a habit with a target of 1, and increments any other. */
export const getCountAfterTap = (count, target) => {
    if (target === 1) {
        return count > 0 ? 0 : 1;
    }
    return Math.min(count + 1, HABIT_COUNT_RANGE.max);
};
