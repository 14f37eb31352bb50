import sql from 'sql-template-tag';
import { exerciseTable, workoutTable } from '../library.js';

export const isReadableBy = (user, key) => sql`
    EXISTS (SELECT FROM ${exerciseTable.getVisibleRows(user)} WHERE video_key = ${key})
    OR EXISTS (SELECT FROM ${workoutTable.getVisibleRows(user)} WHERE video_key = ${key})`;
