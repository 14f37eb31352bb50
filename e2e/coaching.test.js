import { addDays } from '@matside/domain/dates';
import { addCheckIn, createCoachAndClient } from '../backend/tests/support/coaching.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import { addLog, addPlan, listSchedule, startPlan } from '../backend/tests/support/training.js';
import { expect, test } from './support/fixtures.js';

const openClientDetail = async (openPhone, coach) => {
    const phone = await openPhone(coach);
    await phone.tap(/^Nora/);
    return phone;
};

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

test('a note that fails to save stays typed and saves on retry', async ({ server, openPhone }) => {
    const { coach } = await createCoachAndClient(server);
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Add notes');
    await phone.fill('Notes', 'Prefers mornings');
    await phone.setAirplaneMode(true);
    await phone.tap('Save');
    await expect(phone.getText(/We couldn’t reach Matside/)).toBeVisible();

    await phone.setAirplaneMode(false);
    await phone.tap('Save');

    await expect(phone.getByRole('button', 'Edit notes')).toBeVisible();
    await expect(phone.getText('Prefers mornings').first()).toBeVisible();
});

test('a coach schedules an activity for a client', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Schedule');
    await phone.tap('Schedule an activity');

    await phone.fill('Activity', 'Hill walk');
    await phone.tap('Save');

    await expect(phone.getByRole('button', /^Hill walk/)).toBeVisible();
    expect(await listSchedule(client)).toMatchObject([
        { title: 'Hill walk', time: '18:00', durationMinutes: 30 },
    ]);
});

test('a coach moves a client’s workout', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const plan = await addPlan(coach, { weeks: 1, dayNumbers: [3] });
    await startPlan(coach, client, plan, server.getToday());
    const date = addDays(server.getToday(), 5);
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Schedule');

    await phone.tap(/^Legs & Core/);
    await phone.pickValue(date);

    await expect.poll(() => listSchedule(client)).toMatchObject([{ date }]);
});

test('Customize opens the running plan of that client', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    await startPlan(coach, client, await addPlan(coach), server.getToday());
    const phone = await openClientDetail(openPhone, coach);

    await phone.tap('Customize');

    await expect(phone.getByRole('radio', /^Week 1, day 1/)).toBeVisible();
});

test('disconnecting removes the client from the dashboard', async ({ server, openPhone }) => {
    const { coach } = await createCoachAndClient(server);
    const phone = await openClientDetail(openPhone, coach);

    await phone.tap('More actions');
    await phone.tap('Disconnect');
    await phone.tap('Yes, disconnect');

    await expect(phone.getText('No clients yet')).toBeVisible();
});

test('an open Client Detail stops showing a client who has disconnected', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    await addLog(client, { title: 'Morning session' });
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Personal bests');

    await getBody(client.delete('/me/coach'));
    await phone.tap('Back');

    await expect(phone.getText('No longer your client')).toBeVisible();
    await expect(phone.getText('Morning session')).toHaveCount(0);
});

test('an open workout says that the client has deleted it', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const log = await addLog(client, { title: 'Morning run' });
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap(/^Morning run/);
    await phone.getText('Comments').waitFor();

    await client.delete(`/logs/${log.id}`);

    await expect(phone.getText('This workout isn’t available')).toBeVisible();
});

test('the open dashboard drops a client who has disconnected', async ({ server, openPhone }) => {
    const { coach, client } = await createCoachAndClient(server);
    const phone = await openPhone(coach);
    await phone.getText('Needs a plan').waitFor();

    await client.delete('/me/coach');

    await expect(phone.getText('No clients yet')).toBeVisible();
});
