import sql, { empty, join, raw } from 'sql-template-tag';
import { toAssignments, toColumnList, toColumnValues } from './columns.js';
import { queryRow, queryRows } from './database.js';
import { decodeCursor, toPage } from './paging.js';

/**
 * Defines the statements that exercises, workouts and plans share.
 * @param {object} definition
 * @param {string} definition.name
 * @param {string[]} definition.fields The columns that are particular to the table, in camelCase.
 * @param {string[]} [definition.jsonFields] Those of `fields` that are jsonb.
 * @param {(user) => object} definition.isVisibleTo Returns an `sql` condition on a row of the table.
 * @param {string} [definition.retainedTableName] Its rows replace those with the same id for `client_id`.
 */
export const defineLibraryTable = ({ name, fields, jsonFields = [], isVisibleTo, retainedTableName }) => {
    const table = raw(name);
    const allFields = ['id', 'ownerCoachId', ...fields, 'isBuiltIn', 'isArchived'];
    const columns = toColumnList(allFields);

    const selectVisibleRows = user => {
        const currentRows = sql`SELECT ${columns} FROM ${table} WHERE (${isVisibleTo(user)})`;
        if (!retainedTableName) {
            return currentRows;
        }
        const retainedRows = sql`FROM ${raw(retainedTableName)} AS ${table} WHERE client_id = ${user.id}`;
        return sql`${currentRows} AND id NOT IN (SELECT id ${retainedRows})
            UNION ALL
            SELECT ${columns} ${retainedRows} AND (${isVisibleTo(user)})`;
    };

    /** Returns a `FROM` item with the rows as `user` sees them. */
    const getVisibleRows = user => sql`(${selectVisibleRows(user)}) ${table}`;

    return {
        name,
        columns,
        getVisibleRows,

        /** Returns null when the id is taken. */
        insert: (database, record) => {
            const values = toColumnValues(record, allFields, jsonFields);
            return queryRow(
                database,
                sql`INSERT INTO ${table} (${toColumnList(Object.keys(values))})
                    VALUES (${join(Object.values(values))})
                    ON CONFLICT (id) DO NOTHING
                    RETURNING ${columns}`,
            );
        },

        /** Sets the fields that `changes` defines. */
        update: (database, id, changes) =>
            queryRow(
                database,
                sql`UPDATE ${table}
                    SET ${toAssignments(toColumnValues(changes, allFields, jsonFields))}, updated_at = clock_timestamp()
                    WHERE id = ${id}
                    RETURNING ${columns}`,
            ),

        find: (database, id) => queryRow(database, sql`SELECT ${columns} FROM ${table} WHERE id = ${id}`),

        listByIds: (database, ids) =>
            queryRows(database, sql`SELECT ${columns} FROM ${table} WHERE id = ANY (${ids})`),

        listVisibleByIds: (database, user, ids) =>
            queryRows(database, sql`SELECT ${columns} FROM ${getVisibleRows(user)} WHERE id = ANY (${ids})`),

        listVisiblePage: async (database, user, { limit, cursor }) => {
            const position = decodeCursor(cursor);
            const rows = await queryRows(
                database,
                sql`SELECT ${columns} FROM ${getVisibleRows(user)}
                    ${position ? sql`WHERE id > ${position.id}` : empty}
                    ORDER BY id
                    LIMIT ${limit + 1}`,
            );
            return toPage(rows, limit, 'id');
        },
    };
};
