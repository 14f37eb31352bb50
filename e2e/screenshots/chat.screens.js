import { endConnection } from '../../backend/src/services/coachConnections.js';
import { createImage } from '../../backend/tests/support/media.js';
import { listItems } from '../../backend/tests/support/responses.js';
import {
    connectUser,
    createConversation,
    insertMessageHistory,
    sendText,
} from '../../backend/tests/support/social.js';
import { addLog } from '../../backend/tests/support/training.js';
import { attachPhoto, getBubbles, openThread, submitMessage } from '../support/social.js';
import { test } from './fixtures.js';

test('chat of a client', async ({ server, demoUsers: { nora, theo }, openPhone, capture }) => {
    const phone = await openPhone(nora);
    await phone.tap(/^Messages,/);
    await capture(phone, 'chat-list-client');
    await phone.tap(/^Theo,/);
    await phone.getText('Your coach').waitFor();
    const [{ id: threadId }] = await listItems(nora, '/threads');
    await (await connectUser(server, theo)).request('typing', { threadId });
    await capture(phone, 'chat-thread');
    await phone.getField('Conversation').evaluate(list => (list.scrollTop = 300));
    await capture(phone, 'chat-thread-scrolled');
    await phone.tap('Add a photo');
    await capture(phone, 'chat-photo-sheet');
    await phone.tap('Close');
    await attachPhoto(phone, await createImage().jpeg().toBuffer());
    await phone.fill('Message Theo', 'One\nTwo\nThree\nFour\nFive\nSix');
    await capture(phone, 'chat-attachment');
    await phone.tap('Remove attachment');
    await phone.setAirplaneMode(true);
    await submitMessage(phone, 'Theo', 'Will do. See you on Friday!');
    await capture(phone, 'chat-offline');
    await phone.fill('Message Theo', 'Far too long. '.repeat(150));
    await phone.tap('Send');
    await capture(phone, 'chat-too-long');
    await phone.tap('Back');
    await capture(phone, 'chat-list-offline');
});

test('chat of a coach', async ({ demoUsers: { theo }, openPhone, capture }) => {
    const phone = await openPhone(theo);
    await phone.openTab('Messages');
    await capture(phone, 'chat-list-coach');
    await phone.getByRole('checkbox', /^Unread/).click();
    await capture(phone, 'chat-list-unread');
    await phone.fill('Search conversations', 'Zed');
    await capture(phone, 'chat-list-no-match');
    await phone.tap('Show all');
    await phone.tap(/^Lena,/);
    await capture(phone, 'chat-thread-empty');
    await phone.tap('Back');
    await phone.tap('Message several clients');
    await phone.tap('Send');
    await capture(phone, 'chat-broadcast-invalid');
    await phone.fill('Message', 'New plans arrive on Monday.');
    await phone.getByRole('checkbox', 'Jonas').click();
    await capture(phone, 'chat-broadcast');
});

test('a thread loading and failing', async ({ server, captureRequestStates }) => {
    const { client, threadId } = await createConversation(server);
    await insertMessageHistory(server, threadId, 2);
    await captureRequestStates(client, 'chat-thread', {
        urlPattern: '**/messages?*',
        openScreen: phone => openThread(phone, 'Theo'),
    });
});

test('a closed thread', async ({ server, openPhone, capture }) => {
    const { coach, client, threadId } = await createConversation(server);
    await sendText(await connectUser(server, coach), threadId, 'Watch https://example.com/hip-hinge first.');
    const log = await addLog(client, { title: 'Legs & Core', durationSec: 1908 });
    await sendText(await connectUser(server, client), threadId, 'Done!', { logId: log.id });
    const phone = await openPhone(client);
    await openThread(phone, 'Theo');
    await getBubbles(phone, 'Done!').waitFor();
    await phone.setAirplaneMode(true);
    await submitMessage(phone, 'Theo', 'One last question');
    await endConnection(server.context, { clientId: client.id, coachId: coach.id });
    await phone.setAirplaneMode(false);
    await phone.getText('Former coach').waitFor();
    await capture(phone, 'chat-thread-closed');
    await phone.tap('Back');
    await capture(phone, 'chat-list-closed');
});

test('no threads', async ({ server, openPhone, capture }) => {
    const clientPhone = await openPhone(await server.createClient());
    await clientPhone.tap('Messages');
    await capture(clientPhone, 'chat-list-empty');

    const coachPhone = await openPhone(await server.createCoach());
    await coachPhone.openTab('Messages');
    await capture(coachPhone, 'chat-list-empty-coach');
});
