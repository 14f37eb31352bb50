import { COMPLIANCE_DAY_COUNT } from '@matside/domain/coaching';
import sql, { empty } from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';

const RECENT_BEST_DAY_COUNT = 7;

// With EXISTS in place of LIMIT 1, the planner hashes the whole badges table.
const LOG_KIND = sql`coalesce((SELECT 'personalBest' FROM badges WHERE log_id = logs.id LIMIT 1), 'log')`;

// Each branch reads one index entry. Imported records are not activity.
const LAST_ACTIVITY = sql`
    (SELECT ${LOG_KIND} AS kind, title,
            started_at + make_interval(secs => duration_sec) AS occurred_at
        FROM logs WHERE user_id = users.id AND source = 'manual' ORDER BY started_at DESC LIMIT 1)
    UNION ALL
    (SELECT 'meal', NULL, created_at
        FROM meals WHERE user_id = users.id AND source = 'manual' ORDER BY created_at DESC LIMIT 1)
    UNION ALL
    (SELECT 'habitCheck', NULL, updated_at
        FROM habit_checks WHERE user_id = users.id ORDER BY updated_at DESC LIMIT 1)
    UNION ALL
    (SELECT 'measurement', NULL, created_at
        FROM measurements WHERE user_id = users.id AND source = 'manual' ORDER BY created_at DESC LIMIT 1)
    UNION ALL
    (SELECT 'message', NULL, sent_at FROM messages WHERE sender_id = users.id ORDER BY sent_at DESC LIMIT 1)
    UNION ALL
    (SELECT 'checkIn', NULL, created_at FROM check_ins WHERE user_id = users.id ORDER BY date DESC LIMIT 1)
    ORDER BY occurred_at DESC LIMIT 1`;

const OPEN_PLANS = sql`
    SELECT coalesce(json_agg(json_build_object(
        'planId', plan_id,
        'title', (SELECT title FROM plans WHERE plans.id = plan_id),
        'status', status,
        'endDate', (SELECT max(date) FROM scheduled_items
            WHERE enrollment_id = enrollments.id AND status = 'pending')
    ) ORDER BY created_at DESC), '[]')
    FROM enrollments WHERE user_id = users.id AND status <> 'completed'`;

/** Returns the `id` and `timezone` of every client of `coachId`, or of `clientId` alone. */
export const listClientTimezones = (database, coachId, clientId) =>
    queryRows(
        database,
        sql`SELECT users.id, timezone FROM coach_connections JOIN users ON users.id = client_id
            WHERE coach_id = ${coachId} ${clientId ? sql`AND client_id = ${clientId}` : empty}`,
    );

/**
 * Returns the figures of `clients`, each `{ id, today }`, in one statement whose cost does not grow with
 * their history. The caller supplies `today` because PostgreSQL rejects some zone names that Node accepts.
 */
export const listClientFigures = (database, coachId, clients) =>
    queryRows(
        database,
        sql`SELECT users.id, display_name, timezone, today, coach_connections.created_at AS connected_at,
                items.done_count, items.missed_count,
                activity.kind AS activity_kind, activity.title AS activity_title, activity.occurred_at,
                (${OPEN_PLANS}) AS open_plans,
                (SELECT count(*) FROM check_ins
                    WHERE connection_id = coach_connections.id AND reviewed_at IS NULL) AS unreviewed_check_in_count,
                (SELECT count(*) FROM badges
                    WHERE user_id = users.id AND date > today - ${RECENT_BEST_DAY_COUNT}::integer
                        AND kind = 'personalBest') AS recent_best_count
            FROM coach_connections
            JOIN users ON users.id = client_id AND deleted_at IS NULL
            JOIN jsonb_to_recordset(${JSON.stringify(clients)}) AS client (id uuid, today date) ON client.id = users.id
            CROSS JOIN LATERAL (
                SELECT count(*) FILTER (WHERE status = 'done') AS done_count,
                    count(*) FILTER (WHERE status = 'missed') AS missed_count
                FROM scheduled_items
                WHERE user_id = users.id AND date > today - ${COMPLIANCE_DAY_COUNT}::integer AND date <= today
            ) items
            LEFT JOIN LATERAL (${LAST_ACTIVITY}) activity ON true
            WHERE coach_id = ${coachId}
            ORDER BY lower(display_name), users.id`,
    );

export const findClientNote = (database, connectionId) =>
    queryRow(database, sql`SELECT text FROM client_notes WHERE connection_id = ${connectionId}`);

export const saveClientNote = (database, connectionId, text) =>
    queryRow(
        database,
        sql`INSERT INTO client_notes (connection_id, coach_id, text)
            SELECT id, coach_id, ${text} FROM coach_connections WHERE id = ${connectionId}
            ON CONFLICT (connection_id) DO UPDATE SET text = excluded.text
            RETURNING text`,
    );
