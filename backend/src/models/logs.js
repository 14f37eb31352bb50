import sql from 'sql-template-tag';
import { queryRow } from './database.js';
import { defineUserTable } from './userTable.js';

export const logTable = defineUserTable({
    name: 'logs',
    fields: [
        'workoutId',
        'scheduledItemId',
        'title',
        'source',
        'provider',
        'startedAt',
        'date',
        'durationSec',
        'sets',
        'effort',
        'note',
        'shortenedToMinutes',
    ],
    jsonFields: ['sets'],
    sortField: 'startedAt',
    dateField: 'date',
});

export const hasLogForItem = async (database, item) =>
    Boolean(
        await queryRow(
            database,
            sql`SELECT id FROM logs WHERE scheduled_item_id = ${item.id} AND user_id = ${item.userId}`,
        ),
    );
