import sql from 'sql-template-tag';
import { queryRows } from './database.js';

/** Removes the credential and every connection, which ends all access to and by the user. Returns the connections. */
export const deactivateUser = async (database, user) => {
    await queryRows(
        database,
        sql`UPDATE users SET deleted_at = now(), connect_code = NULL WHERE id = ${user.id}`,
    );
    await queryRows(database, sql`DELETE FROM accounts WHERE id = ${user.authId}`);
    return queryRows(
        database,
        sql`DELETE FROM coach_connections WHERE ${user.id} IN (client_id, coach_id) RETURNING client_id, coach_id`,
    );
};

/** Foreign keys remove the user's records, and leave a coach's content with no owner and no videos. */
export const deleteUser = (database, userId) =>
    queryRows(database, sql`DELETE FROM users WHERE id = ${userId} AND deleted_at IS NOT NULL`);

/** Removes the content of deleted coaches that no client uses. */
export const deleteUnusedOwnerlessContent = async database => {
    const isOwnerless = sql`owner_coach_id IS NULL AND NOT is_built_in`;
    await queryRows(
        database,
        sql`DELETE FROM plans WHERE ${isOwnerless} AND NOT EXISTS (SELECT FROM enrollments WHERE plan_id = plans.id)`,
    );
    await queryRows(
        database,
        sql`DELETE FROM workouts WHERE ${isOwnerless}
                AND NOT EXISTS (SELECT FROM scheduled_items WHERE ref_id = workouts.id)
                AND NOT EXISTS (
                    SELECT FROM plans WHERE days @> jsonb_build_array(jsonb_build_object('workoutId', workouts.id)))`,
    );
    await queryRows(
        database,
        sql`DELETE FROM exercises WHERE ${isOwnerless}
                AND NOT EXISTS (
                    SELECT FROM workouts WHERE blocks @> jsonb_build_array(jsonb_build_object('exerciseId', exercises.id)))`,
    );
};
