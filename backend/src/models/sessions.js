import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { USER_COLUMNS, USER_TABLES } from './users.js';

export const insertSession = (database, userId, tokens) =>
    queryRow(
        database,
        sql`INSERT INTO sessions
                (user_id, access_token_hash, access_expires_at, refresh_token_hash, refresh_expires_at)
            VALUES (${userId}, ${tokens.accessTokenHash}, ${tokens.accessExpiresAt},
                ${tokens.refreshTokenHash}, ${tokens.refreshExpiresAt})`,
    );

/** Returns the session's user with `sessionId` and `accessExpiresAt` added, or null. */
export const findUserByAccessToken = (database, accessTokenHash, now) =>
    queryRow(
        database,
        sql`SELECT ${USER_COLUMNS}, sessions.id AS session_id, sessions.access_expires_at
            FROM ${USER_TABLES} JOIN sessions ON sessions.user_id = users.id
            WHERE sessions.access_token_hash = ${accessTokenHash} AND sessions.access_expires_at > ${now}`,
    );

/** The presented token stays valid until its successor is used, so a lost response signs nobody out. */
export const rotateSession = (database, presentedTokenHash, tokens, now) =>
    queryRow(
        database,
        sql`UPDATE sessions SET
                access_token_hash = ${tokens.accessTokenHash},
                access_expires_at = ${tokens.accessExpiresAt},
                refresh_token_hash = ${tokens.refreshTokenHash},
                refresh_expires_at = ${tokens.refreshExpiresAt},
                previous_refresh_token_hash = ${presentedTokenHash}
            WHERE (refresh_token_hash = ${presentedTokenHash} OR previous_refresh_token_hash = ${presentedTokenHash})
                AND refresh_expires_at > ${now}
            RETURNING id`,
    );

export const deleteSessionById = (database, id) =>
    queryRow(database, sql`DELETE FROM sessions WHERE id = ${id}`);

/** Returns the ids of the deleted sessions. */
export const deleteAccountSessions = async (database, accountId, keptSessionId = null) => {
    const rows = await queryRows(
        database,
        sql`DELETE FROM sessions USING users
            WHERE users.id = sessions.user_id AND users.auth_id = ${accountId}
                AND sessions.id IS DISTINCT FROM ${keptSessionId}
            RETURNING sessions.id`,
    );
    return rows.map(row => row.id);
};

export const deleteExpiredSessions = (database, now) =>
    queryRows(database, sql`DELETE FROM sessions WHERE refresh_expires_at < ${now}`);

export const hasSession = async (database, id) =>
    Boolean(await queryRow(database, sql`SELECT id FROM sessions WHERE id = ${id}`));
