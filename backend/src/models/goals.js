import sql from 'sql-template-tag';
import { queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const goalTable = defineUserTable({
    name: 'goals',
    fields: [
        'type',
        'measurementType',
        'startValue',
        'targetValue',
        'deadline',
        'status',
        'achievedOn',
        'achievedMeasurementId',
        'createdAt',
    ],
    sortField: 'createdAt',
});

/** Returns the goals that are not abandoned, each with the type and value of the measurement that achieved it. */
export const listTrackedGoals = (database, userId) =>
    queryRows(
        database,
        sql`SELECT ${goalTable.columns}, (
                SELECT json_build_object('type', type, 'value', value) FROM measurements
                WHERE measurements.id = goals.achieved_measurement_id) AS achieving_measurement
            FROM goals WHERE user_id = ${userId} AND status <> 'abandoned'`,
    );

/** Returns the logs dated `from` to `to`, without their sets. */
export const listLogIntervals = (database, userId, { from, to }) =>
    queryRows(
        database,
        sql`SELECT source, date, started_at, duration_sec FROM logs
            WHERE user_id = ${userId} AND date BETWEEN ${from} AND ${to}`,
    );
