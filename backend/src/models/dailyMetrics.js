import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const dailyMetricTable = defineUserTable({
    name: 'daily_metrics',
    fields: ['date', 'source', 'steps', 'sleepMinutes'],
    sortField: 'date',
    dateField: 'date',
});

/** Two sources count the same steps, so the result is the highest count and not their sum. */
export const getStepCount = async (database, userId, date) => {
    const { stepCount } = await queryRow(
        database,
        sql`SELECT coalesce(max(steps), 0) AS step_count FROM daily_metrics
            WHERE user_id = ${userId} AND date = ${date}`,
    );
    return stepCount;
};

export const findDailyMetric = (database, userId, { date, source }) =>
    queryRow(
        database,
        sql`SELECT ${dailyMetricTable.columns} FROM daily_metrics
            WHERE user_id = ${userId} AND date = ${date} AND source = ${source}`,
    );

/** `metrics` have distinct dates, and an absent value keeps the stored one. Returns the rows that changed. */
export const upsertDailyMetrics = (database, userId, source, metrics) =>
    queryRows(
        database,
        sql`INSERT INTO daily_metrics AS stored (user_id, source, date, steps, sleep_minutes)
            SELECT ${userId}, ${source}, date, steps, "sleepMinutes"
            FROM jsonb_to_recordset(${JSON.stringify(metrics)})
                AS metric (date date, steps integer, "sleepMinutes" integer)
            ON CONFLICT (user_id, date, source) DO UPDATE
            SET steps = coalesce(excluded.steps, stored.steps),
                sleep_minutes = coalesce(excluded.sleep_minutes, stored.sleep_minutes)
            WHERE (stored.steps, stored.sleep_minutes) IS DISTINCT FROM
                (coalesce(excluded.steps, stored.steps), coalesce(excluded.sleep_minutes, stored.sleep_minutes))
            RETURNING date`,
    );
