import sql, { raw } from 'sql-template-tag';
import { queryRows } from './database.js';
import { listUserReferences } from './userSchema.js';

const BATCH_ROW_COUNT = 500;

// A row is the user's data when one of these columns names them. Other references name a second party.
const OWNER_COLUMN_NAMES = ['user_id', 'sender_id', 'owner_coach_id', 'uploader_id'];
const COACH_TEXT_TABLE_NAMES = ['client_notes', 'check_in_replies'];

// Credentials, and rows that are derived from exported ones.
const INTERNAL_TABLE_NAMES = [
    'sessions',
    'deleted_records',
    'performances',
    'notifications',
    'import_fingerprints',
];

/** Finds the exported tables through the schema, so that a new table of user data is included. */
export const listExportedTables = async database =>
    (await listUserReferences(database)).filter(
        ({ tableName, columnName }) =>
            (OWNER_COLUMN_NAMES.includes(columnName) || COACH_TEXT_TABLE_NAMES.includes(tableName)) &&
            !INTERNAL_TABLE_NAMES.includes(tableName),
    );

/** Yields the user's rows of a table in batches. Call it in a transaction, which the cursor needs. */
export async function* readOwnedRows(database, { tableName, columnName }, userId) {
    await queryRows(
        database,
        sql`DECLARE owned_rows NO SCROLL CURSOR FOR
            SELECT row_to_json(owned) AS fields FROM ${raw(tableName)} owned
            WHERE ${raw(columnName)} = ${userId}`,
    );
    const fetchBatch = async () => (await database.query(`FETCH ${BATCH_ROW_COUNT} FROM owned_rows`)).rows;
    for (let rows = await fetchBatch(); rows.length > 0; rows = await fetchBatch()) {
        yield rows.map(row => row.fields);
    }
    await database.query('CLOSE owned_rows');
}
