// A run is `{ startDate, endDate }`, both inclusive: consecutive days on which a habit was met.
// Lists of runs are ordered earliest first.
import { addDays, countDaysBetween } from './dates.js';

const STREAK_BADGES = [7, 30, 100].map(dayCount => ({ kind: `streak${dayCount}`, dayCount }));

const countRunDays = ({ startDate, endDate }) => countDaysBetween(startDate, endDate) + 1;

const toRun = date => ({ startDate: date, endDate: date });

/** Sorts runs that do not overlap, and joins the adjacent ones. */
const mergeRuns = runs => {
    const mergedRuns = [];
    for (const run of [...runs].sort((first, second) => (first.startDate < second.startDate ? -1 : 1))) {
        const lastRun = mergedRuns[mergedRuns.length - 1];
        if (lastRun && countDaysBetween(lastRun.endDate, run.startDate) === 1) {
            lastRun.endDate = run.endDate;
        } else {
            mergedRuns.push({ ...run });
        }
    }
    return mergedRuns;
};

/** `metDates` are distinct, in any order. */
export const listRuns = metDates => mergeRuns(metDates.map(toRun));

export const isDateInRun = (run, date) => run.startDate <= date && date <= run.endDate;

/** Returns the runs after `date` has become met or unmet. */
export const updateRuns = (runs, date, isMet) => {
    const splitRun = run =>
        [
            { startDate: run.startDate, endDate: addDays(date, -1) },
            { startDate: addDays(date, 1), endDate: run.endDate },
        ].filter(part => part.startDate <= part.endDate);
    const otherRuns = runs.flatMap(run => (isDateInRun(run, date) ? splitRun(run) : run));
    return isMet ? mergeRuns([...otherRuns, toRun(date)]) : otherRuns;
};

export const findCurrentRun = (runs, today) =>
    runs.find(run => isDateInRun(run, today) || run.endDate === addDays(today, -1));

/** After travel westwards a run can end tomorrow; that day counts once it has come. */
export const getCurrentStreak = (runs, today) => {
    const run = findCurrentRun(runs, today);
    return run ? countRunDays({ ...run, endDate: run.endDate < today ? run.endDate : today }) : 0;
};

const getLongestStreak = runs => runs.reduce((longest, run) => Math.max(longest, countRunDays(run)), 0);

/** `earnedBadgeDays` is the length of the habit's longest badge so far, or 0. */
export const listUnearnedBadges = earnedBadgeDays =>
    STREAK_BADGES.filter(badge => badge.dayCount > earnedBadgeDays);

/** Returns the badges that `runs` newly earn `habit`, and the habit's streak fields after that. */
export const evaluateRuns = (habit, runs) => {
    const longestStreak = getLongestStreak(runs);
    const newBadges = listUnearnedBadges(habit.earnedBadgeDays).filter(
        badge => badge.dayCount <= longestStreak,
    );
    const earnedBadgeDays = Math.max(habit.earnedBadgeDays, ...newBadges.map(badge => badge.dayCount));
    return { newBadges, longestStreak, earnedBadgeDays };
};
