// The statements that posts and their comments share.
import { HIDING_REPORT_COUNT } from '@matside/domain/communities';
import sql, { empty, raw } from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { decodeCursor, toPage } from './paging.js';

const MAX_REPORTED_ROW_COUNT = 100;

/**
 * An expression over `communities` and the table `tableName`. Nobody sees what a deleted user wrote.
 * A member sees nothing that is hidden, or whose author has blocked or is blocked by that member.
 */
export const isShownTo = (user, tableName) => {
    const table = raw(tableName);
    return sql`(
        (SELECT deleted_at IS NULL FROM users WHERE id = ${table}.user_id)
        AND (communities.user_id = ${user.id} OR (
            NOT ${table}.hidden
            AND ${table}.user_id NOT IN (
                SELECT blocked_user_id FROM member_blocks WHERE user_id = ${user.id}
                UNION ALL SELECT user_id FROM member_blocks WHERE blocked_user_id = ${user.id}))))`;
};

/**
 * @param {object} definition
 * @param {object} definition.table From defineUserTable; `userId` is the author.
 * @param {string} definition.reportTableName
 * @param {string} definition.parentColumnName Pages are lists of the rows with one value in this column.
 * @param {(user) => object} definition.selectColumns An `sql` fragment of the further columns.
 * @param {(user) => object} definition.selectVisibleRows `FROM … WHERE …`, joined to `communities`.
 */
export const defineCommunityContent = ({
    table,
    reportTableName,
    parentColumnName,
    selectColumns,
    selectVisibleRows,
}) => {
    const content = raw(table.name);
    const reports = raw(reportTableName);
    const reportCount = sql`(SELECT count(*) FROM ${reports} WHERE target_id = ${content}.id)`;

    const selectContent = user => sql`
        SELECT ${content}.id, communities.id AS community_id, ${content}.user_id AS author_id,
            (SELECT display_name FROM users WHERE id = ${content}.user_id) AS author_name,
            ${content}.user_id = communities.user_id AS is_by_coach,
            ${content}.text, ${content}.created_at, ${content}.hidden, ${reportCount} AS report_count,
            EXISTS (SELECT FROM ${reports} WHERE target_id = ${content}.id AND user_id = ${user.id}) AS is_reported,
            ${selectColumns(user)}
        ${selectVisibleRows(user)}`;

    return {
        table,

        findVisible: (database, user, id) =>
            queryRow(database, sql`${selectContent(user)} AND ${content}.id = ${id}`),

        listVisiblePage: async (database, user, parentId, { limit, cursor }) => {
            const position = decodeCursor(cursor);
            const sortKey = sql`(${content}.created_at, ${content}.id)`;
            const rows = await queryRows(
                database,
                sql`${selectContent(user)} AND ${content}.${raw(parentColumnName)} = ${parentId}
                    ${position ? sql`AND ${sortKey} < (${position.sortValue}, ${position.id})` : empty}
                    ORDER BY ${content}.created_at DESC, ${content}.id DESC
                    LIMIT ${limit + 1}`,
            );
            return toPage(rows, limit, 'createdAt');
        },

        listReported: (database, coach) =>
            queryRows(
                database,
                sql`${selectContent(coach)} AND communities.user_id = ${coach.id}
                    AND ${content}.id = ANY (ARRAY(
                        SELECT target_id FROM ${reports} UNION SELECT id FROM ${content} WHERE hidden))
                    ORDER BY ${content}.hidden DESC, ${content}.created_at DESC
                    LIMIT ${MAX_REPORTED_ROW_COUNT}`,
            ),

        /** Call it in a transaction: the row lock makes concurrent reports count each other. */
        addReport: async (database, id, userId) => {
            await queryRow(database, sql`SELECT id FROM ${content} WHERE id = ${id} FOR NO KEY UPDATE`);
            await queryRow(
                database,
                sql`INSERT INTO ${reports} (target_id, user_id)
                    SELECT id, ${userId} FROM ${content} WHERE id = ${id} AND user_id <> ${userId}
                    ON CONFLICT DO NOTHING`,
            );
            await queryRow(
                database,
                sql`UPDATE ${content} SET hidden = true
                    WHERE id = ${id} AND ${reportCount} >= ${HIDING_REPORT_COUNT}`,
            );
        },

        /** Call it in a transaction. */
        dismissReports: async (database, id) => {
            await queryRow(database, sql`UPDATE ${content} SET hidden = false WHERE id = ${id}`);
            await queryRow(database, sql`DELETE FROM ${reports} WHERE target_id = ${id}`);
        },
    };
};
