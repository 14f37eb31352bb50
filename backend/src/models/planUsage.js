import sql from 'sql-template-tag';
import { queryRows } from './database.js';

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

export const listAllClientIds = async (database, coachId) => {
    const rows = await queryRows(
        database,
        sql`SELECT client_id FROM coach_connections WHERE coach_id = ${coachId}`,
    );
    return rows.map(row => row.clientId);
};

/** Leaves no tombstone, because a later edit may put a workout on the same day again. */
export const deleteItems = (database, itemIds) =>
    queryRows(database, sql`DELETE FROM scheduled_items WHERE id = ANY (${itemIds})`);

export const renameFutureItems = (database, enrollmentIds, workout, now) =>
    queryRows(
        database,
        sql`UPDATE scheduled_items SET title = ${workout.title}
            FROM enrollments
            WHERE enrollments.id = enrollment_id AND enrollment_id = ANY (${enrollmentIds})
                AND ref_id = ${workout.id} AND title <> ${workout.title} AND scheduled_items.status = 'pending'
                AND (due_at > ${now} OR paused_on IS NOT NULL)`,
    );

export const replaceItemWorkout = (database, enrollmentId, workoutId, newWorkoutId) =>
    queryRows(
        database,
        sql`UPDATE scheduled_items SET ref_id = ${newWorkoutId}
            WHERE enrollment_id = ${enrollmentId} AND ref_id = ${workoutId}`,
    );
