import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { endConnection } from '../src/services/coachConnections.js';
import { MAX_SNAPSHOT_THREAD_COUNT } from '../src/services/snapshotSections/chat.js';
import { queueUnreadEmails } from '../src/services/unreadEmails.js';
import { uploadImage } from './support/media.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import {
    connectUser,
    createClients,
    createConversation,
    insertMessageHistory,
    sendText,
} from './support/social.js';
import { addLog } from './support/training.js';

const POLL_OPTIONS = { timeout: 15_000 };

const server = await setUpServer();

let coach, client, threadId, coachSocket, clientSocket;
beforeEach(async () => {
    ({ coach, client, threadId } = await createConversation(server));
    coachSocket = await connectUser(server, coach);
    clientSocket = await connectUser(server, client);
});

const sendAsClient = (text, fields) => sendText(clientSocket, threadId, text, fields);
const listMessages = (query = '') => listItems(coach, `/threads/${threadId}/messages${query}`);
const listTexts = async query => (await listMessages(query)).map(message => message.text);
const pollEvents = (socket, name) => expect.poll(() => socket.listEvents(name), POLL_OPTIONS);
const disconnectClient = () => endConnection(server.context, { clientId: client.id, coachId: coach.id });

describe('sending', () => {
    test('the recipient receives the message that the sender was acknowledged with', async () => {
        const { message } = await sendAsClient('Hello');

        await pollEvents(coachSocket, 'message:new').toEqual([message]);
    });

    test('emoji and right-to-left text round-trip exactly', async () => {
        const text = ' 👩🏽‍🦱 مرحبا \u202Bשלום\u202C e\u0301\n';

        await sendAsClient(text);

        expect(await listTexts()).toEqual([text]);
    });

    test('a clientId that is sent at once from several sockets stores one message and skips no number', async () => {
        const sockets = await Promise.all([1, 2, 3, 4].map(() => connectUser(server, client)));
        const clientId = randomUUID();

        const replies = await Promise.all(
            sockets.map(socket => sendText(socket, threadId, 'Once', { clientId })),
        );
        await sendAsClient('Next');

        expect(new Set(replies.map(reply => reply.message.id)).size).toBe(1);
        expect((await listMessages()).map(message => message.sequenceNumber)).toEqual([1, 2]);
    });

    test('a burst is stored in the order it was sent', async () => {
        const texts = Array.from({ length: 30 }, (_, index) => `Message ${index}`);

        await Promise.all(texts.map(text => sendAsClient(text)));

        expect(await listTexts()).toEqual(texts);
    });

    test('text past 2,000 characters is refused with a message', async () => {
        const { error } = await sendAsClient('a'.repeat(2001));

        expect(error).toMatchObject({ status: 400, errors: { text: 'Use 2,000 characters or fewer' } });
        expect(await listTexts()).toEqual([]);
    });

    test('a message past the rate limit is refused', async () => {
        await server.context.rateLimits.messagesAndPosts.consume(client.id, 120);

        expect((await sendAsClient('Hello')).error.status).toBe(429);
    });

    test('a shared workout carries its summary', async () => {
        const log = await addLog(client, { title: 'Legs & Core' });

        const { message } = await sendAsClient('', { logId: log.id });

        expect(message.sharedLog).toEqual({
            id: log.id,
            title: 'Legs & Core',
            durationSec: 1200,
            setCount: 0,
        });
    });

    test('the workout of another user cannot be shared', async () => {
        const log = await addLog(await server.createClient({ coach }));

        expect((await sendAsClient('', { logId: log.id })).error.status).toBe(404);
    });

    test('an image is readable by the members of its thread only', async () => {
        const imageKey = await uploadImage(server, client);
        await sendAsClient('', { imageKey });
        const otherClient = await server.createClient({ coach });

        expect((await coach.get(`/media/${imageKey}`)).status).toBe(200);
        expect((await otherClient.get(`/media/${imageKey}`)).status).toBe(404);
    });

    test('the upload of another user cannot be attached', async () => {
        const imageKey = await uploadImage(server, coach);

        expect(await sendAsClient('', { imageKey })).toHaveProperty('error');
    });
});

describe('reading', () => {
    test('the snapshot has the preview and the unread count', async () => {
        await sendAsClient('First');
        await sendAsClient('Second');

        const { threads } = await getBody(coach.get('/snapshot'));

        expect(threads.items).toMatchObject([
            { partnerName: 'Nora', unreadCount: 2, lastMessage: { text: 'Second' } },
        ]);
    });

    test('a receipt reaches the sender and covers messages up to its sequenceNumber', async () => {
        await sendAsClient('First');
        await sendAsClient('Second');

        await coachSocket.request('message:read', { threadId, sequenceNumber: 1 });

        await pollEvents(clientSocket, 'message:read').toMatchObject([
            { readerId: coach.id, sequenceNumber: 1 },
        ]);
        expect((await listMessages()).map(message => message.readAt)).toEqual([expect.any(String), null]);
    });

    test('the sender cannot mark their own message read', async () => {
        await sendAsClient('Hello');

        await clientSocket.request('message:read', { threadId });

        expect(await listMessages()).toMatchObject([{ readAt: null }]);
    });

    test('typing reaches a member who has joined the thread', async () => {
        await coachSocket.request('thread:join', { threadId });

        await clientSocket.request('typing', { threadId });

        await pollEvents(coachSocket, 'typing').toEqual([{ threadId, userId: client.id, isTyping: true }]);
    });
});

describe('a coach with more threads than the snapshot holds', () => {
    beforeEach(async () => {
        await sendAsClient('Unread, and older than the others');
        for (const otherClient of await createClients(server, coach, MAX_SNAPSHOT_THREAD_COUNT)) {
            const [thread] = await listItems(otherClient, '/threads');
            await insertMessageHistory(server, thread.id, 1);
        }
    });

    test('gets the unread threads first in the snapshot', async () => {
        const { threads, hasMoreThreads } = await getBody(coach.get('/snapshot'));

        expect(threads.items).toHaveLength(MAX_SNAPSHOT_THREAD_COUNT);
        expect(threads.items[0].id).toBe(threadId);
        expect(hasMoreThreads).toBe(true);
    });

    test('gets every thread from GET /threads', async () => {
        expect(await listItems(coach, '/threads')).toHaveLength(MAX_SNAPSHOT_THREAD_COUNT + 1);
    });
});

describe('history', () => {
    beforeEach(() => insertMessageHistory(server, threadId, 5));

    test.each([
        ['?limit=2', [4, 5], 'before-4'],
        ['?limit=2&before=3', [1, 2], null],
        ['?limit=2&cursor=before-4', [2, 3], 'before-2'],
        ['?limit=2&after=0', [1, 2], 'after-2'],
        ['?limit=2&cursor=after-3', [4, 5], null],
        ['?after=2147483647', [], null],
    ])('%s returns the messages %j', async (query, expectedNumbers, expectedCursor) => {
        const page = await getBody(client.get(`/threads/${threadId}/messages${query}`));

        expect(page.items.map(message => message.sequenceNumber)).toEqual(expectedNumbers);
        expect(page.nextCursor).toBe(expectedCursor);
    });

    test('an unknown cursor is refused', async () => {
        expect((await client.get(`/threads/${threadId}/messages?cursor=x`)).status).toBe(400);
    });
});

describe('access', () => {
    test.each(['thread:join', 'message:send', 'message:read', 'typing'])(
        '%s is refused for another client of the coach',
        async eventName => {
            const socket = await connectUser(server, await server.createClient({ coach }));

            const { error } = await socket.request(eventName, { threadId, clientId: 'a', text: 'Hello' });

            expect(error.status).toBe(404);
        },
    );

    test('the next coach cannot read the thread', async () => {
        await sendAsClient('Hello');
        await disconnectClient();
        const nextCoach = await server.createCoach();
        await getBody(client.post('/me/onboarding', { ...client, connectCode: nextCoach.connectCode }));

        expect((await nextCoach.get(`/threads/${threadId}/messages`)).status).toBe(404);
        expect(await listItems(nextCoach, '/threads')).toMatchObject([{ lastMessage: null }]);
    });

    test('disconnecting makes the thread read-only on open sockets', async () => {
        await sendAsClient('Before');
        await disconnectClient();

        expect((await sendText(coachSocket, threadId, 'After')).error.code).toBe('thread_read_only');
        expect((await coachSocket.request('typing', { threadId })).error.code).toBe('thread_read_only');
        expect(await listTexts()).toEqual(['Before']);
    });

    test('connecting to the same coach again reopens the thread', async () => {
        await disconnectClient();
        await getBody(client.post('/me/onboarding', { ...client, connectCode: coach.connectCode }));

        expect(await listItems(client, '/threads')).toMatchObject([{ id: threadId, isReadOnly: false }]);
    });

    test('the thread of a deleted user is hidden at once', async () => {
        await sendAsClient('Hello');
        await server.pool.query('UPDATE users SET deleted_at = now() WHERE id = $1', [client.id]);

        expect(await listItems(coach, '/threads')).toEqual([]);
        expect((await coach.get(`/threads/${threadId}/messages`)).status).toBe(404);
    });
});

describe('the email about unread messages', () => {
    const listEmailsAfter = async minuteCount => {
        server.clock.advance(minuteCount * 60_000);
        await queueUnreadEmails(server.context);
        await server.runDueJobs();
        return server.mailer.sentMessages.filter(email => email.to === coach.email);
    };

    beforeEach(() => sendAsClient('My knee hurts'));

    test('is not sent before 15 minutes', async () => {
        expect(await listEmailsAfter(10)).toEqual([]);
    });

    test('names the sender and holds none of the content', async () => {
        const emails = await listEmailsAfter(15);

        expect(emails).toMatchObject([{ subject: 'Nora sent you a message on Matside' }]);
        expect(JSON.stringify(emails)).not.toContain('knee');
    });

    test('is sent once while the thread stays unread', async () => {
        await listEmailsAfter(15);
        await sendAsClient('Are you there?');

        expect(await listEmailsAfter(15)).toHaveLength(1);
    });

    test('is sent again for a message that follows a read one', async () => {
        await listEmailsAfter(15);
        await coachSocket.request('message:read', { threadId });
        await sendAsClient('One more thing');

        expect(await listEmailsAfter(15)).toHaveLength(2);
    });

    test('is not sent for a message that was read', async () => {
        await coachSocket.request('message:read', { threadId });

        expect(await listEmailsAfter(15)).toEqual([]);
    });

    test('is not sent after an opt-out', async () => {
        await getBody(coach.patch('/me', { hasMessageEmails: false }));

        expect(await listEmailsAfter(15)).toEqual([]);
    });
});
