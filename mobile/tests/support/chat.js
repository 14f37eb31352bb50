import { waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { buildUser } from './phone';

export const COACH_ID = 'coach';
export const THREAD_ID = 'thread';

/** A message from the coach. */
export const buildMessage = (sequenceNumber, fields) => ({
    id: `message-${sequenceNumber}`,
    threadId: THREAD_ID,
    sequenceNumber,
    senderId: COACH_ID,
    clientId: `client-id-${sequenceNumber}`,
    text: `Message ${sequenceNumber}`,
    imageKey: null,
    sharedLog: null,
    sentAt: '2026-06-10T12:00:00.000Z',
    readAt: null,
    ...fields,
});

export const buildThread = fields => ({
    id: THREAD_ID,
    memberIds: [buildUser().id, COACH_ID],
    partnerName: 'Theo',
    isReadOnly: false,
    unreadCount: 0,
    lastMessage: null,
    ...fields,
});

/** Makes the fake chat server emit an event to the app. */
export const emitFromServer = async (api, eventName, payload) => {
    const socket = io(`${api.url}/control`, { transports: ['websocket'], forceNew: true });
    await socket.emitWithAck('control:emit', eventName, payload);
    socket.disconnect();
};

/** Resolves to the payload once the app has emitted `eventName`. */
export const waitForAppEvent = (api, eventName) =>
    waitFor(async () => {
        const event = (await api.getState()).requests.find(({ path }) => path === eventName);
        expect(event).toBeDefined();
        return event.body;
    });
