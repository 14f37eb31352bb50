import sql, { empty } from 'sql-template-tag';
import { queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const logCommentTable = defineUserTable({
    name: 'log_comments',
    fields: ['logId', 'connectionId', 'text', 'createdAt'],
    derivedColumns: sql`(SELECT display_name FROM users WHERE users.id = user_id) AS author_name`,
    sortField: 'createdAt',
});

/** Oldest first. With `connectionId`, only the comments written during that connection. */
export const listCommentsOfLog = (database, logId, connectionId) =>
    queryRows(
        database,
        sql`SELECT ${logCommentTable.columns} FROM log_comments
            WHERE log_id = ${logId} ${connectionId ? sql`AND connection_id = ${connectionId}` : empty}
                AND EXISTS (SELECT FROM users WHERE users.id = user_id AND deleted_at IS NULL)
            ORDER BY created_at, id`,
    );
