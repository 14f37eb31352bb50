import { endConnection } from '../../backend/src/services/coachConnections.js';
import { createImage } from '../../backend/tests/support/media.js';
import {
    connectUser,
    createConversation,
    createGroup,
    insertMessageHistory,
    sendText,
} from '../../backend/tests/support/social.js';
import { listItems } from '../../backend/tests/support/responses.js';
import { addLog } from '../../backend/tests/support/training.js';
import { attachPhoto, getBubbles, openCommunity, openThread, submitMessage } from '../support/social.js';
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
});

test('chat of a coach', async ({ demoUsers: { theo }, openPhone, capture }) => {
    const phone = await openPhone(theo);
    await phone.openTab('Messages');
    await capture(phone, 'chat-list-coach');
    await phone.tap(/^Lena,/);
    await capture(phone, 'chat-thread-empty');
    await phone.tap('Back');
    await phone.tap('Message several clients');
    await phone.fill('Message', 'New plans arrive on Monday.');
    await phone.getByRole('checkbox', 'Jonas').click();
    await capture(phone, 'chat-broadcast');
});

test('chat states', async ({ server, openPhone, capture }) => {
    const { coach, client, threadId } = await createConversation(server);
    await insertMessageHistory(server, threadId, 2);
    const log = await addLog(client, { title: 'Legs & Core', durationSec: 1908 });
    await sendText(await connectUser(server, client), threadId, 'Done!', { logId: log.id });
    const phone = await openPhone(client);
    await phone.page.route('**/messages?*', () => {});
    await openThread(phone, 'Theo');
    await capture(phone, 'chat-thread-loading');
    await phone.page.route('**/messages?*', route => route.abort());
    await phone.relaunch();
    await openThread(phone, 'Theo');
    await capture(phone, 'chat-thread-error');
    await phone.page.unrouteAll();
    await phone.tap('Try again');
    await getBubbles(phone, 'Done!').waitFor();
    await phone.setAirplaneMode(true);
    await submitMessage(phone, 'Theo', 'One last question');
    await endConnection(server.context, { clientId: client.id, coachId: coach.id });
    await phone.setAirplaneMode(false);
    await phone.getText('Former coach').waitFor();
    await capture(phone, 'chat-thread-closed');

    const newPhone = await openPhone(await server.createClient());
    await newPhone.tap('Messages');
    await capture(newPhone, 'chat-list-empty');

    const newCoachPhone = await openPhone(await server.createCoach());
    await newCoachPhone.openTab('Messages');
    await capture(newCoachPhone, 'chat-list-empty-coach');
    await newCoachPhone.openTab('Community');
    await capture(newCoachPhone, 'community-no-groups-coach');
    await newCoachPhone.tap('Create a group');
    await newCoachPhone.tap('Create group');
    await capture(newCoachPhone, 'community-group-form-error');
});

test('communities of a client', async ({ demoUsers: { nora, oskar }, openPhone, capture }) => {
    await nora.put(`/blocked-members/${oskar.id}`);
    const phone = await openCommunity(openPhone, nora);
    await phone.getText(/meal prep/).waitFor();
    await capture(phone, 'community-feed');
    await phone.tap('Options for Priya’s post');
    await capture(phone, 'community-post-menu');
    await phone.tap('Close');
    await phone.getText('2 comments').first().click();
    await capture(phone, 'community-post');
    await phone.tap('Back');
    await phone.tap('All groups');
    await capture(phone, 'community-groups');
    await phone.tap('Blocked members');
    await capture(phone, 'community-blocked');
    await phone.relaunch();
    await phone.openTab('Community');
    await phone.tap('Share with the group');
    await phone.setAirplaneMode(true);
    await phone.fill('Your post', 'Trained in a hotel room today.');
    await capture(phone, 'community-post-form');
    await phone.tap('Post');
    await capture(phone, 'community-offline');
});

test('communities of a coach', async ({ demoUsers: { theo }, openPhone, capture }) => {
    const phone = await openCommunity(openPhone, theo);
    await phone.getText(/meal prep/).waitFor();
    await capture(phone, 'community-feed-coach');
    await phone.tap('Review');
    await capture(phone, 'community-reports');
    await phone.tap('Remove post');
    await capture(phone, 'community-remove-post');
    await phone.tap('Cancel');
    await phone.tap('Back');
    await phone.tap('All groups');
    await capture(phone, 'community-groups-coach');
    await phone.tap('Edit Morning Movers');
    await capture(phone, 'community-group-form');
});

test('community states', async ({ server, openPhone, capture }) => {
    const { coach } = await createGroup(server, [], { isOpen: true });
    const phone = await openCommunity(openPhone, await server.createClient({ coach }));
    await capture(phone, 'community-no-groups');
    await phone.page.route('**/posts?*', route => route.abort());
    await phone.tap('Join Morning Movers');
    await capture(phone, 'community-feed-error');
    await phone.page.unrouteAll();
    await phone.tap('Try again');
    await capture(phone, 'community-feed-empty');
    await phone.tap('All groups');
    await phone.tap('Blocked members');
    await capture(phone, 'community-blocked-empty');

    const beforeLaunch = page => page.route('**/posts?*', () => {});
    const coachPhone = await openPhone(coach, { beforeLaunch });
    await coachPhone.openTab('Community');
    await capture(coachPhone, 'community-feed-loading');
    await coachPhone.tap('All groups');
    await coachPhone.tap(/^Reports/);
    await capture(coachPhone, 'community-reports-empty');
});
