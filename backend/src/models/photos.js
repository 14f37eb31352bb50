import sql from 'sql-template-tag';
import { defineUserTable } from './userTable.js';

export const photoTable = defineUserTable({
    name: 'photos',
    fields: ['pose', 'mediaKey', 'date', 'coachConnectionId', 'createdAt'],
    derivedColumns: sql`coach_connection_id IS NOT NULL AS shared_with_coach`,
    sortField: 'date',
    dateField: 'date',
});

export const buildSharedCondition = coachConnectionId => sql`coach_connection_id = ${coachConnectionId}`;

/** Includes a backdated photo that was added since `from`, so that the phone learns its media key. */
export const listRecentPhotos = (database, userId, from) =>
    photoTable.listAll(database, userId, { condition: sql`date >= ${from} OR created_at >= ${from}` });
