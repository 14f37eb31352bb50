import { isCheckMet } from '@matside/domain/habits';
import { getCurrentStreak } from '@matside/domain/streaks';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../environment';
import { createCollectionSelectors } from '../records';
import { getCheckId, habitChecks, habits } from './definition';

const habitSelectors = createCollectionSelectors(habits);
const checkSelectors = createCollectionSelectors(habitChecks);

export const selectHabitById = habitSelectors.selectById;

/** Oldest first. */
const selectHabits = createSelector([habitSelectors.selectAll], allHabits =>
    [...allHabits].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
);

export const selectActiveHabits = createSelector([selectHabits], allHabits =>
    allHabits.filter(habit => !habit.isArchived),
);

export const selectArchivedHabits = createSelector([selectHabits], allHabits =>
    allHabits.filter(habit => habit.isArchived),
);

export const selectHabitCount = (state, habitId, date) =>
    checkSelectors.selectById(state, getCheckId({ habitId, date }))?.count ?? 0;

/** The number of active habits that are met on `date`. */
export const selectMetHabitCount = (state, date) =>
    selectActiveHabits(state).filter(habit =>
        isCheckMet(habit, { date, count: selectHabitCount(state, habit.id, date) }),
    ).length;

/** Unlike a habit's own `currentStreak`, which is the server's, these include queued checks. */
export const selectHabitStreaks = createSelector([selectActiveHabits, selectToday], (activeHabits, today) =>
    activeHabits.map(habit => ({ habit, currentStreak: getCurrentStreak(habit.recentRuns, today) })),
);
