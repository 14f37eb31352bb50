// A scheduled item stores its local `date` and `time`. Functions here return changed copies of items.
import { addDays, countDaysBetween, MILLISECONDS_PER_DAY } from './dates.js';
import { toTimestamp } from './timezones.js';
import { checkIntegerRange, checkMaxLength, checkRequiredText, collectErrors } from './validation.js';

export const MISSED_AFTER_MILLISECONDS = MILLISECONDS_PER_DAY;
export const ACTIVITY_MINUTES_RANGE = { min: 1, max: 1440 };
const MAX_SCHEDULE_DISTANCE_DAYS = 730;

/** The offset of a plan day from the start date. */
export const getDayIndex = ({ week, day }) => (week - 1) * 7 + (day - 1);

export const getWeekNumber = dayIndex => Math.floor(dayIndex / 7) + 1;

/** Derived from the enrollment's UUID, so that a phone that starts a plan offline agrees with the server. */
export const getScheduledItemId = (enrollmentId, dayIndex) => {
    const suffix = (parseInt(enrollmentId.slice(-4), 16) + dayIndex + 1) % 0x10000;
    return enrollmentId.slice(0, -4) + suffix.toString(16).padStart(4, '0');
};

export const buildPlanItems = ({ enrollmentId, days, startDate, time, getWorkoutTitle }) =>
    days.map(planDay => {
        const dayIndex = getDayIndex(planDay);
        return {
            id: getScheduledItemId(enrollmentId, dayIndex),
            kind: 'workout',
            refId: planDay.workoutId,
            title: getWorkoutTitle(planDay.workoutId),
            enrollmentId,
            dayIndex,
            date: addDays(startDate, dayIndex),
            time,
            status: 'pending',
            isSkipped: false,
        };
    });

/** The status of an item that has no log. */
export const getUnloggedStatus = (item, { now, timezone, isPaused }) => {
    const isOverdue = !isPaused && now >= toTimestamp(item, timezone) + MISSED_AFTER_MILLISECONDS;
    return item.isSkipped || isOverdue ? 'missed' : 'pending';
};

/**
 * A pause holds the open items from the day before `effectiveDate`, whose 24 hours may still be running.
 * The result depends on dates only, so a pause that syncs late undoes the misses recorded meanwhile.
 */
export const pauseItems = (items, effectiveDate) =>
    items
        .filter(item => item.status !== 'done' && !item.isSkipped)
        .map(item => ({ ...item, status: item.date >= addDays(effectiveDate, -1) ? 'pending' : 'missed' }));

const shiftItems = (items, dayCount) => items.map(item => ({ ...item, date: addDays(item.date, dayCount) }));

export const resumeItems = (items, pausedOn, effectiveDate) =>
    shiftItems(
        items.filter(item => item.status === 'pending'),
        Math.max(0, countDaysBetween(pausedOn, effectiveDate)),
    );

/** Moves `anchorItem` to `date`, and the open items after it by as many days. Repeating it moves nothing. */
export const shiftRemainingItems = (items, anchorItem, date) =>
    shiftItems(
        items.filter(item => item.date >= anchorItem.date && item.status !== 'done' && !item.isSkipped),
        countDaysBetween(anchorItem.date, date),
    ).map(item => ({ ...item, status: 'pending' }));

/** Past dates are accepted, because a write made offline may arrive late. */
export const checkScheduleDate = (date, today) =>
    Math.abs(countDaysBetween(today, date)) <= MAX_SCHEDULE_DISTANCE_DAYS
        ? null
        : 'Choose a date within two years';

export const validateActivity = ({ title, durationMinutes, notes, date }, today) =>
    collectErrors({
        title: checkRequiredText(title, 80, 'Enter what you’ll do'),
        durationMinutes: checkIntegerRange(durationMinutes, ACTIVITY_MINUTES_RANGE, 'minutes'),
        notes: checkMaxLength(notes, 1000),
        date: checkScheduleDate(date, today),
    });
