import { toLocalDate } from '@matside/domain/timezones';
import { ApiError, createIdTakenError } from '../errors.js';
import { getSubject } from './access.js';

/** Returns the current date in the zone that a write carries, by default the user's. */
export const getToday = ({ clock }, user, timezone) => toLocalDate(clock.now(), timezone ?? user.timezone);

/** Inserts `record` into a user table. A replay returns the stored record and changes nothing. */
export const insertOnce = async (database, table, record) => {
    const insertedRecord = await table.insert(database, record);
    if (insertedRecord) {
        return { record: insertedRecord, isNew: true };
    }
    const storedRecord = await table.find(database, record.id);
    if (!storedRecord) {
        throw new ApiError({
            status: 410,
            code: 'record_deleted',
            detail: `${table.name} record ${record.id} was deleted`,
            message: 'This was deleted.',
        });
    }
    if (storedRecord.userId !== record.userId) {
        throw createIdTakenError(record.id);
    }
    return { record: storedRecord, isNew: false };
};

/** After `caller` has changed the records of `user`, refreshes the app of the other one: client or coach. */
export const notifyParticipants = ({ realtime }, caller, user) =>
    realtime.markSnapshotStale([user.id, user.coachId].filter(id => id && id !== caller.id));

/** Answers `GET /<collection>?userId&from&to&limit&cursor` from a user table. */
export const listRecords = async ({ pool }, caller, table, { userId, from, to, limit, cursor }) => {
    const subject = await getSubject(pool, caller, userId);
    return table.listPage(pool, subject.id, { from, to, limit, cursor });
};
