import sql from 'sql-template-tag';
import { queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

const RECENT_COMPLETED_COUNT = 5;

const selectDayIndexes = status => sql`
    ARRAY(SELECT day_index FROM scheduled_items
        WHERE enrollment_id = enrollments.id AND status = ${status} ORDER BY day_index)`;

export const enrollmentTable = defineUserTable({
    name: 'enrollments',
    fields: ['planId', 'assignedBy', 'status', 'startDate', 'pausedOn', 'createdAt'],
    derivedColumns: sql`
        (SELECT title FROM plans WHERE plans.id = plan_id) AS plan_title,
        ${selectDayIndexes('done')} AS done_day_indexes,
        ${selectDayIndexes('missed')} AS missed_day_indexes,
        ${selectDayIndexes('pending')} AS pending_day_indexes`,
    sortField: 'createdAt',
});

/** A copy of the plan that was customized for the user counts as the plan. */
export const listOpenEnrollments = (database, userId, planId) =>
    enrollmentTable.listAll(database, userId, {
        condition: sql`status <> 'completed'
            AND plan_id IN (SELECT id FROM plans WHERE id = ${planId} OR source_plan_id = ${planId})`,
    });

export const listCurrentEnrollments = (database, userId) =>
    enrollmentTable.listAll(database, userId, {
        condition: sql`status <> 'completed' OR id = ANY (ARRAY(
            SELECT id FROM enrollments WHERE user_id = ${userId} AND status = 'completed'
            ORDER BY created_at DESC LIMIT ${RECENT_COMPLETED_COUNT}))`,
    });

/** A started enrollment is completed exactly while it has no pending item. */
export const refreshEnrollmentStatuses = (database, enrollmentIds) =>
    queryRows(
        database,
        sql`UPDATE enrollments SET status = CASE
                WHEN NOT EXISTS (SELECT FROM scheduled_items WHERE enrollment_id = enrollments.id AND status = 'pending')
                    THEN 'completed'
                WHEN paused_on IS NOT NULL THEN 'paused'
                ELSE 'active' END
            WHERE id = ANY (${enrollmentIds}) AND status <> 'assigned'`,
    );

/** Returns every enrollment in a plan that `coachId` owns. `isFormerClient` is false for the coach's own. */
export const listEnrollmentsInOwnedPlans = (database, coachId) =>
    queryRows(
        database,
        sql`SELECT enrollments.id, user_id, plan_id, status, start_date, paused_on,
                user_id <> ${coachId} AND NOT EXISTS (
                    SELECT FROM coach_connections WHERE client_id = user_id AND coach_id = ${coachId}
                ) AS is_former_client
            FROM plans JOIN enrollments ON plan_id = plans.id
            WHERE owner_coach_id = ${coachId}`,
    );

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
