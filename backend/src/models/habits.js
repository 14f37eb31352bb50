import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const habitTable = defineUserTable({
    name: 'habits',
    fields: [
        'assignedBy',
        'title',
        'frequency',
        'target',
        'previousTargets',
        'reminderTime',
        'isArchived',
        'recentRuns',
        'longestStreak',
        'earnedBadgeDays',
        'createdAt',
    ],
    jsonFields: ['previousTargets', 'recentRuns'],
    derivedColumns: sql`(
        SELECT display_name FROM users WHERE users.id = habits.assigned_by AND users.deleted_at IS NULL
    ) AS assigned_by_name`,
    sortField: 'createdAt',
});

export const habitCheckTable = defineUserTable({
    name: 'habit_checks',
    fields: ['habitId', 'date', 'count', 'updatedAt'],
    sortField: 'date',
    dateField: 'date',
});

export const countHabits = async (database, userId) =>
    (await queryRow(database, sql`SELECT count(*) FROM habits WHERE user_id = ${userId}`)).count;

export const listActiveHabitsByTitle = (database, userIds, title) =>
    queryRows(
        database,
        sql`SELECT id, user_id FROM habits
            WHERE user_id = ANY (${userIds}) AND lower(title) = lower(${title}) AND NOT is_archived`,
    );

/** Returns null, and changes nothing, when the stored check has a later `updatedAt`. */
export const saveHabitCheck = (database, { userId, habitId, date, count, updatedAt }) =>
    queryRow(
        database,
        sql`INSERT INTO habit_checks (user_id, habit_id, date, count, updated_at)
            VALUES (${userId}, ${habitId}, ${date}, ${count}, ${updatedAt})
            ON CONFLICT (habit_id, date) DO UPDATE SET count = excluded.count, updated_at = excluded.updated_at
            WHERE habit_checks.updated_at <= excluded.updated_at
            RETURNING ${habitCheckTable.columns}`,
    );

export const findHabitCheck = (database, { habitId, date }) =>
    queryRow(
        database,
        sql`SELECT ${habitCheckTable.columns} FROM habit_checks WHERE habit_id = ${habitId} AND date = ${date}`,
    );

export const listHabitCounts = (database, habitId) =>
    queryRows(database, sql`SELECT date, count FROM habit_checks WHERE habit_id = ${habitId} ORDER BY date`);

/** `dayIndex` is the number of days from `from` to the check's date. */
export const listUserCounts = (database, userId, from) =>
    queryRows(
        database,
        sql`SELECT habit_id, date - ${from}::date AS day_index, count FROM habit_checks
            WHERE user_id = ${userId} AND date >= ${from} AND count > 0`,
    );
