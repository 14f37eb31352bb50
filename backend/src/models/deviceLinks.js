import sql from 'sql-template-tag';
import { toColumnList } from './columns.js';
import { queryRow, queryRows } from './database.js';

const COLUMNS = toColumnList(['userId', 'provider', 'dataGroup', 'status', 'lastSyncAt']);

export const listUserDeviceLinks = (database, userId) =>
    queryRows(
        database,
        sql`SELECT ${COLUMNS} FROM device_links WHERE user_id = ${userId} ORDER BY provider, data_group`,
    );

/** An absent `status` keeps the stored one, so a sync that arrives late does not undo a disconnect. */
export const upsertDeviceLink = (
    database,
    userId,
    { provider, dataGroup, status = null, lastSyncAt = null },
) =>
    queryRow(
        database,
        sql`INSERT INTO device_links AS stored (${COLUMNS})
            VALUES (${userId}, ${provider}, ${dataGroup}, coalesce(${status}, 'linked'), ${lastSyncAt})
            ON CONFLICT (user_id, provider, data_group) DO UPDATE
            SET status = coalesce(${status}, stored.status),
                last_sync_at = greatest(stored.last_sync_at, excluded.last_sync_at)
            RETURNING ${COLUMNS}`,
    );
