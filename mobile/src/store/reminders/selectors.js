import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../account/selectors';
import { selectDeviceValue } from '../deviceValues';
import { selectTimezone, selectToday } from '../environment';
import { getCheckId, habitChecks } from '../habits/definition';
import { selectActiveHabits } from '../habits/selectors';
import { createCollectionSelectors } from '../records';
import { selectSchedule } from '../training/selectors';

export const PERMISSION_KEY = 'notificationPermission';

/** `{ status, hasExactAlarms }` as last read from the phone; undefined before that. */
export const selectNotificationPermission = state => selectDeviceValue(state, PERMISSION_KEY);

/** What the reminders follow from, with queued writes applied. A new date also makes it a new object. */
export const selectReminderSources = createSelector(
    [
        selectUser,
        selectSchedule,
        selectActiveHabits,
        createCollectionSelectors(habitChecks).selectEntities,
        selectTimezone,
        selectToday,
    ],
    (user, items, habits, checksById, timezone) => ({
        user,
        items,
        habits,
        timezone,
        getHabitCount: (habitId, date) => checksById[getCheckId({ habitId, date })]?.count ?? 0,
    }),
);
