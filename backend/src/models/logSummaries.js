import sql from 'sql-template-tag';
import { defineUserTable } from './userTable.js';

/** Logs without their sets, as the client's current coach sees them in a list. */
export const logSummaryTable = defineUserTable({
    name: 'logs',
    fields: ['title', 'source', 'provider', 'startedAt', 'date', 'durationSec', 'effort'],
    derivedColumns: sql`
        jsonb_array_length(sets) AS set_count,
        (SELECT coalesce(json_agg(json_build_object('title', title, 'metric', metric, 'value', value)), '[]')
            FROM badges WHERE log_id = logs.id) AS bests,
        (SELECT count(*) FROM log_comments
            WHERE log_id = logs.id
                AND connection_id = (SELECT id FROM coach_connections WHERE client_id = logs.user_id)
        ) AS comment_count`,
    sortField: 'startedAt',
});
