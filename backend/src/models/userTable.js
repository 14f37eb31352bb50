import sql, { empty, join, raw } from 'sql-template-tag';
import { toAssignments, toColumnList, toColumnValues, toSnakeCase } from './columns.js';
import { queryRow, queryRows } from './database.js';
import { decodeCursor, toPage } from './paging.js';

/**
 * Defines the statements that every table of a user's records shares. Its rows have `id` and `user_id`.
 * @param {object} definition
 * @param {string} definition.name
 * @param {string[]} definition.fields The other columns, in camelCase.
 * @param {string[]} [definition.jsonFields] Those of `fields` that are jsonb.
 * @param {object} [definition.derivedColumns] An `sql` fragment of further expressions to select.
 * @param {string} definition.sortField Lists are ordered by it, newest first.
 * @param {string} [definition.dateField] The date column that `from` and `to` filter.
 */
export const defineUserTable = ({ name, fields, jsonFields = [], derivedColumns, sortField, dateField }) => {
    const table = raw(name);
    const allFields = ['id', 'userId', ...fields];
    const columns = derivedColumns
        ? join([toColumnList(allFields), derivedColumns])
        : toColumnList(allFields);
    const sortColumn = raw(toSnakeCase(sortField));
    const dateColumn = dateField && raw(toSnakeCase(dateField));

    const selectRows = (userId, { from, to, condition }) => sql`
        SELECT ${columns} FROM ${table}
        WHERE user_id = ${userId}
            ${dateColumn && from ? sql`AND ${dateColumn} >= ${from}` : empty}
            ${dateColumn && to ? sql`AND ${dateColumn} <= ${to}` : empty}
            ${condition ? sql`AND (${condition})` : empty}`;

    return {
        name,
        columns,

        /** Returns null when the id is taken, or belongs to a record that the user deleted. */
        insert: (database, record) => {
            const values = toColumnValues(record, allFields, jsonFields);
            return queryRow(
                database,
                sql`INSERT INTO ${table} (${toColumnList(Object.keys(values))})
                    SELECT ${join(Object.values(values))}
                    WHERE NOT EXISTS (
                        SELECT FROM deleted_records WHERE user_id = ${record.userId} AND id = ${record.id})
                    ON CONFLICT (id) DO NOTHING
                    RETURNING ${columns}`,
            );
        },

        find: (database, id) => queryRow(database, sql`SELECT ${columns} FROM ${table} WHERE id = ${id}`),

        /** Sets the fields that `changes` defines. Returns null when the user has no such record. */
        update: (database, { id, userId }, changes) =>
            queryRow(
                database,
                sql`UPDATE ${table} SET ${toAssignments(toColumnValues({ ...changes, id, userId }, allFields, jsonFields))}
                    WHERE id = ${id} AND user_id = ${userId}
                    RETURNING ${columns}`,
            ),

        /** Deletes the record and leaves a tombstone. Returns null when the user has no such record. */
        remove: (database, { id, userId }) =>
            queryRow(
                database,
                sql`WITH tombstone AS (
                        INSERT INTO deleted_records (user_id, id) VALUES (${userId}, ${id}) ON CONFLICT DO NOTHING)
                    DELETE FROM ${table} WHERE id = ${id} AND user_id = ${userId}
                    RETURNING ${columns}`,
            ),

        /** `filter` is `{ from, to, condition }`, where `condition` is an `sql` fragment. */
        listAll: (database, userId, filter = {}) =>
            queryRows(database, sql`${selectRows(userId, filter)} ORDER BY ${sortColumn} DESC, id DESC`),

        listPage: async (database, userId, { limit, cursor, ...filter }) => {
            const position = decodeCursor(cursor);
            const rows = await queryRows(
                database,
                sql`${selectRows(userId, filter)}
                    ${position ? sql`AND (${sortColumn}, id) < (${position.sortValue}, ${position.id})` : empty}
                    ORDER BY ${sortColumn} DESC, id DESC
                    LIMIT ${limit + 1}`,
            );
            return toPage(rows, limit, sortField);
        },
    };
};
