import sql, { raw } from 'sql-template-tag';
import { toColumnList, toSnakeCaseKeys } from './columns.js';
import { queryRows } from './database.js';

/** Stores each `{ id, fingerprint }`. Returns the ids that are new or changed, except deleted records. */
export const saveFingerprints = async (database, userId, fingerprints) => {
    const rows = await queryRows(
        database,
        sql`INSERT INTO import_fingerprints AS stored (user_id, id, fingerprint)
            SELECT ${userId}, id, fingerprint
            FROM jsonb_to_recordset(${JSON.stringify(fingerprints)}) AS imported (id uuid, fingerprint text)
            WHERE NOT EXISTS (SELECT FROM deleted_records WHERE user_id = ${userId} AND id = imported.id)
            ON CONFLICT (user_id, id) DO UPDATE SET fingerprint = excluded.fingerprint
            WHERE stored.fingerprint <> excluded.fingerprint
            RETURNING id`,
    );
    return new Set(rows.map(row => row.id));
};

/**
 * Sets `updatedFields` on the device records of `table` that match on `keyFields`, and inserts the others.
 * Every one of `records` has the same fields, whose names are constants.
 */
export const upsertImportedRecords = async (database, { table, keyFields, updatedFields }, records) => {
    const tableName = raw(table.name);
    const rows = sql`jsonb_populate_recordset(NULL::${tableName}, ${JSON.stringify(records.map(toSnakeCaseKeys))})`;
    const matchedFields = ['userId', 'source', ...keyFields];
    const columns = toColumnList(Object.keys(records[0]));
    await queryRows(
        database,
        sql`UPDATE ${tableName} AS stored
            SET (${toColumnList(updatedFields)}) = ROW (${toColumnList(updatedFields, 'imported')})
            FROM ${rows} AS imported
            WHERE (${toColumnList(matchedFields, 'stored')}) = (${toColumnList(matchedFields, 'imported')})`,
    );
    await queryRows(
        database,
        sql`INSERT INTO ${tableName} (${columns}) SELECT ${columns} FROM ${rows} ON CONFLICT DO NOTHING`,
    );
};

export const listImportedMeals = (database, { userId, provider, dates }) =>
    queryRows(
        database,
        sql`SELECT id, date, meal_type, name FROM meals JOIN import_fingerprints USING (user_id, id)
            WHERE user_id = ${userId} AND provider = ${provider} AND date = ANY (${dates})`,
    );

/** Leaves no tombstone, so a meal returns if the health store reports it again. */
export const deleteImportedMeals = (database, userId, ids) =>
    queryRows(
        database,
        sql`WITH fingerprints AS (
                DELETE FROM import_fingerprints WHERE user_id = ${userId} AND id = ANY (${ids}))
            DELETE FROM meals WHERE user_id = ${userId} AND id = ANY (${ids})`,
    );
