import { validatePhoto } from '@matside/domain/photos';
import { assertValid } from '../errors.js';
import { withUserTransaction } from '../models/database.js';
import { buildSharedCondition, photoTable } from '../models/photos.js';
import { findUser } from '../models/users.js';
import { getOwnRecord, getSubject } from './access.js';
import { assertAttachable } from './media.js';
import { getToday, insertOnce, notifyParticipants } from './records.js';

export const listVisiblePhotos = async ({ pool }, caller, { userId, from, to, limit, cursor }) => {
    const subject = await getSubject(pool, caller, userId);
    const condition = subject.id === caller.id ? null : buildSharedCondition(subject.coachConnectionId);
    return photoTable.listPage(pool, subject.id, { from, to, limit, cursor, condition });
};

/** Returns null for a private photo, and for a write that was made during a connection that has ended. */
const resolveConnectionId = async (database, userId, { sharedWithCoach, coachConnectionId }) => {
    if (!sharedWithCoach) {
        return null;
    }
    // Read under the user's lock, which disconnecting also takes.
    const { coachConnectionId: currentId } = await findUser(database, userId);
    return (coachConnectionId ?? currentId) === currentId ? currentId : null;
};

export const recordPhoto = async (context, user, input) => {
    assertValid(validatePhoto(input, { today: getToday(context, user, input.timezone) }), input);
    const { record } = await withUserTransaction(context.pool, user.id, async database => {
        await assertAttachable(database, user, input.mediaKey, 'image');
        const coachConnectionId = await resolveConnectionId(database, user.id, input);
        return insertOnce(database, photoTable, { ...input, userId: user.id, coachConnectionId });
    });
    notifyParticipants(context, user, user);
    return record;
};

export const revisePhoto = async (context, user, id, changes) => {
    const revisedPhoto = await withUserTransaction(context.pool, user.id, async database => {
        const photo = await getOwnRecord(database, user, photoTable, id);
        const today = getToday(context, user, changes.timezone);
        assertValid(validatePhoto({ ...photo, ...changes }, { today, storedDate: photo.date }), changes);
        const coachConnectionId =
            changes.sharedWithCoach === undefined
                ? photo.coachConnectionId
                : await resolveConnectionId(database, user.id, changes);
        return photoTable.update(database, photo, { ...changes, coachConnectionId });
    });
    notifyParticipants(context, user, user);
    return revisedPhoto;
};

/** The image is then unreferenced, and the media job removes it. */
export const removePhoto = async (context, user, id) => {
    await photoTable.remove(context.pool, { id, userId: user.id });
    notifyParticipants(context, user, user);
};
