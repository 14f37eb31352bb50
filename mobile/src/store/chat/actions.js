import { v4 as generateUuid } from 'uuid';
import { listMessages, sendReadReceipt } from '../../api/chat';
import { receiveRecords } from '../records';
import { selectUserId } from '../session';
import { requestSnapshot } from '../sync';
import { queueWrite } from '../writeActions';
import { applyReceipt, getHistoryName, getRefetchPosition, hasOlderMessages, mergeMessages } from './history';
import { selectHistory, selectThreads, selectThreadWithUser } from './selectors';

const PAGE_SIZE = 50;
const MAX_REFETCH_COUNT = 200;

/** `getChanges` receives the current history. Nothing is stored unless `userId` is still signed in. */
const updateHistory = (threadId, getChanges, userId) => async (dispatch, getState) => {
    const currentUserId = selectUserId(getState());
    if (currentUserId && currentUserId === (userId ?? currentUserId)) {
        const history = selectHistory(getState(), threadId);
        await dispatch(
            receiveRecords({ [getHistoryName(threadId)]: { ...history, ...getChanges(history) } }),
        );
    }
};

const addMessages = (threadId, newMessages, userId) =>
    updateHistory(threadId, ({ messages }) => ({ messages: mergeMessages(messages, newMessages) }), userId);

export const receiveMessage = message => (dispatch, getState) => {
    // A thread that the last snapshot left out is in the next one, since it is now the most recently active.
    if (!selectThreads(getState()).some(thread => thread.id === message.threadId)) {
        dispatch(requestSnapshot());
    }
    return dispatch(addMessages(message.threadId, [message]));
};

export const receiveReceipt = receipt => (dispatch, getState) => {
    const isOwn = receipt.readerId === selectUserId(getState());
    return dispatch(
        updateHistory(receipt.threadId, ({ messages, readThrough }) => ({
            messages: applyReceipt(messages, receipt),
            readThrough: isOwn ? Math.max(readThrough, receipt.sequenceNumber) : readThrough,
        })),
    );
};

/** Fetches what the history has missed. One that is short or far behind starts over from the latest page. */
export const refetchMessages = threadId => async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const { messages } = selectHistory(getState(), threadId);
    if (messages.length >= PAGE_SIZE || messages[0]?.sequenceNumber === 1) {
        const page = await listMessages(threadId, {
            after: getRefetchPosition(messages),
            limit: MAX_REFETCH_COUNT,
        });
        if (!page.nextCursor) {
            await dispatch(addMessages(threadId, page.items, userId));
            return;
        }
    }
    const { items } = await listMessages(threadId, { limit: PAGE_SIZE });
    const isWithinPage = message => message.sequenceNumber >= (items[0]?.sequenceNumber ?? 0);
    const startOver = history => ({ messages: mergeMessages(history.messages.filter(isWithinPage), items) });
    await dispatch(updateHistory(threadId, startOver, userId));
};

export const loadOlderMessages = threadId => async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const { messages } = selectHistory(getState(), threadId);
    if (hasOlderMessages(messages)) {
        const page = await listMessages(threadId, { before: messages[0].sequenceNumber, limit: PAGE_SIZE });
        await dispatch(addMessages(threadId, page.items, userId));
    }
};

/** Keeps the latest page of a thread that was closed, so that the stored data stays small. */
export const trimHistory = (threadId, userId) =>
    updateHistory(threadId, ({ messages }) => ({ messages: messages.slice(-PAGE_SIZE) }), userId);

export const markThreadRead = (threadId, sequenceNumber) => async dispatch =>
    dispatch(receiveReceipt(await sendReadReceipt({ threadId, sequenceNumber })));

/** The attachment is a picked `file` or a `sharedLog`. */
export const queueMessage =
    (threadId, { text, file, sharedLog }) =>
    async (dispatch, _getState, { services }) => {
        const message = { id: generateUuid(), threadId, text };
        await dispatch(
            file
                ? queueWrite('sendImageMessage', { ...message, file: await services.fileStore.persist(file) })
                : queueWrite('sendTextMessage', { ...message, sharedLog }),
        );
    };

/** Queues a copy of `text` in the thread of each client. Queues none if one of the threads is unknown. */
export const queueBroadcast = (clientIds, text) => async (dispatch, getState) => {
    const threads = clientIds.map(clientId => selectThreadWithUser(getState(), clientId));
    if (threads.includes(undefined)) {
        throw new Error(`No thread is stored for clientId=${clientIds[threads.indexOf(undefined)]}`);
    }
    for (const thread of threads) {
        await dispatch(queueMessage(thread.id, { text }));
    }
};
