import sql from 'sql-template-tag';
import { queryRows } from './database.js';

export const deleteRateLimitsByPrefix = (database, keyPrefix) =>
    queryRows(database, sql`DELETE FROM rate_limits WHERE starts_with(key, ${keyPrefix})`);

export const deleteUserRateLimits = (database, userId) =>
    queryRows(database, sql`DELETE FROM rate_limits WHERE strpos(key, ${userId}) > 0`);

export const deleteExpiredRateLimits = (database, now) =>
    queryRows(database, sql`DELETE FROM rate_limits WHERE expire < ${now}`);
