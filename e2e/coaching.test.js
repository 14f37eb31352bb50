import { addDays } from '@matside/domain/dates';
import { addCheckIn, createCoachAndClient, replyToCheckIn } from '../backend/tests/support/coaching.js';
import { createClients } from '../backend/tests/support/social.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import { addPlan, assignPlan } from '../backend/tests/support/training.js';
import { openClientDetail } from './support/coaching.js';
import { expect, test } from './support/fixtures.js';

const fillCheckIn = async phone => {
    await phone.tap('Check in');
    await phone.getByRole('radio', '4, Good').click();
    await phone.getByRole('radio', '5, Fully').click();
    await phone.fill('Weight', '72,4');
};

test('a coach assigns one plan to every client in one action', async ({ server, openPhone }) => {
    const { coach } = await createCoachAndClient(server);
    await server.createClient({ coach, displayName: 'Priya' });
    await addPlan(coach, { title: 'Spring Strength' });
    const phone = await openPhone(coach);
    await expect(phone.getText('Needs a plan')).toHaveCount(2);

    await phone.tap('Assign a plan to Nora');
    await phone.getByRole('radio', /^Spring Strength/).click();
    await phone.tap('Select all');
    await phone.tap('Assign to 2 clients');

    await expect(phone.getText('Plan not started')).toHaveCount(2);
});

test('the dashboard renders a part of 400 clients and searches all of them', async ({
    server,
    openPhone,
}) => {
    const coach = await server.createCoach();
    for (let number = 1; number <= 400; number++) {
        await server.createClient({ coach, displayName: `Client ${String(number).padStart(3, '0')}` });
    }
    const phone = await openPhone(coach);
    await expect(phone.getText('400 of 400 clients')).toBeVisible();
    await expect(phone.getText('Client 400')).toHaveCount(0);

    await phone.fill('Search clients', '400');

    await expect(phone.getText('Client 400')).toBeVisible();
});

test('a regenerated connect code replaces the old one', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const phone = await openPhone(coach);
    await phone.tap('Invite a client');

    await phone.tap('Get a new code');
    await phone.tap('Replace code');

    await expect(phone.getText(new RegExp(coach.connectCode))).toHaveCount(0);
    const { connectCode } = await getBody(coach.get('/me'));
    await expect(phone.getText(connectCode).last()).toBeVisible();
});

test('a check-in written offline reaches the coach once online', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const phone = await openPhone(client);
    await fillCheckIn(phone);
    await phone.setAirplaneMode(true);
    await phone.tap('Send check-in');
    await expect(phone.getText('Pending')).toBeVisible();

    await phone.setAirplaneMode(false);

    await expect(phone.getText('Sent')).toBeVisible();
    expect(await listItems(coach, '/unreviewed-check-ins')).toMatchObject([
        { energy: 4, adherence: 5, weightKg: 72.4 },
    ]);
});

test('the weight of a check-in is also a measurement', async ({ server, openPhone }) => {
    const { client } = await createCoachAndClient(server);
    const phone = await openPhone(client);

    await fillCheckIn(phone);
    await phone.tap('Send check-in');

    await expect
        .poll(() => listItems(client, '/measurements'))
        .toMatchObject([{ type: 'weight', value: 72.4 }]);
});

test('a reply moves the coach straight to the next check-in', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    await addCheckIn(client, { note: 'Slept well' });
    await addCheckIn(await server.createClient({ coach, displayName: 'Priya' }), { note: 'Sore legs' });
    const phone = await openPhone(coach);
    await phone.tap('Start review');
    await expect(phone.getText('Slept well')).toBeVisible();

    await phone.fill('Your reply', 'Keep it up');
    await phone.tap('Send reply');

    await expect(phone.getText('Sore legs')).toBeVisible();
    await expect(phone.getField('Your reply')).toHaveValue('');
    await phone.tap('Mark as reviewed');
    await expect(phone.getText('All caught up')).toBeVisible();
});

test('a notification opens its subject and is then read', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const { id } = await addCheckIn(client);
    await getBody(coach.put(`/check-ins/${id}/review`, { text: 'Keep it up' }));
    const phone = await openPhone(client);

    await phone.tap('Notifications, 1 unread');
    await phone.tap(/^Theo replied to your check-in/);

    await expect(phone.getByRole('heading', 'Check-ins')).toBeVisible();
    await expect(phone.getText('Keep it up').last()).toBeVisible();
    await expect.poll(() => listItems(client, '/notifications')).toMatchObject([{ isRead: true }]);
});

test('the open dashboard drops a client who has disconnected', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const phone = await openPhone(coach);
    await phone.getText('Needs a plan').waitFor();

    await client.delete('/me/coach');

    await expect(phone.getText('No clients yet')).toBeVisible();
});

test('a filter assigns a plan to the clients who need one', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const plan = await addPlan(coach);
    await assignPlan(coach, client, plan);
    await createClients(server, coach, 9);
    const phone = await openPhone(coach);

    await phone.getByRole('radio', 'Needs a plan · 9').click();
    await phone.tap('Assign to all');
    await phone.getByRole('radio', /^Home Strength/).click();
    await phone.tap('Assign to 9 clients');

    await expect(phone.getByRole('radio', 'On track · 10')).toBeVisible();
    await expect(phone.getByRole('radio', 'All · 10')).toBeChecked();
});

test('a filter addresses a message to the clients that it matches', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    await assignPlan(coach, client, await addPlan(coach));
    await createClients(server, coach, 9);
    const phone = await openPhone(coach);

    await phone.getByRole('radio', 'On track · 1').click();
    await phone.tap('Message all');
    await phone.fill('Message', 'Great week');
    await phone.tap('Send to 1 client');

    await expect
        .poll(() => listItems(client, '/threads'))
        .toMatchObject([{ lastMessage: { text: 'Great week' } }]);
});

test('a reply that fails to send stays typed and sends on retry', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    await addCheckIn(client);
    const phone = await openPhone(coach);
    await phone.tap('Start review');
    await phone.fill('Your reply', 'Keep it up');
    await phone.setAirplaneMode(true);
    await phone.tap('Send reply');
    await phone.getText(/We couldn’t reach Matside/).waitFor();

    await phone.setAirplaneMode(false);
    await phone.tap('Send reply');

    await expect
        .poll(() => listItems(client, '/check-ins'))
        .toMatchObject([{ reply: { text: 'Keep it up' } }]);
});

test('a check-in that arrives does not replace the one being answered', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const otherClient = await server.createClient({ coach, displayName: 'Priya' });
    await addCheckIn(client);
    await addCheckIn(otherClient);
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Review');
    await phone.tap('Mark as reviewed');
    await phone.getText('1 reviewed · 1 to go').waitFor();
    await phone.fill('Your reply', 'Keep it up');

    await addCheckIn(client, { date: addDays(server.getToday(), -2) });

    await expect(phone.getText('1 reviewed · 2 to go')).toBeVisible();
    await expect(phone.getField('Your reply')).toHaveValue('Keep it up');
});

test('a coach corrects a reply after the review', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    await replyToCheckIn(coach, await addCheckIn(client), 'Keep it pu');
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Check-ins');

    await phone.tap('Edit reply');
    await phone.fill('Your reply', 'Keep it up');
    await phone.tap('Save reply');

    await expect
        .poll(() => listItems(client, '/check-ins'))
        .toMatchObject([{ reply: { text: 'Keep it up' } }]);
});

test('Mark all as read clears every unread notification', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    await addCheckIn(client);
    await addCheckIn(await server.createClient({ coach, displayName: 'Priya' }));
    const phone = await openPhone(coach);
    await phone.tap('Notifications, 2 unread');

    await phone.tap('Mark all as read');

    await expect(phone.getText('2 unread')).toHaveCount(0);
    await expect(phone.getField('Unread')).toHaveCount(0);
    expect(await listItems(coach, '/notifications')).toMatchObject([{ isRead: true }, { isRead: true }]);
});
