import { endConnection } from '../backend/src/services/coachConnections.js';
import { MAX_SNAPSHOT_THREAD_COUNT } from '../backend/src/services/snapshotSections/chat.js';
import { createImage } from '../backend/tests/support/media.js';
import {
    connectUser,
    createClients,
    createConversation,
    insertMessageHistory,
    sendText,
} from '../backend/tests/support/social.js';
import { listItems } from '../backend/tests/support/responses.js';
import { addPlan, assignPlan } from '../backend/tests/support/training.js';
import { expect, test } from './support/fixtures.js';
import { logSets, openPlayer, scheduleWorkout, SQUAT } from './support/player.js';
import { attachCameraPhoto, attachPhoto, getBubbles, openThread, submitMessage } from './support/social.js';

const openClientThread = async (openPhone, client, options) => {
    const phone = await openPhone(client, options);
    await openThread(phone, 'Theo');
    return phone;
};

const pollMessages = (user, threadId) => expect.poll(() => listItems(user, `/threads/${threadId}/messages`));

test('typing shows on the other phone', async ({ server, openPhone }) => {
    const { coach, client } = await createConversation(server);
    const clientPhone = await openClientThread(openPhone, client);
    const coachPhone = await openPhone(coach);
    await openThread(coachPhone, 'Nora');

    await coachPhone.fill('Message Nora', 'How');

    await expect(clientPhone.getText('typing…')).toBeVisible();
});

test('text written offline survives a relaunch and is sent once', async ({ server, openPhone }) => {
    const { client, threadId } = await createConversation(server);
    const phone = await openClientThread(openPhone, client);
    await phone.setAirplaneMode(true);
    await submitMessage(phone, 'Theo', 'مرحبا 👩🏽‍🦱');
    await expect(phone.getText('Pending').last()).toBeVisible();

    await phone.relaunch();
    await phone.tap('Messages');
    await phone.tap(/^Theo,/);
    await expect(phone.getText('offline')).toBeVisible();
    await phone.setAirplaneMode(false);

    await expect(phone.getText(/^Sent \d/)).toBeVisible();
    await pollMessages(client, threadId).toMatchObject([{ text: 'مرحبا 👩🏽‍🦱' }]);
});

test('a message that arrived while offline appears after reconnecting', async ({ server, openPhone }) => {
    const { coach, client, threadId } = await createConversation(server);
    await insertMessageHistory(server, threadId, 2);
    const phone = await openClientThread(openPhone, client);
    await phone.setAirplaneMode(true);
    await sendText(await connectUser(server, coach), threadId, 'Are you there?');

    await phone.setAirplaneMode(false);

    await expect(getBubbles(phone, 'Are you there?')).toBeVisible();
});

test('scrolling up loads earlier messages', async ({ server, openPhone }) => {
    const { client, threadId } = await createConversation(server);
    await insertMessageHistory(server, threadId, 120);
    const phone = await openClientThread(openPhone, client);
    await expect(getBubbles(phone, 'Message 120')).toBeInViewport();

    await expect(async () => {
        await phone.getField('Conversation').evaluate(list => (list.scrollTop = list.scrollHeight));
        await expect(getBubbles(phone, 'Message 1')).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 60_000 });
});

test('a photo is sent and opens full screen', async ({ server, openPhone }) => {
    const { client, threadId } = await createConversation(server);
    const phone = await openClientThread(openPhone, client);

    await attachPhoto(phone, await createImage().jpeg().toBuffer());
    await phone.tap('Send');

    await pollMessages(client, threadId).toMatchObject([{ imageKey: expect.any(String) }]);
    await phone.tap('Your photo');
    await expect(phone.getByRole('button', 'Close')).toBeVisible();
});

test('a photo from the camera is sent with the text typed before it', async ({ server, openPhone }) => {
    const { client, threadId } = await createConversation(server);
    const phone = await openClientThread(openPhone, client);
    await phone.fill('Message Theo', 'My setup');

    await phone.tap('Add a photo');
    await attachCameraPhoto(phone);
    await phone.tap('Send');

    await pollMessages(client, threadId).toMatchObject([{ text: 'My setup', imageKey: expect.any(String) }]);
});

test('leaving a thread with an unsent photo asks first', async ({ server, openPhone }) => {
    const { client } = await createConversation(server);
    const phone = await openClientThread(openPhone, client);
    await attachPhoto(phone, await createImage().jpeg().toBuffer());

    await phone.tap('Back');
    await phone.tap('Keep editing');

    await expect(phone.getByRole('button', 'Remove attachment')).toBeVisible();
});

test('a thread that is scrolled back counts a new message and returns to it', async ({
    server,
    openPhone,
}) => {
    const { coach, client, threadId } = await createConversation(server);
    await insertMessageHistory(server, threadId, 40);
    const phone = await openClientThread(openPhone, client);
    await getBubbles(phone, 'Message 10').scrollIntoViewIfNeeded();
    await phone.getByRole('button', 'Go to the latest message').waitFor();
    await sendText(await connectUser(server, coach), threadId, 'Still there?');

    await phone.tap('Go to the latest message, 1 unread');

    await expect(getBubbles(phone, 'Still there?')).toBeInViewport();
});

test('a workout that is finished and shared offline reaches the coach, who opens it', async ({
    server,
    openPhone,
}) => {
    const coach = await server.createCoach();
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [SQUAT], { coach }));
    await phone.setAirplaneMode(true);
    await logSets(phone, [1, 2, 3]);
    await phone.tap('Finish workout');

    await phone.tap('Tell Theo');
    await phone.tap('Send');
    await phone.setAirplaneMode(false);

    const coachPhone = await openPhone(coach);
    await openThread(coachPhone, 'Nora');
    await coachPhone
        .getField('Conversation')
        .getByRole('button', { name: /Legs & Core.*3 sets/ })
        .click();
    await expect(coachPhone.getText('Back squat').last()).toBeVisible();
});

test('a draft stays after leaving the thread', async ({ server, openPhone }) => {
    const { client } = await createConversation(server);
    const phone = await openClientThread(openPhone, client);
    await phone.fill('Message Theo', 'Half a thought');

    await phone.tap('Back');
    await expect(phone.getField('Message Theo')).toHaveCount(0);
    await phone.tap('Theo, Draft: Half a thought');

    await expect(phone.getField('Message Theo')).toHaveValue('Half a thought');
});

test('a six-line message and its button stay above the keyboard', async ({ server, openPhone }) => {
    const { client, threadId } = await createConversation(server);
    await insertMessageHistory(server, threadId, 20);
    const phone = await openClientThread(openPhone, client, { viewport: { width: 320, height: 568 } });
    const input = phone.getField('Message Theo');

    // The root view shrinks by the height of the keyboard, which is 253 pt on a phone of this size.
    await phone.page.setViewportSize({ width: 320, height: 568 - 253 });
    await input.fill('One\nTwo\nThree\nFour\nFive\nSix');

    await expect(input).toBeInViewport({ ratio: 1 });
    await expect(phone.getByRole('button', 'Send')).toBeInViewport({ ratio: 1 });
    await expect.poll(() => input.evaluate(element => element.scrollHeight - element.clientHeight)).toBe(0);
});

test('a coach sends one message to several clients', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const clients = await Promise.all(
        ['Nora', 'Priya', 'Suki'].map(displayName => server.createClient({ coach, displayName })),
    );
    const phone = await openPhone(coach);
    await phone.openTab('Messages');
    await phone.tap('Message several clients');
    await phone.fill('Message', 'No session on Friday');
    await phone.getByRole('checkbox', 'Nora').click();
    await phone.getByRole('checkbox', 'Suki').click();

    await phone.tap('Send to 2 clients');

    const getLastText = async client => (await listItems(client, '/threads'))[0].lastMessage?.text;
    await expect
        .poll(() => Promise.all(clients.map(getLastText)))
        .toEqual(['No session on Friday', undefined, 'No session on Friday']);
});

test.describe('a thread that the snapshot leaves out', () => {
    let coach, client, threadId;
    test.beforeEach(async ({ server }) => {
        // Threads with no message are ordered by name, so Nora's is the last.
        ({ coach, client, threadId } = await createConversation(server));
        await createClients(server, coach, MAX_SNAPSHOT_THREAD_COUNT);
    });

    test('is found by search and takes a message', async ({ openPhone }) => {
        const phone = await openPhone(coach);
        await phone.openTab('Messages');
        await phone.fill('Search conversations', 'Nora');
        await phone.tap(/^Nora, No messages/);

        await submitMessage(phone, 'Nora', 'Welcome');

        await pollMessages(client, threadId).toMatchObject([{ text: 'Welcome' }]);
    });

    test('counts as unread when a message arrives', async ({ server, openPhone }) => {
        const phone = await openPhone(coach);
        await phone.getText('Needs attention').waitFor();

        await sendText(await connectUser(server, client), threadId, 'Hello');

        await expect(phone.getByRole('button', 'Messages, 1 unread')).toBeVisible();
    });
});

test('the unread count includes the threads that the snapshot leaves out', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const threadCount = MAX_SNAPSHOT_THREAD_COUNT + 2;
    for (const client of await createClients(server, coach, threadCount)) {
        const [thread] = await listItems(client, '/threads');
        const socket = await connectUser(server, client);
        await sendText(socket, thread.id, 'Hello');
        socket.close();
    }

    const phone = await openPhone(coach);

    await expect(phone.getByRole('button', `Messages, ${threadCount} unread`)).toBeVisible();
});

test('disconnecting closes the open thread', async ({ server, openPhone }) => {
    const { coach, client, threadId } = await createConversation(server);
    await insertMessageHistory(server, threadId, 1);
    const phone = await openClientThread(openPhone, client);

    await endConnection(server.context, { clientId: client.id, coachId: coach.id });

    await expect(phone.getText(/no longer connected/)).toBeVisible();
    await expect(phone.getField('Message Theo')).toHaveCount(0);
});

test('revoking the session signs the open app out', async ({ server, openPhone }) => {
    const { client } = await createConversation(server);
    const phone = await openClientThread(openPhone, client);

    const { rows } = await server.pool.query('DELETE FROM sessions WHERE user_id = $1 RETURNING id', [
        client.id,
    ]);
    server.context.realtime.disconnectSessions(rows.map(row => row.id));

    await expect(phone.getByRole('button', 'Sign in')).toBeVisible();
});

test('an assignment appears on the client’s open app', async ({ server, openPhone }) => {
    const { coach, client } = await createConversation(server);
    const phone = await openClientThread(openPhone, client);
    await phone.tap('Back');
    await expect(phone.getField('Message Theo')).toHaveCount(0);
    await phone.tap('Back');
    await phone.openTab('Train');

    await assignPlan(coach, client, await addPlan(coach, { title: 'Winter Strength' }));

    await expect(phone.getText(/Winter Strength/).last()).toBeVisible();
});
