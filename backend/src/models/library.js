import sql from 'sql-template-tag';
import { queryRow } from './database.js';
import { defineLibraryTable } from './libraryTable.js';

// Each condition extends the previous one: who sees a plan sees its workouts, and their exercises.

const isPlanShared = user => sql`
    (plans.is_published AND plans.owner_coach_id = ${user.coachId})
    OR plans.id = ANY (ARRAY(SELECT plan_id FROM enrollments WHERE user_id = ${user.id}))`;

const isWorkoutShared = user => sql`
    workouts.id = ANY (ARRAY(
        SELECT (plan_day ->> 'workoutId')::uuid FROM plans, jsonb_array_elements(plans.days) plan_day
        WHERE ${isPlanShared(user)}
        UNION
        SELECT ref_id FROM scheduled_items WHERE user_id = ${user.id} AND kind = 'workout'))`;

export const isExerciseShared = user => sql`
    exercises.owner_coach_id = ${user.coachId}
    OR exercises.id = ANY (ARRAY(
        SELECT (block ->> 'exerciseId')::uuid FROM workouts, jsonb_array_elements(workouts.blocks) block
        WHERE ${isWorkoutShared(user)}))`;

const isBuiltInOrOwned = user => sql`(owner_coach_id IS NULL AND is_built_in) OR owner_coach_id = ${user.id}`;

export const EXERCISE_FIELDS = [
    'name',
    'category',
    'videoKey',
    'demonstrationKey',
    'instructions',
    'formCue',
    'equipment',
    'muscles',
    'isTimed',
    'easierExerciseId',
    'harderExerciseId',
];

export const exerciseTable = defineLibraryTable({
    name: 'exercises',
    fields: EXERCISE_FIELDS,
    isVisibleTo: user => sql`${isBuiltInOrOwned(user)} OR ${isExerciseShared(user)}`,
    retainedTableName: 'retained_exercises',
});

export const workoutTable = defineLibraryTable({
    name: 'workouts',
    fields: ['title', 'blocks', 'estMinutes', 'videoKey'],
    jsonFields: ['blocks'],
    isVisibleTo: user => sql`${isBuiltInOrOwned(user)} OR ${isWorkoutShared(user)}`,
});

export const planTable = defineLibraryTable({
    name: 'plans',
    fields: [
        'title',
        'description',
        'goal',
        'level',
        'weeks',
        'days',
        'isPublished',
        'customizedForUserId',
        'sourcePlanId',
    ],
    jsonFields: ['days'],
    isVisibleTo: user => sql`${isBuiltInOrOwned(user)} OR ${isPlanShared(user)}`,
});

/** Returns a value that changes whenever the content that `user` can see does. */
export const getLibraryVersion = async (database, user) => {
    const row = await queryRow(
        database,
        sql`WITH enrolled_plans AS (
                SELECT id, owner_coach_id FROM plans
                WHERE id = ANY (ARRAY(SELECT plan_id FROM enrollments WHERE user_id = ${user.id}))
            ), owners AS (
                SELECT owner_coach_id AS id FROM enrolled_plans UNION SELECT unnest(${[user.id, user.coachId]}::uuid[])
            )
            SELECT md5(concat_ws(':',
                (SELECT string_agg(id::text, ':' ORDER BY id) FROM enrolled_plans),
                (SELECT string_agg(concat_ws(':', owners.id,
                    (SELECT max(updated_at) FROM exercises WHERE owner_coach_id = owners.id),
                    (SELECT max(updated_at) FROM workouts WHERE owner_coach_id = owners.id),
                    (SELECT max(updated_at) FROM plans WHERE owner_coach_id = owners.id)
                ), ':' ORDER BY owners.id) FROM owners),
                (SELECT max(updated_at) FROM exercises WHERE owner_coach_id IS NULL),
                (SELECT max(updated_at) FROM workouts WHERE owner_coach_id IS NULL AND is_built_in),
                (SELECT max(updated_at) FROM plans WHERE owner_coach_id IS NULL AND is_built_in)
            )) AS version`,
    );
    return row.version;
};
