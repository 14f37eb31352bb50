// A reminder is `{ id, timestamp, title, body, data }`. Its `data` holds strings only, as Android requires.
import { addDays, listDates, MILLISECONDS_PER_MINUTE } from './dates.js';
import { toLocalDate, toTimestamp } from './timezones.js';

// Together they are the 50 triggers that Notifee supports on Android; iOS keeps 64.
export const MAX_REMINDER_COUNT = 30;
export const MAX_TIMER_CUE_COUNT = 20;

// Habit reminders never take the place of this many next workouts and activities.
const RESERVED_ITEM_COUNT = 10;

// The snapshot keeps the schedule current this far ahead.
const HORIZON_DAY_COUNT = 35;

export const formatLeadTime = minutes => {
    const hours = Math.floor(minutes / 60);
    return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`].filter(Boolean).join(' ');
};

// An id includes the timestamp, so a reminder that moves is a new one and its old trigger is cancelled.
const buildItemReminder = (item, user, timezone) => {
    const leadMinutes = user.reminderMinutes;
    const timestamp = toTimestamp(item, timezone) - leadMinutes * MILLISECONDS_PER_MINUTE;
    return {
        id: `${item.id}/${timestamp}`,
        timestamp,
        title: item.title,
        body: leadMinutes > 0 ? `Starts in ${formatLeadTime(leadMinutes)}, at ${item.time}` : 'Starts now',
        data: { kind: item.kind, userId: user.id, scheduledItemId: item.id, refId: item.refId },
    };
};

const buildHabitReminder = (habit, date, user, timezone) => {
    const { id: habitId, title, target } = habit;
    const timestamp = toTimestamp({ date, time: habit.reminderTime }, timezone);
    return {
        id: `${habitId}/${timestamp}`,
        timestamp,
        title,
        body: target > 1 ? `Your target today is ${target}` : 'Still to do today',
        data: { kind: 'habit', userId: user.id, habitId, date, target: String(target), title },
    };
};

const listItemReminders = ({ user, items, timezone }, today) => {
    const lastDate = addDays(today, HORIZON_DAY_COUNT);
    return items
        .filter(item => item.status === 'pending' && item.date <= lastDate)
        .map(item => buildItemReminder(item, user, timezone));
};

/** Covers yesterday, today, and as many further days as the window can hold. */
const listHabitReminders = ({ user, habits, getHabitCount, timezone }, today) => {
    const timedHabits = habits.filter(habit => habit.reminderTime);
    const dayCount = 2 + Math.ceil(MAX_REMINDER_COUNT / timedHabits.length);
    return timedHabits.flatMap(habit =>
        listDates(addDays(today, -1), dayCount)
            .filter(date => getHabitCount(habit.id, date) < habit.target)
            .map(date => buildHabitReminder(habit, date, user, timezone)),
    );
};

const sortByTimestamp = reminders =>
    [...reminders].sort((first, second) => first.timestamp - second.timestamp);

/**
 * Returns `upcoming`, the reminders that the phone must have scheduled, earliest first, and `elapsedIds`:
 * those whose time has passed but whose item or habit is still open, which may stay on display.
 * @param {object} sources
 * @param {object} sources.user
 * @param {object[]} sources.items The schedule, without the items of a paused plan.
 * @param {object[]} sources.habits The active habits.
 * @param {(habitId: string, date: string) => number} sources.getHabitCount
 * @param {string} sources.timezone The phone's zone.
 * @param {number} sources.now
 */
export const getExpectedReminders = sources => {
    const { user, now, timezone } = sources;
    const today = toLocalDate(now, timezone);
    const itemReminders = user.hasWorkoutReminders ? listItemReminders(sources, today) : [];
    const habitReminders = user.hasHabitReminders ? listHabitReminders(sources, today) : [];

    const isUpcoming = reminder => reminder.timestamp > now;
    const upcomingItems = sortByTimestamp(itemReminders.filter(isUpcoming));
    const byPriority = [
        ...upcomingItems.slice(0, RESERVED_ITEM_COUNT),
        ...sortByTimestamp([
            ...upcomingItems.slice(RESERVED_ITEM_COUNT),
            ...habitReminders.filter(isUpcoming),
        ]),
    ];
    return {
        upcoming: sortByTimestamp(byPriority.slice(0, MAX_REMINDER_COUNT)),
        elapsedIds: [...itemReminders, ...habitReminders]
            .filter(reminder => !isUpcoming(reminder))
            .map(reminder => reminder.id),
    };
};
