import sql from 'sql-template-tag';
import { exerciseTable, workoutTable } from '../library.js';

export const isReadableBy = (user, key) => sql`
    EXISTS (SELECT FROM exercises WHERE video_key = ${key} AND (${exerciseTable.isVisibleTo(user)}))
    OR EXISTS (SELECT FROM workouts WHERE video_key = ${key} AND (${workoutTable.isVisibleTo(user)}))`;
