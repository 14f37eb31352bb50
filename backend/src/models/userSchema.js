import sql from 'sql-template-tag';
import { queryRows } from './database.js';

/** Returns `{ tableName, columnName }` for every foreign key to `users`. */
export const listUserReferences = database =>
    queryRows(
        database,
        sql`SELECT conrelid::regclass::text AS table_name, attname::text AS column_name
            FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
            WHERE contype = 'f' AND confrelid = 'users'::regclass
            ORDER BY 1, 2`,
    );
