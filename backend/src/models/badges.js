import sql from 'sql-template-tag';
import { queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

export const badgeTable = defineUserTable({
    name: 'badges',
    fields: ['kind', 'refId', 'title', 'earnedAt', 'date', 'logId', 'metric', 'value', 'previousValue'],
    sortField: 'earnedAt',
    dateField: 'date',
});

/** A badge that is stored already keeps its id. */
export const saveBestBadges = (database, userId, badges) =>
    queryRows(
        database,
        sql`INSERT INTO badges (user_id, kind, ref_id, title, earned_at, date, log_id, metric, value, previous_value)
            SELECT ${userId}, badge.* FROM jsonb_to_recordset(${JSON.stringify(badges)}) AS badge (
                kind text, "refId" uuid, title text, "earnedAt" timestamptz, date date, "logId" uuid,
                metric text, value double precision, "previousValue" double precision)
            ON CONFLICT (log_id, ref_id) DO UPDATE SET (title, earned_at, date, metric, value, previous_value) = (
                excluded.title, excluded.earned_at, excluded.date, excluded.metric, excluded.value, excluded.previous_value)
            RETURNING ${badgeTable.columns}`,
    );

export const deleteOtherBestBadges = (database, userId, exerciseIds, keptIds) =>
    queryRows(
        database,
        sql`DELETE FROM badges
            WHERE user_id = ${userId} AND kind = 'personalBest' AND ref_id = ANY (${exerciseIds}) AND id <> ALL (${keptIds})`,
    );
