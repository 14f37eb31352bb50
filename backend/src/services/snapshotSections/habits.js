import { addDays } from '@matside/domain/dates';
import { HABIT_HISTORY_DAY_COUNT } from '@matside/domain/habits';
import { habitTable, listUserCounts } from '../../models/habits.js';
import { addCurrentStreak } from '../streaks.js';

/** One array for each habit is about a twentieth of the size of one object for each check. */
const groupCountsByHabit = checks => {
    const countsByHabitId = {};
    for (const { habitId, dayIndex, count } of checks) {
        const counts = (countsByHabitId[habitId] ??= []);
        while (counts.length <= dayIndex) {
            counts.push(0);
        }
        counts[dayIndex] = count;
    }
    return countsByHabitId;
};

export const getSection = async ({ pool }, user, today) => {
    const from = addDays(today, 1 - HABIT_HISTORY_DAY_COUNT);
    const [habits, checks] = await Promise.all([
        habitTable.listAll(pool, user.id),
        listUserCounts(pool, user.id, from),
    ]);
    return {
        habits: { items: habits.map(habit => addCurrentStreak(habit, today)) },
        habitChecks: { from, countsByHabitId: groupCountsByHabit(checks) },
    };
};
