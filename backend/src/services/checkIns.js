import { validateCheckIn, validateCheckInReply } from '@matside/domain/coaching';
import { assertFound, assertValid } from '../errors.js';
import { checkInTable, listConnectionCheckIns, saveReply } from '../models/checkIns.js';
import { withUserTransaction } from '../models/database.js';
import { setNotificationsRead } from '../models/notifications.js';
import { findUser } from '../models/users.js';
import { getSubject } from './access.js';
import { createNotifications } from './notifications.js';
import { consumeRateLimit } from './rateLimits.js';
import { getToday, insertOnce, notifyParticipants } from './records.js';

export const listVisibleCheckIns = async ({ pool }, caller, { userId, from, to, limit, cursor }) => {
    const client = await getSubject(pool, caller, userId);
    const page = { from, to, limit, cursor };
    return client.id === caller.id
        ? checkInTable.listPage(pool, caller.id, page)
        : listConnectionCheckIns(pool, client, page);
};

/** A check-in that syncs after its connection has ended is stored, and no coach sees it. */
export const recordCheckIn = async (context, user, input) => {
    const today = getToday(context, user, input.timezone);
    const fields = { date: today, ...input, userId: user.id, note: input.note?.trim() };
    assertValid(validateCheckIn(fields, { today, units: user.units }), fields);
    await consumeRateLimit(context, 'messagesAndPosts', user.id);

    const checkIn = await withUserTransaction(context.pool, user.id, async database => {
        const { coachId, coachConnectionId } = await findUser(database, user.id);
        const isForCurrentCoach = (input.connectionId ?? coachConnectionId) === coachConnectionId;
        const { record, isNew } = await insertOnce(database, checkInTable, {
            ...fields,
            connectionId: isForCurrentCoach ? coachConnectionId : null,
            createdAt: new Date(context.clock.now()),
        });
        if (isNew && record.connectionId) {
            await createNotifications(database, [
                {
                    userId: coachId,
                    clientId: user.id,
                    kind: 'checkIn',
                    subjectId: record.id,
                    text: record.note,
                },
            ]);
        }
        return record;
    });
    notifyParticipants(context, user, user);
    return checkIn;
};

const getCheckInSentTo = async (database, coach, id) => {
    const checkIn = await checkInTable.find(database, id);
    const client = checkIn && (await findUser(database, checkIn.userId));
    const isVisible = client?.coachId === coach.id && client.coachConnectionId === checkIn.connectionId;
    return assertFound(isVisible && checkIn, 'Check-in', id);
};

/** Empty `text` marks the check-in as reviewed without a reply. Only the first reply notifies the client. */
export const reviewCheckInAsCoach = async ({ pool, clock, realtime }, coach, id, input) => {
    const { userId } = await getCheckInSentTo(pool, coach, id);
    assertValid(validateCheckInReply(input), input);
    const text = input.text.trim();

    const reviewedCheckIn = await withUserTransaction(pool, userId, async database => {
        const checkIn = await getCheckInSentTo(database, coach, id);
        if (text) {
            await saveReply(database, { checkInId: id, coachId: coach.id, text });
        }
        if (text && !checkIn.reply) {
            await createNotifications(database, [{ userId, kind: 'checkInReply', subjectId: id, text }]);
        }
        await setNotificationsRead(database, coach.id, id);
        return checkInTable.update(database, checkIn, {
            reviewedAt: checkIn.reviewedAt ?? new Date(clock.now()),
        });
    });
    realtime.markSnapshotStale([userId]);
    return reviewedCheckIn;
};
