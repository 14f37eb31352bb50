import { validateMessage } from '@matside/domain/chat';
import { assertFound, assertValid, createConflictError } from '../errors.js';
import { logTable } from '../models/logs.js';
import {
    findMessageByClientId,
    insertMessage,
    listMessageRange,
    markMessagesRead,
} from '../models/messages.js';
import { findThreadAccess } from '../models/threads.js';
import { getOwnRecord } from './access.js';
import { assertAttachable } from './media.js';
import { consumeRateLimit } from './rateLimits.js';

const CURSOR_PATTERN = /^(after|before)-(\d{1,10})$/;

export const createReadOnlyError = threadId =>
    createConflictError(
        'thread_read_only',
        `The members of threadId=${threadId} have disconnected`,
        'You’re no longer connected, so this conversation is closed.',
    );

export const getThreadAccess = async (database, user, threadId) =>
    assertFound(await findThreadAccess(database, user.id, threadId), 'Thread', threadId);

const summarizeLog = async (database, user, logId) => {
    const { id, title, durationSec, sets } = await getOwnRecord(database, user, logTable, logId);
    return { id, title, durationSec, setCount: sets.length };
};

/** Returns null when the thread is read-only or a concurrent call has stored the same `clientId`. */
const storeMessage = async (context, user, { logId, ...message }) => {
    const { pool, clock } = context;
    const { text, imageKey } = message;
    assertValid(validateMessage({ text, hasAttachment: Boolean(imageKey || logId) }), message);
    await consumeRateLimit(context, 'messagesAndPosts', user.id);
    if (imageKey) {
        await assertAttachable(pool, user, imageKey, 'image');
    }
    const sharedLog = logId && (await summarizeLog(pool, user, logId));
    return insertMessage(pool, { ...message, sharedLog, sentAt: new Date(clock.now()) });
};

/** A repeated `clientId` returns the stored message, even after the thread has become read-only. */
export const deliverMessage = async (context, user, input) => {
    const { pool, realtime } = context;
    const { partnerId } = await getThreadAccess(pool, user, input.threadId);
    const message = { ...input, senderId: user.id };

    const replayedMessage = await findMessageByClientId(pool, message);
    if (replayedMessage) {
        // The process that stored it may have ended before it told the recipient.
        realtime.markSnapshotStale([partnerId]);
        return replayedMessage;
    }
    const newMessage = await storeMessage(context, user, message);
    if (newMessage) {
        realtime.emitToUsers([user.id, partnerId], 'message:new', newMessage);
        return newMessage;
    }
    const concurrentMessage = await findMessageByClientId(pool, message);
    if (!concurrentMessage) {
        throw createReadOnlyError(input.threadId);
    }
    return concurrentMessage;
};

/** Marks the other member's messages up to `sequenceNumber` read, and returns the receipt. */
export const readMessages = async ({ pool, clock, realtime }, user, { threadId, sequenceNumber }) => {
    const { partnerId, lastSequenceNumber } = await getThreadAccess(pool, user, threadId);
    const receipt = {
        threadId,
        readerId: user.id,
        sequenceNumber: Math.min(sequenceNumber ?? lastSequenceNumber, lastSequenceNumber),
        readAt: new Date(clock.now()),
    };
    if ((await markMessagesRead(pool, { ...receipt, senderId: partnerId })) > 0) {
        realtime.emitToUsers([user.id, partnerId], 'message:read', receipt);
    }
    return receipt;
};

const decodeMessageCursor = cursor => {
    const match = CURSOR_PATTERN.exec(cursor);
    assertValid({ cursor: !match && 'We couldn’t load more. Refresh and try again.' }, { cursor });
    return { [match[1]]: Number(match[2]) };
};

/** Sequence numbers have no gaps, so a page is an index range whatever the length of the thread. */
export const getMessagePage = async ({ pool }, user, threadId, { limit, cursor, ...bounds }) => {
    const { lastSequenceNumber } = await getThreadAccess(pool, user, threadId);
    const { after, before = Infinity } = cursor ? decodeMessageCursor(cursor) : bounds;
    const end = Math.min(before - 1, lastSequenceNumber);

    if (after === undefined) {
        const first = Math.max(1, end - limit + 1);
        const items = await listMessageRange(pool, threadId, { first, last: end });
        return { items, nextCursor: first > 1 ? `before-${first}` : null };
    }
    const last = Math.min(after + limit, end);
    const items = await listMessageRange(pool, threadId, { first: after + 1, last });
    return { items, nextCursor: last < end ? `after-${last}` : null };
};
