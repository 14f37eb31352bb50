import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { getBody, listItems } from './responses.js';

const ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS = 30_000;

/**
 * Resolves to a connected socket, or rejects with the refusal. `request` resolves to an event's
 * acknowledgement, and `listEvents` returns the payloads that have arrived under a name.
 */
export const connectSocket = (url, token) => {
    const socket = io(url, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        reconnection: false,
    });
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    socket.request = (...event) => socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MILLISECONDS).emitWithAck(...event);
    socket.listEvents = name => events.filter(event => event.name === name).map(event => event.payload);
    return new Promise((resolve, reject) => {
        socket.on('connect', () => resolve(socket));
        socket.on('connect_error', error => {
            socket.close();
            reject(error);
        });
    });
};

export const connectUser = async (server, user) => connectSocket(server.url, await user.getAccessToken());

/** Creates a coach and a client, and returns them with their `threadId`. */
export const createConversation = async server => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const [{ id: threadId }] = await listItems(client, '/threads');
    return { coach, client, threadId };
};

/** Creates the clients "Client 1" to "Client <clientCount>" of `coach`. */
export const createClients = (server, coach, clientCount) =>
    Promise.all(
        Array.from({ length: clientCount }, (_, index) =>
            server.createClient({ coach, displayName: `Client ${index + 1}` }),
        ),
    );

export const sendText = (socket, threadId, text, fields) =>
    socket.request('message:send', { threadId, clientId: randomUUID(), text, ...fields });

/** Stores read messages "Message 1" to "Message <messageCount>" from the coach in an empty thread. */
export const insertMessageHistory = (server, threadId, messageCount) =>
    server.pool.query(
        `WITH thread AS (UPDATE threads SET last_sequence_number = $2 WHERE id = $1 RETURNING id, coach_id)
         INSERT INTO messages (thread_id, sequence_number, sender_id, client_id, text, sent_at, read_at)
         SELECT id, number, coach_id, number::text, 'Message ' || number, now(), now()
         FROM thread, generate_series(1, $2) number`,
        [threadId, messageCount],
    );

/** Creates a coach and a community with one client for each of `memberNames`. */
export const createGroup = async (server, memberNames, fields) => {
    const coach = await server.createCoach();
    const members = await Promise.all(
        memberNames.map(displayName => server.createClient({ coach, displayName })),
    );
    const input = { id: randomUUID(), name: 'Morning Movers', memberIds: members.map(({ id }) => id) };
    return { coach, members, community: await getBody(coach.post('/communities', { ...input, ...fields })) };
};

export const addPost = (author, community, fields) =>
    getBody(
        author.post(`/communities/${community.id}/posts`, { id: randomUUID(), text: 'Hello', ...fields }),
    );

export const addPostComment = (author, post, fields) =>
    getBody(author.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: 'Well done', ...fields }));
