import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createAdapterConnections } from '../src/realtime/adapterConnections.js';
import { ACCESS_TOKEN_LIFETIME_MILLISECONDS } from '../src/services/sessions.js';
import { startProductionServer } from './support/productionServer.js';
import { getBody } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { connectSocket, connectUser, createConversation, sendText } from './support/social.js';
import { createApiCaller } from './support/testServer.js';
import { addPlan, assignPlan } from './support/training.js';

const POLL_OPTIONS = { timeout: 15_000 };

const server = await setUpServer();
const otherProcess = await startProductionServer(server);
afterAll(() => otherProcess.stop());

let coach, client, threadId;
beforeEach(async () => {
    ({ coach, client, threadId } = await createConversation(server));
});

const waitForDisconnect = socket => expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);

describe('authentication', () => {
    test.each([undefined, 'unknown', { token: 1 }])('the token %j is refused', async token => {
        await expect(connectSocket(server.url, token)).rejects.toMatchObject({ data: { status: 401 } });
    });

    test('a socket closes when its access token expires', async () => {
        const token = await client.getAccessToken();
        server.clock.advance(ACCESS_TOKEN_LIFETIME_MILLISECONDS - 5000);

        await waitForDisconnect(await connectSocket(server.url, token));
    });

    test('an event is refused once the session is gone, even if the socket is still open', async () => {
        const socket = await connectUser(server, client);
        await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [client.id]);

        expect((await sendText(socket, threadId, 'Hello')).error.status).toBe(401);
    });
});

describe('a malformed payload', () => {
    test.each([[[]], [[null]], [['text']], [[[]]], [[{ threadId: 1 }]], [[Buffer.from('bytes')]]])(
        '%j gets an error from every event',
        async eventArguments => {
            const socket = await connectUser(server, client);

            for (const eventName of ['thread:join', 'message:send', 'message:read', 'typing']) {
                expect((await socket.request(eventName, ...eventArguments)).error.status).toBe(400);
            }
        },
    );

    test.each([{ text: 5 }, { text: 'a\0b' }, { text: '\ud83d' }, { text: ' ' }, { imageKey: 'x' }])(
        'message:send refuses %j',
        async fields => {
            const socket = await connectUser(server, client);

            expect((await sendText(socket, threadId, 'Hello', fields)).error.status).toBe(400);
        },
    );

    test('with no acknowledgement callback leaves the socket usable', async () => {
        const socket = await connectUser(server, client);

        socket.emit('message:send', null);
        socket.emit('constructor');

        expect(await sendText(socket, threadId, 'Hello')).toHaveProperty('message');
    });
});

describe('two server processes', () => {
    test('a message reaches a socket on the other process, also past the size of a NOTIFY payload', async () => {
        const texts = ['Hello', '💪'.repeat(2000)];
        const coachSocket = await connectUser(otherProcess, coach);
        const clientSocket = await connectUser(server, client);

        for (const text of texts) {
            await sendText(clientSocket, threadId, text);
        }

        await expect
            .poll(() => coachSocket.listEvents('message:new'), POLL_OPTIONS)
            .toMatchObject(texts.map(text => ({ text, sentAt: expect.any(String) })));
    });

    test('signing out closes the session’s socket on the other process', async () => {
        const token = await client.getAccessToken();
        const socket = await connectSocket(otherProcess.url, token);

        await getBody(createApiCaller(server.url, () => token).delete('/auth/session'));

        await waitForDisconnect(socket);
    });

    test('an assignment marks the snapshot of that client stale', async () => {
        const plan = await addPlan(coach);
        const socket = await connectUser(otherProcess, client);

        await assignPlan(coach, client, plan);

        await expect.poll(() => socket.listEvents('snapshot:stale'), POLL_OPTIONS).not.toEqual([]);
    });

    test('a burst of changes marks a snapshot stale once', async () => {
        const socket = await connectUser(server, client);
        const { realtime } = server.context;

        realtime.markSnapshotStale([client.id]);
        realtime.markSnapshotStale([client.id, coach.id]);
        await expect.poll(() => socket.listEvents('snapshot:stale'), POLL_OPTIONS).not.toEqual([]);
        await socket.request('thread:join', { threadId });

        expect(socket.listEvents('snapshot:stale')).toHaveLength(1);
    });

    test('an event for nobody reaches nobody', async () => {
        const socket = await connectUser(otherProcess, client);

        server.context.realtime.emitToUsers([], 'snapshot:stale');
        server.context.realtime.emitToUsers([client.id], 'marker', 1);

        await expect.poll(() => socket.listEvents('marker'), POLL_OPTIONS).toEqual([1]);
        expect(socket.listEvents('snapshot:stale')).toEqual([]);
    });

    test('after the adapter loses its database connection, sockets are made to reconnect', async () => {
        const socket = await connectUser(server, client);

        await server.pool.query(
            `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`,
        );

        await waitForDisconnect(socket);
    });
});

test('a second listener of the adapter replaces the first, so that no event arrives twice', async () => {
    const connections = createAdapterConnections(server.context, () => {});
    onTestFinished(connections.end);
    const firstListener = await connections.connect();

    await connections.connect();

    await expect(firstListener.query('SELECT 1')).rejects.toThrow('closed');
});
