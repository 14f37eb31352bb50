import sql from 'sql-template-tag';
import { queryRow } from './database.js';

export const insertInvite = (database, codeHash, expiresAt) =>
    queryRow(
        database,
        sql`INSERT INTO coach_invites (code_hash, expires_at) VALUES (${codeHash}, ${expiresAt})`,
    );

/** Deletes and returns the invite, or returns null when it is unknown, used or expired. */
export const consumeInvite = (database, codeHash, now) =>
    queryRow(
        database,
        sql`DELETE FROM coach_invites WHERE code_hash = ${codeHash} AND expires_at > ${now} RETURNING expires_at`,
    );
