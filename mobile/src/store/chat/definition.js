import { emitMessage } from '../../api/chat';
import { uploadMedia } from '../../api/media';
import { assertSocketConnected } from '../../api/socket';
import { defineCollection } from '../defineCollection';

export const threads = defineCollection({ name: 'threads' });

export const collections = [threads];

// A payload is `{ id, threadId, text, sharedLog?, file? }`, and its `id` is the message's clientId.
const emitQueuedMessage = ({ id, threadId, text, sharedLog, imageKey }) =>
    emitMessage({ threadId, clientId: id, text, logId: sharedLog?.id, imageKey });

// The server assigns a message its position, so a thread shows queued ones straight from the queue.
const leaveRecordsUnchanged = () => {};

export const writeTypes = {
    sendTextMessage: {
        sender: 'message',
        send: emitQueuedMessage,
        apply: leaveRecordsUnchanged,
        getDependencyIds: ({ sharedLog }) => (sharedLog ? [sharedLog.id] : []),
        describe: ({ text, sharedLog }) => text || sharedLog.title,
    },
    sendImageMessage: {
        sender: 'upload',
        send: async (message, { fileStore }) => {
            assertSocketConnected();
            const { key } = await uploadMedia(message.file, fileStore);
            await emitQueuedMessage({ ...message, imageKey: key });
        },
        apply: leaveRecordsUnchanged,
        describe: ({ text }) => text || 'Photo message',
        cleanUp: ({ file }, { fileStore }) => fileStore.remove(file),
    },
};
