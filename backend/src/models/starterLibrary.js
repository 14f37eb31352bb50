import sql, { raw } from 'sql-template-tag';
import { queryRows } from './database.js';

/** Archives the built-in rows of a library table whose id is not in `keptIds`. */
export const archiveOtherBuiltInRecords = (database, table, keptIds) =>
    queryRows(
        database,
        sql`UPDATE ${raw(table.name)} SET is_archived = true, updated_at = clock_timestamp()
            WHERE is_built_in AND NOT is_archived AND id <> ALL (${keptIds})`,
    );
