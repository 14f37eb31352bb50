import { randomUUID } from 'node:crypto';
import { addDays, MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { describe, expect, test, vi } from 'vitest';
import { summarizeClients } from '../src/services/clients.js';
import { markOverdueItemsMissed } from '../src/services/schedule.js';
import { addCheckIn, createCoachAndClient, getClientSummary, replyToCheckIn } from './support/coaching.js';
import { addHabit, addMeal, checkHabit } from './support/nutrition.js';
import { addGoal, addMeasurement, addPhoto } from './support/progress.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addLog, addPlan, assignPlan, listSchedule, startPlan } from './support/training.js';

const server = await setUpServer();

/** Starts a plan with one workout a week, and lets the overdue ones become missed. */
const startWeeklyPlan = async ({ coach, client }, { weeks, daysAgo }) => {
    const plan = await addPlan(coach, { weeks, dayNumbers: [1] });
    await startPlan(coach, client, plan, addDays(server.getToday(), -daysAgo));
    await markOverdueItemsMissed(server.context);
    return listSchedule(client);
};

describe('compliance', () => {
    test('counts the done and missed items of the last 28 days only', async () => {
        const users = await createCoachAndClient(server);
        const items = await startWeeklyPlan(users, { weeks: 8, daysAgo: 31 });
        for (const item of items.slice(0, 4)) {
            await addLog(users.client, { scheduledItemId: item.id });
        }

        expect(await getClientSummary(users.coach, users.client)).toMatchObject({
            doneCount: 3,
            missedCount: 1,
            compliancePercent: 75,
        });
    });

    test('has no figure when nothing is done or missed', async () => {
        const { coach, client } = await createCoachAndClient(server);

        expect((await getClientSummary(coach, client)).compliancePercent).toBeNull();
    });
});

describe('last activity', () => {
    const sendChatText = client =>
        server.pool.query(
            `INSERT INTO messages (thread_id, sequence_number, sender_id, client_id, text, sent_at)
            SELECT id, 1, client_id, 'first', 'Hello', now() FROM threads WHERE client_id = $1`,
            [client.id],
        );

    test.each([
        ['log', client => addLog(client)],
        ['meal', client => addMeal(client)],
        ['habitCheck', async client => checkHabit(client, await addHabit(client), server.getToday())],
        ['measurement', client => addMeasurement(client)],
        ['message', sendChatText],
        ['checkIn', client => addCheckIn(client)],
    ])('a %s after an older log is the last activity', async (kind, addRecord) => {
        const { coach, client } = await createCoachAndClient(server);
        await addLog(client, { startedAt: new Date(Date.now() - 2 * MILLISECONDS_PER_DAY).toISOString() });

        await addRecord(client);

        const { lastActivity } = await getClientSummary(coach, client);
        expect(lastActivity.kind).toBe(kind);
        expect(Date.parse(lastActivity.occurredAt)).toBeGreaterThan(Date.now() - MILLISECONDS_PER_DAY);
    });

    test('a device sync is not activity', async () => {
        const { coach, client } = await createCoachAndClient(server);

        await addLog(client, { source: 'device' });
        await addMeal(client, { source: 'device' });
        await addMeasurement(client, { source: 'device' });
        await getBody(
            client.post('/daily-metrics', { date: server.getToday(), source: 'appleHealth', steps: 8000 }),
        );

        expect((await getClientSummary(coach, client)).lastActivity).toBeNull();
    });
});

describe('attention reasons', () => {
    const listReasons = async ({ coach, client }) => (await getClientSummary(coach, client)).attentionReasons;

    test('a new client needs a plan', async () => {
        expect(await listReasons(await createCoachAndClient(server))).toEqual(['noPlan']);
    });

    test('missed workouts give low compliance', async () => {
        const users = await createCoachAndClient(server);
        await startWeeklyPlan(users, { weeks: 8, daysAgo: 10 });

        expect(await listReasons(users)).toEqual(['lowCompliance']);
    });

    test('five days without activity make a client inactive', async () => {
        const users = await createCoachAndClient(server);
        await assignPlan(users.coach, users.client, await addPlan(users.coach));

        server.clock.advance(5.1 * MILLISECONDS_PER_DAY);

        expect(await listReasons(users)).toEqual(['inactive']);
    });

    test('a plan whose last workout is in 7 days is ending', async () => {
        const users = await createCoachAndClient(server);
        await startWeeklyPlan(users, { weeks: 2, daysAgo: 0 });

        expect(await listReasons(users)).toEqual(['planEnding']);
    });

    test('a check-in is a reason until it is reviewed', async () => {
        const users = await createCoachAndClient(server);
        const checkIn = await addCheckIn(users.client);
        expect(await listReasons(users)).toContain('checkIn');

        await replyToCheckIn(users.coach, checkIn);

        expect(await listReasons(users)).not.toContain('checkIn');
    });
});

test('the dashboard runs two statements for any number of clients', async () => {
    const coach = await server.createCoach();
    await Promise.all(Array.from({ length: 12 }, () => server.createClient({ coach })));
    const pool = { query: vi.fn(statement => server.pool.query(statement)) };

    const clients = await summarizeClients({ ...server.context, pool }, coach);

    expect(clients).toHaveLength(12);
    expect(pool.query).toHaveBeenCalledTimes(2);
});

test('a client in a zone that PostgreSQL does not know gets their local date', async () => {
    const { coach, client } = await createCoachAndClient(server, { timezone: 'US/Pacific-New' });
    server.clock.setTime('2026-06-10T03:00:00Z');

    expect((await getClientSummary(coach, client)).today).toBe('2026-06-09');
});

test('a client cannot list clients', async () => {
    const { client } = await createCoachAndClient(server);

    expect((await client.get('/clients')).status).toBe(403);
});

describe('client detail', () => {
    const getDetail = ({ coach, client }) => getBody(coach.get(`/clients/${client.id}`));

    test('shows the injuries and equipment that the client entered', async () => {
        const profile = { injuries: 'Left knee', equipment: ['kettlebell'] };

        expect(await getDetail(await createCoachAndClient(server, profile))).toMatchObject(profile);
    });

    test('summarizes weight, meals and habits of the current day', async () => {
        const users = await createCoachAndClient(server);
        const today = server.getToday();
        await addMeasurement(users.client, { value: 68.4 });
        await addGoal(users.client);
        await addMeal(users.client, { date: today, kcal: 400 });
        await addMeal(users.client, { date: addDays(today, -1) });
        await checkHabit(users.client, await addHabit(users.client), today);

        expect((await getDetail(users)).tracking).toMatchObject({
            weightKg: 68.4,
            goalWeightKg: 66,
            nutrition: { mealCount: 1, kcal: 400 },
            habits: [{ title: 'Morning walk', isMet: true, currentStreak: 1 }],
        });
    });

    test('does not count a private photo', async () => {
        const users = await createCoachAndClient(server);
        await addPhoto(server, users.client, { date: server.getToday() });
        await addPhoto(server, users.client, { date: server.getToday(), sharedWithCoach: true });

        expect((await getDetail(users)).tracking.sharedPhotoCount).toBe(1);
    });

    test('returns the latest saved note', async () => {
        const users = await createCoachAndClient(server);

        for (const text of ['Prefers mornings', 'Prefers evenings']) {
            await getBody(users.coach.put(`/clients/${users.client.id}/note`, { text }));
        }

        expect((await getDetail(users)).note).toBe('Prefers evenings');
    });

    test('a coach is not their own client', async () => {
        const coach = await server.createCoach();

        expect((await coach.get(`/clients/${coach.id}/logs`)).status).toBe(404);
    });
});

describe('assigning a plan to several clients', () => {
    const createPractice = async () => {
        const coach = await server.createCoach();
        const clients = await Promise.all([1, 2, 3].map(() => server.createClient({ coach })));
        return { coach, clients, clientIds: clients.map(({ id }) => id), plan: await addPlan(coach) };
    };

    test('gives each client an enrollment with the status assigned', async () => {
        const { coach, clients, clientIds, plan } = await createPractice();

        await getBody(coach.post('/plan-assignments', { planId: plan.id, clientIds }));

        for (const client of clients) {
            expect(await listItems(client, '/enrollments')).toMatchObject([
                { planId: plan.id, status: 'assigned', assignedBy: coach.id },
            ]);
        }
    });

    test('skips a client who has the plan open', async () => {
        const { coach, clients, clientIds, plan } = await createPractice();
        await assignPlan(coach, clients[0], plan);

        const result = await getBody(coach.post('/plan-assignments', { planId: plan.id, clientIds }));

        expect(result.skippedClientIds).toEqual([clients[0].id]);
        expect(result.assignedClientIds).toHaveLength(2);
    });

    test('skips a client who follows a customized copy of the plan', async () => {
        const { coach, clients, clientIds, plan } = await createPractice();
        const enrollment = await startPlan(coach, clients[0], plan, server.getToday());
        await getBody(
            coach.put(`/enrollments/${enrollment.id}/plan`, { ...plan, days: plan.days.slice(0, -1) }),
        );

        const result = await getBody(coach.post('/plan-assignments', { planId: plan.id, clientIds }));

        expect(result.skippedClientIds).toEqual([clients[0].id]);
    });

    test('assigns nothing when one id is not a client of the caller', async () => {
        const { coach, clients, clientIds, plan } = await createPractice();

        const response = await coach.post('/plan-assignments', {
            planId: plan.id,
            clientIds: [...clientIds, randomUUID()],
        });

        expect(response.status).toBe(404);
        expect(await listItems(clients[0], '/enrollments')).toEqual([]);
    });

    test('refuses the plan of another coach', async () => {
        const { coach, clientIds } = await createPractice();
        const otherPlan = await addPlan(await server.createCoach());

        expect((await coach.post('/plan-assignments', { planId: otherPlan.id, clientIds })).status).toBe(404);
    });
});
