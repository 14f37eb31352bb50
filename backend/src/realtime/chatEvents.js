import { assertFound } from '../errors.js';
import { findThread } from '../models/threads.js';
import { createReadOnlyError, getThreadAccess, readMessages, deliverMessage } from '../services/chat.js';
import { createPayloadValidator } from './payloads.js';
import { getThreadRoom, getUserRoom } from './rooms.js';

/** The events that the app emits. The result of `handle` is the acknowledgement. */
export const CHAT_EVENTS = {
    'thread:join': {
        validate: createPayloadValidator('ThreadJoinEvent'),
        handle: async ({ context, user, socket }, { threadId }) => {
            const thread = assertFound(await findThread(context.pool, user.id, threadId), 'Thread', threadId);
            await socket.join(getThreadRoom(threadId));
            return { thread };
        },
    },
    'message:send': {
        validate: createPayloadValidator('MessageSendEvent'),
        handle: async ({ context, user }, input) => ({ message: await deliverMessage(context, user, input) }),
    },
    'message:read': {
        validate: createPayloadValidator('MessageReadEvent'),
        handle: async ({ context, user }, input) => ({ receipt: await readMessages(context, user, input) }),
    },
    typing: {
        validate: createPayloadValidator('TypingEvent'),
        handle: async ({ context, user, socket }, { threadId, isTyping }) => {
            if ((await getThreadAccess(context.pool, user, threadId)).isReadOnly) {
                throw createReadOnlyError(threadId);
            }
            socket
                .to(getThreadRoom(threadId))
                .except(getUserRoom(user.id))
                .emit('typing', { threadId, userId: user.id, isTyping });
            return {};
        },
    },
};
