import { listUserReferences } from '../../src/models/userSchema.js';

// Every call opens a session, and a deletion leaves its caller a tombstone whoever owns the id.
const IGNORED_TABLE_NAMES = ['sessions', 'deleted_records'];

/** Returns a function that lists `{ tableName, json }` for every row that refers to one of its `users`. */
export const createRowLister = async pool => {
    const references = [...(await listUserReferences(pool)), { tableName: 'users', columnName: 'id' }];
    const selects = references
        .filter(({ tableName }) => !IGNORED_TABLE_NAMES.includes(tableName))
        .map(
            ({ tableName, columnName }) =>
                `SELECT '${tableName}', to_json(stored)::text FROM ${tableName} stored WHERE ${columnName} = ANY ($1)`,
        );
    const text = `SELECT 'accounts' AS "tableName", to_json(accounts)::text AS json FROM accounts WHERE id = ANY ($2)
        UNION ${selects.join(' UNION ')} ORDER BY 1, 2`;

    return async users => {
        const values = [users.map(user => user.id), users.map(user => user.authId)];
        return (await pool.query({ name: 'list_user_rows', text, values })).rows;
    };
};
