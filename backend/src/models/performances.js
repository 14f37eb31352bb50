import sql, { empty } from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { decodeCursor, toPage } from './paging.js';

const COLUMNS = sql`log_id, exercise_id, exercise_name, started_at, date, sets`;

export const replacePerformances = async (database, log, performances) => {
    await queryRows(database, sql`DELETE FROM performances WHERE log_id = ${log.id}`);
    await queryRows(
        database,
        sql`INSERT INTO performances (user_id, ${COLUMNS})
            SELECT ${log.userId}, ${log.id}, "exerciseId", "exerciseName", ${log.startedAt}, ${log.date}, sets
            FROM jsonb_to_recordset(${JSON.stringify(performances)})
                AS performance ("exerciseId" uuid, "exerciseName" text, sets jsonb)`,
    );
};

/** Oldest first. */
export const listAllPerformances = (database, userId, exerciseIds) =>
    queryRows(
        database,
        sql`SELECT ${COLUMNS} FROM performances
            WHERE user_id = ${userId} AND exercise_id = ANY (${exerciseIds})
            ORDER BY started_at, log_id`,
    );

export const hasLaterPerformance = async (database, log, exerciseIds) =>
    Boolean(
        await queryRow(
            database,
            sql`SELECT log_id FROM performances
                WHERE user_id = ${log.userId} AND exercise_id = ANY (${exerciseIds})
                    AND (started_at, log_id) > (${log.startedAt}, ${log.id})
                LIMIT 1`,
        ),
    );

// Every performed exercise has a best, so personal_bests lists them without a scan of the history.
export const listLastPerformances = (database, userId) =>
    queryRows(
        database,
        sql`SELECT last.* FROM (SELECT DISTINCT exercise_id AS id FROM personal_bests WHERE user_id = ${userId}) performed,
            LATERAL (
                SELECT ${COLUMNS} FROM performances WHERE user_id = ${userId} AND exercise_id = performed.id
                ORDER BY started_at DESC, log_id DESC LIMIT 1
            ) last`,
    );

/** Newest first. */
export const listPerformancePage = async (database, userId, { exerciseId, limit, cursor }) => {
    const position = decodeCursor(cursor);
    const rows = await queryRows(
        database,
        sql`SELECT log_id AS id, ${COLUMNS} FROM performances
            WHERE user_id = ${userId} AND exercise_id = ${exerciseId}
                ${position ? sql`AND (started_at, log_id) < (${position.sortValue}, ${position.id})` : empty}
            ORDER BY started_at DESC, log_id DESC
            LIMIT ${limit + 1}`,
    );
    return toPage(rows, limit, 'startedAt');
};
