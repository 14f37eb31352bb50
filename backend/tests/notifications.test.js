import { randomUUID } from 'node:crypto';
import { MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { describe, expect, test } from 'vitest';
import { runJob as removeOldNotifications } from '../src/jobs/removeOldNotifications.js';
import { addCheckIn, addLogComment, createCoachAndClient, replyToCheckIn } from './support/coaching.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addExercise, addLog, addPlan, assignPlan } from './support/training.js';

const server = await setUpServer();

const listNotifications = user => listItems(user, '/notifications');

const getUnreadCount = async user => (await getBody(user.get('/snapshot'))).unreadNotificationCount;

/** Logs 60 kg and then 65 kg of `exerciseCount` exercises, and returns the second log. */
const logNewBests = async ({ coach, client }, exerciseCount) => {
    const exercises = await Promise.all(Array.from({ length: exerciseCount }, () => addExercise(coach)));
    const logWeight = (weightKg, daysAgo) =>
        addLog(client, {
            startedAt: new Date(Date.now() - daysAgo * MILLISECONDS_PER_DAY).toISOString(),
            sets: exercises.map(({ id }) => ({ exerciseId: id, reps: 5, weightKg })),
        });
    await logWeight(60, 2);
    return logWeight(65, 1);
};

describe('a client is notified', () => {
    test('of an assigned plan, once', async () => {
        const { coach, client } = await createCoachAndClient(server);
        const plan = await addPlan(coach);

        await assignPlan(coach, client, plan);
        await getBody(coach.post('/plan-assignments', { planId: plan.id, clientIds: [client.id] }));

        expect(await listNotifications(client)).toMatchObject([
            { kind: 'planAssigned', senderName: 'Theo', subjectId: plan.id, subjectTitle: 'Home Strength' },
        ]);
    });

    test('of an activity that the coach schedules, and not of their own', async () => {
        const { coach, client } = await createCoachAndClient(server);
        const activity = { userId: client.id, date: server.getToday(), durationMinutes: 30 };

        await getBody(client.post('/scheduled-items', { ...activity, id: randomUUID(), title: 'Swim' }));
        await getBody(coach.post('/scheduled-items', { ...activity, id: randomUUID(), title: 'Walk' }));

        expect(await listNotifications(client)).toMatchObject([
            { kind: 'activityScheduled', subjectTitle: 'Walk' },
        ]);
    });

    test('of a comment', async () => {
        const { coach, client } = await createCoachAndClient(server);
        const log = await addLog(client);

        await addLogComment(coach, log, 'Add 2 kg');

        expect(await listNotifications(client)).toMatchObject([
            { kind: 'logComment', subjectId: log.id, excerpt: 'Add 2 kg' },
        ]);
    });

    test('of a check-in reply, and not again when it is repeated', async () => {
        const { coach, client } = await createCoachAndClient(server);
        const checkIn = await addCheckIn(client);

        await replyToCheckIn(coach, checkIn);
        await replyToCheckIn(coach, checkIn);

        expect(await listNotifications(client)).toMatchObject([
            { kind: 'checkInReply', subjectId: checkIn.id },
        ]);
    });
});

describe('a coach is notified', () => {
    test('of a check-in', async () => {
        const { coach, client } = await createCoachAndClient(server);

        await addCheckIn(client);

        expect(await listNotifications(coach)).toMatchObject([
            { kind: 'checkIn', clientId: client.id, senderName: 'Nora', isRead: false },
        ]);
    });

    test('of a client who connects', async () => {
        const coach = await server.createCoach();
        const client = await server.createClient();

        await getBody(client.put('/me/coach', { connectCode: coach.connectCode }));

        expect(await listNotifications(coach)).toMatchObject([
            { kind: 'clientConnected', clientId: client.id },
        ]);
    });

    test('once of all the bests of a log', async () => {
        const users = await createCoachAndClient(server);

        const log = await logNewBests(users, 2);

        expect(await listNotifications(users.coach)).toMatchObject([
            { kind: 'personalBest', subjectId: log.id, best: { value: 65, otherCount: 1 } },
        ]);
    });
});

describe('a notification is removed', () => {
    test('with the log of a mistaken best', async () => {
        const users = await createCoachAndClient(server);
        const log = await logNewBests(users, 1);

        await getBody(users.client.delete(`/logs/${log.id}`));

        expect(await listNotifications(users.coach)).toEqual([]);
    });

    test('with its assignment', async () => {
        const { coach, client } = await createCoachAndClient(server);
        const enrollment = await assignPlan(coach, client, await addPlan(coach));

        await getBody(coach.delete(`/enrollments/${enrollment.id}`));

        expect(await listNotifications(client)).toEqual([]);
    });

    test('after 90 days', async () => {
        const { coach, client } = await createCoachAndClient(server);
        await addCheckIn(client);
        server.clock.advance(91 * MILLISECONDS_PER_DAY);

        await removeOldNotifications(server.context);

        expect(await listNotifications(coach)).toEqual([]);
    });
});

describe('the unread count', () => {
    const createTwoCheckIns = async () => {
        const { coach, client } = await createCoachAndClient(server);
        await addCheckIn(client);
        return { coach, client, checkIn: await addCheckIn(client) };
    };

    test('falls when one subject is read', async () => {
        const { coach, checkIn } = await createTwoCheckIns();

        await getBody(coach.post('/notifications/read', { subjectId: checkIn.id }));

        expect(await getUnreadCount(coach)).toBe(1);
    });

    test('falls when a check-in is reviewed', async () => {
        const { coach, checkIn } = await createTwoCheckIns();

        await replyToCheckIn(coach, checkIn);

        expect(await getUnreadCount(coach)).toBe(1);
    });

    test('is 0 after marking all as read', async () => {
        const { coach } = await createTwoCheckIns();

        expect(await getBody(coach.post('/notifications/read', {}))).toEqual({ unreadNotificationCount: 0 });
    });

    test('is not changed by another user', async () => {
        const { coach, client, checkIn } = await createTwoCheckIns();

        await getBody(client.post('/notifications/read', { subjectId: checkIn.id }));

        expect(await getUnreadCount(coach)).toBe(2);
    });
});
