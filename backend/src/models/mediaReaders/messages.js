import sql from 'sql-template-tag';

export const isReadableBy = (user, key) => sql`EXISTS (
    SELECT FROM messages
    JOIN threads ON threads.id = messages.thread_id
    JOIN users sender ON sender.id = messages.sender_id AND sender.deleted_at IS NULL
    WHERE messages.image_key = ${key} AND ${user.id} IN (threads.client_id, threads.coach_id))`;
