import { MEASUREMENT_TYPES } from '@matside/domain/measurements';
import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const measurementTable = defineUserTable({
    name: 'measurements',
    fields: ['type', 'value', 'date', 'source', 'provider', 'createdAt'],
    sortField: 'date',
    dateField: 'date',
});

export const buildTypeCondition = type => sql`type = ${type}`;

/** A device has one value per type and date. Returns null when `id` is that of a record the user deleted. */
export const upsertDeviceMeasurement = (database, { id, userId, type, value, date, provider = null }) =>
    queryRow(
        database,
        sql`INSERT INTO measurements (id, user_id, type, value, date, source, provider)
            SELECT ${id}, ${userId}, ${type}, ${value}, ${date}, 'device', ${provider}
            WHERE NOT EXISTS (SELECT FROM deleted_records WHERE user_id = ${userId} AND id = ${id})
            ON CONFLICT (user_id, type, date) WHERE source = 'device'
                DO UPDATE SET (value, provider) = (excluded.value, excluded.provider)
            RETURNING ${measurementTable.columns}`,
    );

// The order is that of `listDailyMeasurements` in the domain: on one date, manual first, then the newest.
const selectLatest = userId => sql`
    SELECT latest.* FROM unnest(${MEASUREMENT_TYPES}::text[]) AS types (name), LATERAL (
        SELECT ${measurementTable.columns} FROM measurements
        WHERE user_id = ${userId} AND type = types.name
        ORDER BY date DESC, source = 'manual' DESC, created_at DESC
        LIMIT 1) latest`;

/** Returns the current measurement of each type that the user has recorded. */
export const listLatestMeasurements = (database, userId) => queryRows(database, selectLatest(userId));

/** Returns the measurements dated `from` or later, and the current one of each type however old it is. */
export const listSnapshotMeasurements = (database, userId, from) =>
    queryRows(
        database,
        sql`${selectLatest(userId)}
            UNION
            SELECT ${measurementTable.columns} FROM measurements WHERE user_id = ${userId} AND date >= ${from}`,
    );
