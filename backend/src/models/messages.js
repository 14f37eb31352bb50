import sql from 'sql-template-tag';
import { toColumnList } from './columns.js';
import { queryRow, queryRows } from './database.js';

const COLUMNS = toColumnList([
    'id',
    'threadId',
    'sequenceNumber',
    'senderId',
    'clientId',
    'text',
    'imageKey',
    'sharedLog',
    'sentAt',
    'readAt',
]);

export const findMessageByClientId = (database, { threadId, senderId, clientId }) =>
    queryRow(
        database,
        sql`SELECT ${COLUMNS} FROM messages
            WHERE thread_id = ${threadId} AND sender_id = ${senderId} AND client_id = ${clientId}`,
    );

/**
 * Returns null when the thread is read-only or `clientId` is taken. The lock on the thread's row orders
 * concurrent senders, and a failed insert rolls its sequence number back.
 */
export const insertMessage = async (
    database,
    { threadId, senderId, clientId, text, imageKey = null, sharedLog = null, sentAt },
) => {
    try {
        return await queryRow(
            database,
            sql`WITH thread AS (
                    UPDATE threads SET last_sequence_number = last_sequence_number + 1
                    WHERE id = ${threadId} AND coach_connection_id IS NOT NULL
                    RETURNING id, last_sequence_number)
                INSERT INTO messages
                    (thread_id, sequence_number, sender_id, client_id, text, image_key, shared_log, sent_at)
                SELECT id, last_sequence_number, ${senderId}, ${clientId}, ${text}, ${imageKey},
                    ${sharedLog && JSON.stringify(sharedLog)}, ${sentAt}
                FROM thread
                RETURNING ${COLUMNS}`,
        );
    } catch (error) {
        if (error.constraint === 'messages_client_id_key') {
            return null;
        }
        throw error;
    }
};

/** Returns the messages whose sequence numbers are from `first` to `last`, oldest first. */
export const listMessageRange = (database, threadId, { first, last }) =>
    queryRows(
        database,
        sql`SELECT ${COLUMNS} FROM messages
            WHERE thread_id = ${threadId} AND sequence_number BETWEEN ${first}::bigint AND ${last}::bigint
            ORDER BY sequence_number`,
    );

/** Returns the number of messages that were unread. */
export const markMessagesRead = async (database, { threadId, senderId, sequenceNumber, readAt }) => {
    const { messageCount } = await queryRow(
        database,
        sql`WITH marked AS (
                UPDATE messages SET read_at = ${readAt}
                WHERE thread_id = ${threadId} AND sender_id = ${senderId} AND read_at IS NULL
                    AND sequence_number <= ${sequenceNumber}
                RETURNING id)
            SELECT count(*) AS message_count FROM marked`,
    );
    return messageCount;
};

/**
 * Marks the unread messages sent by `cutoff` as overdue. Returns `{ threadId, recipientId }` for each
 * recipient who had no overdue message in that thread before.
 */
export const markMessagesOverdue = (database, cutoff) =>
    queryRows(
        database,
        sql`WITH marked AS (
                UPDATE messages SET is_overdue = true
                WHERE read_at IS NULL AND NOT is_overdue AND sent_at <= ${cutoff}
                RETURNING thread_id, sender_id)
            SELECT DISTINCT marked.thread_id,
                CASE WHEN marked.sender_id = threads.client_id THEN threads.coach_id ELSE threads.client_id END
                    AS recipient_id
            FROM marked JOIN threads ON threads.id = marked.thread_id
            WHERE NOT EXISTS (
                SELECT FROM messages
                WHERE thread_id = marked.thread_id AND sender_id = marked.sender_id
                    AND read_at IS NULL AND is_overdue)`,
    );
