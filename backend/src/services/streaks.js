import { randomUUID } from 'node:crypto';
import { HABIT_HISTORY_DAY_COUNT, isCheckMet } from '@matside/domain/habits';
import { evaluateRuns, getCurrentStreak, listRuns } from '@matside/domain/streaks';
import { badgeTable } from '../models/badges.js';
import { habitTable, listHabitCounts } from '../models/habits.js';

// Enough for the history grid when every second day is met, and for the run before it.
const RECENT_RUN_COUNT = HABIT_HISTORY_DAY_COUNT / 2 + 1;

export const addCurrentStreak = (habit, today) => ({
    ...habit,
    currentStreak: getCurrentStreak(habit.recentRuns, today),
});

/**
 * Derives the runs of `habit` from its checks, and awards the badges that they newly earn.
 * Call it in a transaction that has locked the user. Returns the updated habit.
 * @param award The `earnedAt` and `date` of a new badge.
 */
export const refreshStreaks = async (database, habit, award) => {
    const checks = await listHabitCounts(database, habit.id);
    const runs = listRuns(checks.filter(check => isCheckMet(habit, check)).map(check => check.date));
    const { newBadges, ...streakFields } = evaluateRuns(habit, runs);
    for (const { kind } of newBadges) {
        const badge = { id: randomUUID(), userId: habit.userId, kind, refId: habit.id, title: habit.title };
        await badgeTable.insert(database, { ...badge, ...award });
    }
    return habitTable.update(database, habit, { ...streakFields, recentRuns: runs.slice(-RECENT_RUN_COUNT) });
};
