// Applies an edited plan to the items of a started enrollment.
// A `schedule` is `{ enrollment, items, now, timezone, time }`, where `time` is given to new items.
import { addDays, countDaysBetween } from './dates.js';
import { PLAN_WEEKS_RANGE } from './library.js';
import { buildPlanItems, getDayIndex } from './schedule.js';
import { toLocalDate, toTimestamp } from './timezones.js';

const NEIGHBOR_COUNT = 3;

/** The pending items of a paused plan have no date until it resumes, so all of them lie ahead. */
const isFutureItem = ({ enrollment, now, timezone }, item) =>
    item.status === 'pending' && (Boolean(enrollment.pausedOn) || toTimestamp(item, timezone) > now);

/**
 * Returns by how many days pauses and shifts have delayed the plan at `dayIndex`. A delay that two of the
 * nearest pending items share outvotes an item that was moved alone.
 */
const getDelayDayCount = ({ enrollment, items }, dayIndex) => {
    const pendingItems = items
        .filter(item => item.status === 'pending')
        .sort((first, second) => first.dayIndex - second.dayIndex);
    const laterItems = pendingItems.filter(item => item.dayIndex > dayIndex);
    const neighbors =
        laterItems.length >= NEIGHBOR_COUNT
            ? laterItems.slice(0, NEIGHBOR_COUNT)
            : pendingItems.slice(-NEIGHBOR_COUNT);
    const delays = neighbors.map(item => countDaysBetween(enrollment.startDate, item.date) - item.dayIndex);
    return delays.find((delay, index) => delays.indexOf(delay) !== index) ?? delays.at(-1) ?? 0;
};

/** Returns the date of a workout added on `dayIndex`, or null when the client is past that day. */
const findOpenDate = (schedule, dayIndex) => {
    const { enrollment, items, now, timezone, time } = schedule;
    const today = toLocalDate(now, timezone);
    if (items.some(item => item.dayIndex > dayIndex && item.status !== 'pending' && item.date <= today)) {
        return null;
    }
    const date = addDays(enrollment.startDate, dayIndex + getDelayDayCount(schedule, dayIndex));
    const isAhead = enrollment.pausedOn
        ? date >= enrollment.pausedOn
        : date > today || (date === today && toTimestamp({ date, time }, timezone) > now);
    return isAhead ? date : null;
};

/** The plan days on which an edit has no effect. */
export const listLockedDayIndexes = schedule =>
    Array.from({ length: PLAN_WEEKS_RANGE.max * 7 }, (_, dayIndex) => dayIndex).filter(dayIndex => {
        const item = schedule.items.find(candidate => candidate.dayIndex === dayIndex);
        return item ? !isFutureItem(schedule, item) : !findOpenDate(schedule, dayIndex);
    });

/** Returns the items to store and to remove, so that the future follows `days`. A moved item keeps its date. */
export const diffPlanItems = (schedule, days, getWorkoutTitle) => {
    const { enrollment, items, time } = schedule;
    const workoutIdsByDayIndex = new Map(days.map(day => [getDayIndex(day), day.workoutId]));
    const futureItems = items.filter(item => isFutureItem(schedule, item));

    const changedItems = futureItems.flatMap(item => {
        const refId = workoutIdsByDayIndex.get(item.dayIndex);
        return refId && refId !== item.refId ? { ...item, refId, title: getWorkoutTitle(refId) } : [];
    });

    const scheduledDayIndexes = new Set(items.map(item => item.dayIndex));
    const addedItems = buildPlanItems({
        enrollmentId: enrollment.id,
        days: days.filter(day => !scheduledDayIndexes.has(getDayIndex(day))),
        startDate: enrollment.startDate,
        time,
        getWorkoutTitle,
    })
        .map(item => ({ ...item, date: findOpenDate(schedule, item.dayIndex) }))
        .filter(item => item.date);

    return {
        storedItems: [...changedItems, ...addedItems],
        removedItems: futureItems.filter(item => !workoutIdsByDayIndex.has(item.dayIndex)),
    };
};
