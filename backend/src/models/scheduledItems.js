import sql from 'sql-template-tag';
import { queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const scheduledItemTable = defineUserTable({
    name: 'scheduled_items',
    fields: [
        'kind',
        'refId',
        'title',
        'enrollmentId',
        'dayIndex',
        'date',
        'time',
        'dueAt',
        'status',
        'isSkipped',
        'reminderMinutes',
        'durationMinutes',
        'notes',
    ],
    sortField: 'date',
    dateField: 'date',
});

export const listEnrollmentItems = (database, { userId, id }) =>
    scheduledItemTable.listAll(database, userId, { condition: sql`enrollment_id = ${id}` });

export const listPendingItems = (database, userId) =>
    scheduledItemTable.listAll(database, userId, { condition: sql`status = 'pending'` });

/** The items dated `from` to `to`, and those that come next in a paused plan, however long ago it paused. */
export const listSnapshotItems = (database, userId, { from, to, dayCount }) =>
    queryRows(
        database,
        sql`SELECT ${scheduledItemTable.columns} FROM scheduled_items
            WHERE user_id = ${userId} AND date BETWEEN ${from} AND ${to}
            UNION ALL
            SELECT paused_items.* FROM enrollments, LATERAL (
                SELECT ${scheduledItemTable.columns} FROM scheduled_items
                WHERE enrollment_id = enrollments.id AND status = 'pending'
                    AND date < ${from} AND date <= enrollments.paused_on + ${dayCount}::integer
            ) paused_items
            WHERE enrollments.user_id = ${userId} AND enrollments.status = 'paused'`,
    );

/** Inserts the plan items that are new and updates the schedule of the others, in one statement. */
export const saveItems = (database, userId, items) =>
    queryRows(
        database,
        sql`INSERT INTO scheduled_items (id, user_id, kind, ref_id, title, enrollment_id, day_index,
                date, time, due_at, status, is_skipped, reminder_minutes)
            SELECT id, ${userId}, kind, "refId", title, "enrollmentId", "dayIndex",
                date, time, "dueAt", status, "isSkipped", "reminderMinutes"
            FROM jsonb_to_recordset(${JSON.stringify(items)}) AS item (
                id uuid, kind text, "refId" uuid, title text, "enrollmentId" uuid, "dayIndex" integer, date date,
                time text, "dueAt" timestamptz, status text, "isSkipped" boolean, "reminderMinutes" integer)
            ON CONFLICT (id) DO UPDATE SET
                (ref_id, title, date, time, due_at, status, is_skipped, reminder_minutes) = (
                    excluded.ref_id, excluded.title, excluded.date, excluded.time, excluded.due_at,
                    excluded.status, excluded.is_skipped, excluded.reminder_minutes)
            WHERE scheduled_items.user_id = excluded.user_id`,
    );

export const deletePendingItems = (database, enrollmentId) =>
    queryRows(
        database,
        sql`DELETE FROM scheduled_items WHERE enrollment_id = ${enrollmentId} AND status = 'pending'`,
    );

const isOverdue = dueBefore => sql`
    status = 'pending' AND due_at <= ${dueBefore}
    AND NOT EXISTS (SELECT FROM enrollments WHERE id = enrollment_id AND status = 'paused')`;

export const listUserIdsWithOverdueItems = async (database, dueBefore) => {
    const rows = await queryRows(
        database,
        sql`SELECT DISTINCT user_id FROM scheduled_items WHERE ${isOverdue(dueBefore)}`,
    );
    return rows.map(row => row.userId);
};

export const markItemsMissed = (database, userIds, dueBefore) =>
    queryRows(
        database,
        sql`UPDATE scheduled_items SET status = 'missed'
            WHERE user_id = ANY (${userIds}) AND ${isOverdue(dueBefore)}
            RETURNING enrollment_id`,
    );

/** Leaves no tombstone, because a later edit may put a workout on the same day again. */
export const deleteItems = (database, itemIds) =>
    queryRows(database, sql`DELETE FROM scheduled_items WHERE id = ANY (${itemIds})`);

export const renameFutureItems = (database, enrollmentIds, workout, now) =>
    queryRows(
        database,
        sql`UPDATE scheduled_items SET title = ${workout.title}
            FROM enrollments
            WHERE enrollments.id = enrollment_id AND enrollment_id = ANY (${enrollmentIds})
                AND ref_id = ${workout.id} AND title <> ${workout.title} AND scheduled_items.status = 'pending'
                AND (due_at > ${now} OR paused_on IS NOT NULL)`,
    );

export const replaceItemWorkout = (database, enrollmentId, workoutId, newWorkoutId) =>
    queryRows(
        database,
        sql`UPDATE scheduled_items SET ref_id = ${newWorkoutId}
            WHERE enrollment_id = ${enrollmentId} AND ref_id = ${workoutId}`,
    );
