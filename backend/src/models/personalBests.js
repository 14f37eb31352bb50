import sql, { empty } from 'sql-template-tag';
import { queryRows } from './database.js';

/** A user has at most three bests per exercise, so the list needs no paging. */
export const listBests = (database, userId, exerciseIds) =>
    queryRows(
        database,
        sql`SELECT user_id, exercise_id, exercise_name, metric, value, weight_kg, achieved_at, log_id, previous
            FROM personal_bests
            WHERE user_id = ${userId} ${exerciseIds ? sql`AND exercise_id = ANY (${exerciseIds})` : empty}
            ORDER BY achieved_at DESC`,
    );

export const replaceBests = async (database, userId, exerciseIds, bests) => {
    await queryRows(
        database,
        sql`DELETE FROM personal_bests WHERE user_id = ${userId} AND exercise_id = ANY (${exerciseIds})`,
    );
    await queryRows(
        database,
        sql`INSERT INTO personal_bests
                (user_id, exercise_id, exercise_name, metric, value, weight_kg, achieved_at, log_id, previous)
            SELECT ${userId}, best.* FROM jsonb_to_recordset(${JSON.stringify(bests)}) AS best (
                "exerciseId" uuid, "exerciseName" text, metric text, value double precision,
                "weightKg" double precision, "achievedAt" timestamptz, "logId" uuid, previous jsonb)`,
    );
};
