import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';

// Joins the other member as `partner`. A thread with a deleted user is left out.
const selectFromThreadsOf = userId => sql`
    FROM threads
    JOIN users partner
        ON partner.id = CASE WHEN threads.client_id = ${userId} THEN threads.coach_id ELSE threads.client_id END
        AND partner.deleted_at IS NULL
        AND (threads.client_id = ${userId} OR threads.coach_id = ${userId})`;

const selectThreads = (userId, condition) => sql`
    SELECT threads.id,
        ARRAY[threads.client_id, threads.coach_id] AS member_ids,
        partner.display_name AS partner_name,
        threads.coach_connection_id IS NULL AS is_read_only,
        (SELECT count(*) FROM messages
            WHERE thread_id = threads.id AND sender_id = partner.id AND read_at IS NULL) AS unread_count,
        latest.sequence_number, latest.sender_id, left(latest.text, 100) AS text, latest.image_key, latest.sent_at
    ${selectFromThreadsOf(userId)}
    LEFT JOIN messages latest
        ON latest.thread_id = threads.id AND latest.sequence_number = threads.last_sequence_number
    WHERE ${condition}`;

const toThread = ({ sequenceNumber, senderId, text, imageKey, sentAt, ...thread }) => ({
    ...thread,
    lastMessage: sequenceNumber && { sequenceNumber, senderId, text, imageKey, sentAt },
});

/** Unread threads first, then the most recently active. Leaves out read-only threads that have no message. */
export const listUserThreads = async (database, userId, limit = null) => {
    const isListed = sql`threads.coach_connection_id IS NOT NULL OR threads.last_sequence_number > 0`;
    const rows = await queryRows(
        database,
        sql`SELECT * FROM (${selectThreads(userId, isListed)}) listed
            ORDER BY unread_count > 0 DESC, sent_at DESC NULLS LAST, partner_name
            LIMIT ${limit}`,
    );
    return rows.map(toThread);
};

export const findThread = async (database, userId, id) => {
    const row = await queryRow(database, selectThreads(userId, sql`threads.id = ${id}`));
    return row && toThread(row);
};

/** Returns `{ partnerId, isReadOnly, lastSequenceNumber }`, or null unless `userId` is a member. */
export const findThreadAccess = (database, userId, id) =>
    queryRow(
        database,
        sql`SELECT partner.id AS partner_id, threads.coach_connection_id IS NULL AS is_read_only,
                threads.last_sequence_number
            ${selectFromThreadsOf(userId)}
            WHERE threads.id = ${id}`,
    );
