import sql from 'sql-template-tag';
import { toColumnList } from './columns.js';
import { queryRows } from './database.js';
import { EXERCISE_FIELDS, isExerciseShared } from './library.js';

const COLUMNS = toColumnList(['id', ...EXERCISE_FIELDS, 'isArchived']);

/** Copies the coach's exercises that the client's workouts use, so that later edits do not reach the client. */
export const insertRetainedExercises = (database, { clientId, coachId }) =>
    queryRows(
        database,
        sql`INSERT INTO retained_exercises (client_id, ${COLUMNS})
            SELECT ${clientId}, ${COLUMNS} FROM exercises
            WHERE owner_coach_id = ${coachId} AND (${isExerciseShared({ id: clientId, coachId: null })})
            ON CONFLICT DO NOTHING`,
    );

export const deleteRetainedExercises = (database, { clientId, coachId }) =>
    queryRows(
        database,
        sql`DELETE FROM retained_exercises USING exercises
            WHERE client_id = ${clientId} AND exercises.id = retained_exercises.id
                AND exercises.owner_coach_id = ${coachId}`,
    );
