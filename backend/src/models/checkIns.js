import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const checkInTable = defineUserTable({
    name: 'check_ins',
    fields: ['connectionId', 'date', 'weightKg', 'energy', 'adherence', 'note', 'createdAt', 'reviewedAt'],
    derivedColumns: sql`
        (SELECT json_build_object('text', text, 'coachName', display_name)
            FROM check_in_replies JOIN users ON users.id = coach_id AND deleted_at IS NULL
            WHERE check_in_id = check_ins.id) AS reply,
        (SELECT weight_kg FROM check_ins previous
            WHERE previous.user_id = check_ins.user_id AND previous.date < check_ins.date
                AND previous.connection_id IS NOT DISTINCT FROM check_ins.connection_id
                AND weight_kg IS NOT NULL
            ORDER BY previous.date DESC, previous.id DESC LIMIT 1) AS previous_weight_kg`,
    sortField: 'date',
    dateField: 'date',
});

export const listConnectionCheckIns = (database, client, page) =>
    checkInTable.listPage(database, client.id, {
        ...page,
        condition: sql`connection_id = ${client.coachConnectionId}`,
    });

/** Oldest first, each with its client's name. */
export const listCheckInsToReview = (database, coachId, limit) =>
    queryRows(
        database,
        sql`SELECT check_in.*, display_name AS client_name
            FROM coach_connections
            JOIN users ON users.id = client_id AND deleted_at IS NULL
            CROSS JOIN LATERAL (
                SELECT ${checkInTable.columns} FROM check_ins
                WHERE connection_id = coach_connections.id AND reviewed_at IS NULL
            ) check_in
            WHERE coach_id = ${coachId}
            ORDER BY check_in.created_at, check_in.id
            LIMIT ${limit}`,
    );

export const saveReply = (database, { checkInId, coachId, text }) =>
    queryRow(
        database,
        sql`INSERT INTO check_in_replies (check_in_id, coach_id, text) VALUES (${checkInId}, ${coachId}, ${text})
            ON CONFLICT (check_in_id) DO UPDATE SET text = excluded.text`,
    );
