import sql from 'sql-template-tag';
import { queryRows } from './database.js';

/** Assigns the plan to those of `clientIds` who have neither it nor a copy open. Returns the new enrollments. */
export const insertAssignments = (database, { planId, coachId, clientIds }) =>
    queryRows(
        database,
        sql`INSERT INTO enrollments (id, user_id, plan_id, assigned_by)
            SELECT gen_random_uuid(), client_id, ${planId}, coach_id FROM coach_connections
            WHERE coach_id = ${coachId} AND client_id = ANY (${clientIds})
                AND NOT EXISTS (
                    SELECT FROM enrollments JOIN plans ON plans.id = plan_id
                    WHERE user_id = client_id AND ${planId} IN (plan_id, source_plan_id)
                        AND status <> 'completed')
            RETURNING id, user_id`,
    );
