import sql, { empty } from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const notificationTable = defineUserTable({
    name: 'notifications',
    fields: ['kind', 'subjectId', 'subjectTitle', 'excerpt', 'createdAt', 'isRead'],
    derivedColumns: sql`
        (SELECT client_id FROM coach_connections WHERE id = connection_id) AS client_id,
        (SELECT sender.display_name FROM coach_connections
            JOIN users sender ON sender.id = CASE notifications.user_id
                WHEN client_id THEN coach_id ELSE client_id END
            WHERE coach_connections.id = connection_id) AS sender_name,
        (SELECT jsonb_build_object('title', title, 'metric', metric, 'value', value, 'otherCount',
                (SELECT count(*) - 1 FROM badges other WHERE other.log_id = badges.log_id))
            FROM badges WHERE badges.id = badge_id) AS best`,
    sortField: 'createdAt',
});

/** Skips a notification whose recipient is not a side of the current connection of its `clientId`. */
export const insertNotifications = (database, notifications) =>
    queryRows(
        database,
        sql`INSERT INTO notifications (user_id, connection_id, kind, subject_id, subject_title, excerpt,
                enrollment_id, comment_id, badge_id)
            SELECT "userId", coach_connections.id, kind, "subjectId", "subjectTitle", excerpt,
                "enrollmentId", "commentId", "badgeId"
            FROM jsonb_to_recordset(${JSON.stringify(notifications)}) AS notification (
                "userId" uuid, "clientId" uuid, kind text, "subjectId" uuid, "subjectTitle" text, excerpt text,
                "enrollmentId" uuid, "commentId" uuid, "badgeId" uuid)
            JOIN coach_connections ON client_id = "clientId" AND "userId" IN (client_id, coach_id)`,
    );

export const countUnreadNotifications = async (database, userId) => {
    const row = await queryRow(
        database,
        sql`SELECT count(*) FROM notifications WHERE user_id = ${userId} AND NOT is_read`,
    );
    return row.count;
};

/** Marks those about `subjectId`, or all of them without it. */
export const setNotificationsRead = (database, userId, subjectId) =>
    queryRows(
        database,
        sql`UPDATE notifications SET is_read = true
            WHERE user_id = ${userId} AND NOT is_read ${subjectId ? sql`AND subject_id = ${subjectId}` : empty}`,
    );

export const deleteNotificationsBefore = (database, timestamp) =>
    queryRows(database, sql`DELETE FROM notifications WHERE created_at < ${timestamp}`);
