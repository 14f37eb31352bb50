// A history is what the phone holds of one thread: `{ messages, readThrough }`. The messages are ordered
// by sequenceNumber, and the user has read every message up to the sequence number `readThrough`.

export const EMPTY_HISTORY = { messages: [], readThrough: 0 };

/** Each history is a value of its own in the records, so a new message persists one thread only. */
export const getHistoryName = threadId => `history:${threadId}`;

/** A copy of a message may predate its read receipt, so `readAt` is never cleared. */
export const mergeMessages = (storedMessages, newMessages) => {
    const messagesByNumber = new Map(storedMessages.map(message => [message.sequenceNumber, message]));
    for (const message of newMessages) {
        if (!messagesByNumber.get(message.sequenceNumber)?.readAt) {
            messagesByNumber.set(message.sequenceNumber, message);
        }
    }
    return [...messagesByNumber.values()].sort(
        (first, second) => first.sequenceNumber - second.sequenceNumber,
    );
};

export const applyReceipt = (messages, { readerId, sequenceNumber, readAt }) =>
    messages.map(message =>
        message.senderId !== readerId && message.sequenceNumber <= sequenceNumber && !message.readAt
            ? { ...message, readAt }
            : message,
    );

/** Returns the sequence number up to which `messages` has no gap, or 0 when it is empty. */
export const getContiguousEnd = messages =>
    messages.find((message, index) => messages[index + 1]?.sequenceNumber !== message.sequenceNumber + 1)
        ?.sequenceNumber ?? 0;

/** Returns the `after` of a refetch. It covers the unread messages too, since they may have been read. */
export const getRefetchPosition = messages => {
    const firstUnreadNumber = messages.find(message => !message.readAt)?.sequenceNumber ?? Infinity;
    return Math.min(getContiguousEnd(messages), firstUnreadNumber - 1);
};

export const hasOlderMessages = messages => messages[0]?.sequenceNumber > 1;
