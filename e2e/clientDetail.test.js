import { randomUUID } from 'node:crypto';
import { addDays } from '@matside/domain/dates';
import { createCoachAndClient } from '../backend/tests/support/coaching.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import { addLog, addPlan, listSchedule, startPlan } from '../backend/tests/support/training.js';
import { dropNextPostResponse, openClientDetail } from './support/coaching.js';
import { expect, test } from './support/fixtures.js';

/** Opens the form of an activity, "Hill walk", that is on the client's schedule. */
const openActivity = async (server, openPhone) => {
    const { coach, client } = await createCoachAndClient(server);
    const activity = { title: 'Hill walk', date: addDays(server.getToday(), 1), durationMinutes: 30 };
    await getBody(client.post('/scheduled-items', { id: randomUUID(), ...activity }));
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Schedule');
    await phone.tap(/^Hill walk/);
    return { phone, client };
};

const openRunningPlan = async (server, openPhone) => {
    const { coach, client } = await createCoachAndClient(server);
    await startPlan(coach, client, await addPlan(coach), addDays(server.getToday(), 1));
    return { phone: await openClientDetail(openPhone, coach), client };
};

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

    await phone.tap(/^Move Legs & Core/);
    await phone.pickValue(date);

    await expect.poll(() => listSchedule(client)).toMatchObject([{ date }]);
});

test('a move that fails says so', async ({ server, openPhone }) => {
    const { phone } = await openRunningPlan(server, openPhone);
    await phone.tap('Schedule');
    await phone.tap(/^Move Legs & Core/);
    await phone.setAirplaneMode(true);

    await phone.pickValue(addDays(server.getToday(), 2));

    await expect(phone.getText(/We couldn’t reach Matside/)).toBeVisible();
});

test('disconnecting removes the client from the dashboard', async ({ server, openPhone }) => {
    const { coach } = await createCoachAndClient(server);
    const phone = await openClientDetail(openPhone, coach);

    await phone.tap('More actions');
    await phone.tap('Disconnect');
    await phone.tap('Yes, disconnect');

    await expect(phone.getText('No clients yet')).toBeVisible();
});

test('a disconnect that fails says so and keeps the client', async ({ server, openPhone }) => {
    const { coach } = await createCoachAndClient(server);
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('More actions');
    await phone.tap('Disconnect');
    await phone.setAirplaneMode(true);

    await phone.tap('Yes, disconnect');

    await expect(phone.getText(/We couldn’t reach Matside/)).toBeVisible();
    await expect(phone.getByRole('button', 'More actions')).toBeVisible();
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

test('a coach edits a client’s activity', async ({ server, openPhone }) => {
    const { phone, client } = await openActivity(server, openPhone);

    await phone.fill('Duration', '45');
    await phone.tap('Save');

    await expect(phone.getByRole('button', /^Hill walk.*45 min/)).toBeVisible();
    expect(await listSchedule(client)).toMatchObject([{ durationMinutes: 45 }]);
});

test('a coach deletes a client’s activity', async ({ server, openPhone }) => {
    const { phone, client } = await openActivity(server, openPhone);

    await phone.tap('Delete');
    await phone.tap('Delete activity');

    await expect(phone.getText('Nothing scheduled')).toBeVisible();
    expect(await listSchedule(client)).toEqual([]);
});

test('an activity edited after a lost response is stored once, with the edit', async ({
    server,
    openPhone,
}) => {
    const { coach, client } = await createCoachAndClient(server);
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Schedule');
    await phone.tap('Schedule an activity');
    await phone.fill('Activity', 'Walk');
    await dropNextPostResponse(phone, '**/scheduled-items');
    await phone.tap('Save');
    await phone.getText(/We couldn’t reach Matside/).waitFor();

    await phone.fill('Activity', 'Hill walk');
    await phone.tap('Save');

    await expect.poll(() => listSchedule(client)).toMatchObject([{ title: 'Hill walk' }]);
});

test('a habit edited after a lost response is assigned once, with the edit', async ({
    server,
    openPhone,
}) => {
    const { coach, client } = await createCoachAndClient(server);
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap('Assign habit');
    await phone.fill('Habit name', 'Walk');
    await dropNextPostResponse(phone, '**/habit-assignments');
    await phone.tap('Assign to 1 client');
    await phone.getText(/We couldn’t reach Matside/).waitFor();

    await phone.fill('Habit name', 'Evening walk');
    await phone.tap('Assign to 1 client');

    await expect.poll(() => listItems(client, '/habits')).toMatchObject([{ title: 'Evening walk' }]);
});

test('a workout of the schedule opens with its exercises', async ({ server, openPhone }) => {
    const { phone } = await openRunningPlan(server, openPhone);
    await phone.tap('Schedule');

    await phone.tap(/^Legs & Core/);

    await expect(phone.getByRole('button', /^Back squat/)).toBeVisible();
});

test('End plan empties the client’s schedule', async ({ server, openPhone }) => {
    const { phone, client } = await openRunningPlan(server, openPhone);

    await phone.tap('End plan');
    await phone.tap('End plan now');

    await expect(phone.getText('No plan right now')).toBeVisible();
    expect(await listSchedule(client)).toEqual([]);
});

test('End plan reports a failure and keeps the plan', async ({ server, openPhone }) => {
    const { phone } = await openRunningPlan(server, openPhone);
    await phone.tap('End plan');
    await phone.setAirplaneMode(true);

    await phone.tap('End plan now');

    await expect(phone.getText(/We couldn’t reach Matside/)).toBeVisible();
    await expect(phone.getText('0 done · 0 missed')).toBeVisible();
});

test('a customized plan that fails to save stays edited and saves on retry', async ({
    server,
    openPhone,
}) => {
    const { phone, client } = await openRunningPlan(server, openPhone);
    await phone.tap('Customize');
    await phone.tap('Rest day');
    await phone.setAirplaneMode(true);
    await phone.tap('Save');
    await phone.getText(/We couldn’t reach Matside/).waitFor();

    await phone.setAirplaneMode(false);
    await phone.tap('Save');

    await expect.poll(() => listSchedule(client)).toHaveLength(5);
});
