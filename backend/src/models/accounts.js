import sql from 'sql-template-tag';
import { queryRow } from './database.js';

/** Returns null when `email` is registered already. */
export const insertAccount = (database, { email, passwordHash }) =>
    queryRow(
        database,
        sql`INSERT INTO accounts (email, password_hash) VALUES (${email}, ${passwordHash})
            ON CONFLICT (email) DO NOTHING
            RETURNING id, email`,
    );

export const findAccountByEmail = (database, email) =>
    queryRow(database, sql`SELECT id, email, password_hash FROM accounts WHERE email = ${email}`);

export const storeResetCode = (database, { email, codeHash, expiresAt }) =>
    queryRow(
        database,
        sql`UPDATE accounts SET reset_code_hash = ${codeHash}, reset_code_expires_at = ${expiresAt}
            WHERE email = ${email}
            RETURNING id`,
    );

/** Clears the reset code and returns the account, or returns null when the code is wrong or expired. */
export const consumeResetCode = (database, { email, codeHash, now }) =>
    queryRow(
        database,
        sql`UPDATE accounts SET reset_code_hash = NULL, reset_code_expires_at = NULL
            WHERE email = ${email} AND reset_code_hash = ${codeHash} AND reset_code_expires_at > ${now}
            RETURNING id`,
    );

export const updatePasswordHash = (database, accountId, passwordHash) =>
    queryRow(database, sql`UPDATE accounts SET password_hash = ${passwordHash} WHERE id = ${accountId}`);
