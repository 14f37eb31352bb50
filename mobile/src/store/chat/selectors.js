import { sumBy } from '@matside/domain/numbers';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createCollectionSelectors } from '../records';
import { selectUserId } from '../session';
import { selectWrites } from '../writeQueue';
import { threads, writeTypes } from './definition';
import { EMPTY_HISTORY, getHistoryName } from './history';
import { selectAllThreadsQuery } from './queries';

const threadSelectors = createCollectionSelectors(threads);

const getHistory = (records, threadId) => records[getHistoryName(threadId)] ?? EMPTY_HISTORY;

export const selectHistory = (state, threadId) => getHistory(state.records, threadId);

export const selectMessageWrites = createSelector([selectWrites], writes =>
    writes.filter(write => write.type in writeTypes),
);

export const selectHasMoreThreads = state => Boolean(state.records.hasMoreThreads);

/** The snapshot lists unread threads first, so it can have left one out only if all that it lists are unread. */
export const selectMayLackUnreadThreads = state =>
    selectHasMoreThreads(state) && threadSelectors.selectAll(state).every(thread => thread.unreadCount > 0);

/** The threads of the snapshot, then the older ones that the allThreads query has loaded. */
const selectStoredThreads = createSelector(
    [
        threadSelectors.selectAll,
        threadSelectors.selectEntities,
        state => selectHasMoreThreads(state) && selectAllThreadsQuery(state).data,
    ],
    (recentThreads, recentThreadsById, allThreads) => [
        ...recentThreads,
        ...(allThreads || []).filter(({ id }) => !recentThreadsById[id]),
    ],
);

/** Adds what the socket has delivered since `thread` was fetched. An unchanged thread keeps its identity. */
const updateThread = weakMapMemoize((thread, { messages, readThrough }, userId) => {
    const snapshotNumber = thread.lastMessage?.sequenceNumber ?? 0;
    const newerMessages = messages.filter(message => message.sequenceNumber > snapshotNumber);
    const newUnreadCount = newerMessages.filter(
        message => message.senderId !== userId && !message.readAt && message.sequenceNumber > readThrough,
    ).length;
    return {
        ...thread,
        partnerId: thread.memberIds.find(id => id !== userId),
        lastMessage: newerMessages.at(-1) ?? thread.lastMessage,
        unreadCount: (readThrough >= snapshotNumber ? 0 : thread.unreadCount) + newUnreadCount,
    };
});

const compareByActivity = (first, second) =>
    (second.lastMessage?.sentAt ?? '').localeCompare(first.lastMessage?.sentAt ?? '') ||
    (first.partnerName ?? '').localeCompare(second.partnerName ?? '');

/** The most recently active first. */
export const selectThreads = createSelector(
    [selectStoredThreads, state => state.records, selectUserId],
    (storedThreads, records, userId) =>
        storedThreads
            .map(thread => updateThread(thread, getHistory(records, thread.id), userId))
            .sort(compareByActivity),
);

export const selectThreadWithUser = (state, userId) =>
    selectThreads(state).find(thread => thread.partnerId === userId);

export const selectUnreadMessageCount = state => sumBy(selectThreads(state), thread => thread.unreadCount);

const toQueuedMessage = ({ payload, createdAt }, senderId) => ({
    ...payload,
    clientId: payload.id,
    senderId,
    sentAt: new Date(createdAt).toISOString(),
    isQueued: true,
});

export const selectLastMessageWrite = (state, threadId, status) =>
    selectMessageWrites(state)
        .filter(write => write.status === status && write.payload.threadId === threadId)
        .at(-1);

/** The stored messages of a thread, then those that wait in the write queue. */
export const selectThreadMessages = createSelector(
    [selectHistory, selectMessageWrites, selectUserId, (_state, threadId) => threadId],
    ({ messages }, writes, userId, threadId) => {
        const storedClientIds = new Set(messages.map(message => message.clientId));
        const queuedWrites = writes.filter(
            ({ status, payload }) =>
                status === 'pending' && payload.threadId === threadId && !storedClientIds.has(payload.id),
        );
        return [...messages, ...queuedWrites.map(write => toQueuedMessage(write, userId))];
    },
);
