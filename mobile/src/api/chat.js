import { fetchPage } from './paging';
import { emitNotification, emitRequest, notifyListeners } from './socket';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Thread'][]>} */
export const listThreads = async () => (await fetchPage('/threads')).items;

/** @returns {Promise<Schemas['MessagePage']>} */
export const listMessages = (threadId, params) => fetchPage(`/threads/${threadId}/messages`, params);

/** @param {Schemas['MessageSendEvent']} input */
export const emitMessage = async input => {
    const { message } = await emitRequest('message:send', input);
    // The server does not announce a message again when its clientId is repeated.
    notifyListeners('message:new', message);
};

/** @param {Schemas['MessageReadEvent']} input */
export const sendReadReceipt = async input => (await emitRequest('message:read', input)).receipt;

export const joinThread = threadId => emitNotification('thread:join', { threadId });

export const sendTyping = (threadId, isTyping) => emitNotification('typing', { threadId, isTyping });
