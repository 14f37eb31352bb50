import { addDays } from '@matside/domain/dates';
import { expect, test } from 'vitest';
import {
    addCheckIn,
    buildCheckIn,
    createCoachAndClient,
    replyToCheckIn,
    switchCoach,
} from './support/coaching.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();

const getDateDaysAgo = dayCount => addDays(server.getToday(), -dayCount);

test('the coach reads the answers and the change in weight', async () => {
    const { coach, client } = await createCoachAndClient(server);
    await addCheckIn(client, { date: getDateDaysAgo(7), weightKg: 69 });

    await addCheckIn(client, { weightKg: 68.4, energy: 2, adherence: 3, note: 'Tired' });

    const [latest] = await listItems(coach, `/check-ins?userId=${client.id}`);
    expect(latest).toMatchObject({
        weightKg: 68.4,
        previousWeightKg: 69,
        energy: 2,
        adherence: 3,
        note: 'Tired',
    });
});

test('a replayed check-in is stored once', async () => {
    const { client } = await createCoachAndClient(server);
    const { id } = await addCheckIn(client);

    await addCheckIn(client, { id, energy: 1 });

    expect(await listItems(client, '/check-ins')).toMatchObject([{ id, energy: 4 }]);
});

test.each([
    ['weightKg', 500],
    ['energy', 0],
    ['adherence', 6],
    ['date', '2999-01-01'],
])('%s=%s is rejected with a field error', async (field, value) => {
    const { client } = await createCoachAndClient(server);

    const response = await client.post('/check-ins', buildCheckIn({ [field]: value }));

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.errors)).toEqual([field]);
});

test('the review queue lists the check-ins of all clients, oldest first', async () => {
    const { coach, client } = await createCoachAndClient(server);
    await addCheckIn(await server.createClient({ coach, displayName: 'Priya' }));
    server.clock.advance(1000);
    await addCheckIn(client);

    const queue = await listItems(coach, '/unreviewed-check-ins');

    expect(queue.map(checkIn => checkIn.clientName)).toEqual(['Priya', 'Nora']);
});

test('a reply reaches the snapshot of the client', async () => {
    const { coach, client } = await createCoachAndClient(server);

    await replyToCheckIn(coach, await addCheckIn(client), 'Sleep first');

    const { checkIns } = await getBody(client.get('/snapshot'));
    expect(checkIns.items).toMatchObject([{ reply: { text: 'Sleep first', coachName: 'Theo' } }]);
});

test('a review without text leaves the queue and stores no reply', async () => {
    const { coach, client } = await createCoachAndClient(server);

    const reviewed = await replyToCheckIn(coach, await addCheckIn(client), ' ');

    expect(reviewed.reply).toBeNull();
    expect(await listItems(coach, '/unreviewed-check-ins')).toEqual([]);
});

test('a client cannot review their own check-in', async () => {
    const { client } = await createCoachAndClient(server);
    const { id } = await addCheckIn(client);

    expect((await client.put(`/check-ins/${id}/review`, { text: 'Well done' })).status).toBe(403);
});

test('a check-in that syncs after a change of coach is kept and reaches no coach', async () => {
    const { client } = await createCoachAndClient(server);
    const nextCoach = await switchCoach(server, client);

    await addCheckIn(client, { connectionId: client.coachConnectionId });

    expect(await listItems(client, '/check-ins')).toHaveLength(1);
    expect(await listItems(nextCoach, '/unreviewed-check-ins')).toEqual([]);
});

test('the connectionId of another client does not reach that client’s coach', async () => {
    const { client } = await createCoachAndClient(server);
    const other = await createCoachAndClient(server);

    await addCheckIn(client, { connectionId: other.client.coachConnectionId });

    expect(await listItems(other.coach, '/unreviewed-check-ins')).toEqual([]);
});
