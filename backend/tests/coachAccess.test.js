import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
    addCheckIn,
    addLogComment,
    createCoachAndClient,
    replyToCheckIn,
    switchCoach,
} from './support/coaching.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addExercise, addLog, addPlan, startPlan } from './support/training.js';

const server = await setUpServer();

/** A client who follows a plan, with a log, comments both ways, a note, and check-ins with and without a reply. */
const createCoachingHistory = async () => {
    const { coach, client } = await createCoachAndClient(server);
    const exercise = await addExercise(coach);
    const plan = await addPlan(coach);
    const enrollment = await startPlan(coach, client, plan, server.getToday());
    const log = await addLog(client, { sets: [{ exerciseId: exercise.id, reps: 5, weightKg: 60 }] });
    const comment = await addLogComment(coach, log);
    await addLogComment(client, log, 'Thanks');
    await replyToCheckIn(coach, await addCheckIn(client, { weightKg: 70 }));
    const checkIn = await addCheckIn(client);
    await getBody(coach.put(`/clients/${client.id}/note`, { text: 'Prefers mornings' }));
    return { coach, client, exercise, plan, enrollment, log, comment, checkIn };
};

const listReadPaths = ({ client, log, exercise }) => [
    `/clients/${client.id}`,
    `/clients/${client.id}/logs`,
    `/logs/${log.id}`,
    `/logs/${log.id}/comments`,
    `/performances?userId=${client.id}&exerciseId=${exercise.id}`,
    ...['logs', 'enrollments', 'scheduled-items', 'personal-bests', 'badges', 'check-ins'].map(
        collection => `/${collection}?userId=${client.id}`,
    ),
];

const listWrites = ({ client, log, enrollment, checkIn }, ownPlan) => [
    ['put', `/clients/${client.id}/note`, { text: 'Hello' }],
    ['post', `/logs/${log.id}/comments`, { id: randomUUID(), text: 'Hello' }],
    ['put', `/check-ins/${checkIn.id}/review`, { text: 'Hello' }],
    ['post', '/plan-assignments', { planId: ownPlan.id, clientIds: [client.id] }],
    ['post', '/enrollments', { id: randomUUID(), planId: ownPlan.id, userId: client.id }],
    [
        'post',
        '/scheduled-items',
        { id: randomUUID(), userId: client.id, title: 'Walk', date: server.getToday(), durationMinutes: 30 },
    ],
    ['delete', `/enrollments/${enrollment.id}`],
];

const expectStatuses = async (user, requests, expectedStatus) => {
    for (const [method, path, body] of requests) {
        expect((await user[method](path, body)).status, `${method} ${path}`).toBe(expectedStatus);
    }
};

const listReads = history => listReadPaths(history).map(path => ['get', path]);

test('the current coach can read every record', async () => {
    const history = await createCoachingHistory();

    await expectStatuses(history.coach, listReads(history), 200);
});

describe.each([
    ['another coach', () => server.createCoach()],
    [
        'a former coach whom the client disconnected',
        async ({ coach, client }) => {
            await getBody(client.delete('/me/coach'));
            return coach;
        },
    ],
    [
        'a former coach who disconnected the client',
        async ({ coach, client }) => {
            await getBody(coach.delete(`/clients/${client.id}`));
            return coach;
        },
    ],
])('%s', (_name, getOutsider) => {
    test('can read none of the client’s records', async () => {
        const history = await createCoachingHistory();

        await expectStatuses(await getOutsider(history), listReads(history), 404);
    });

    test('can change none of the client’s records', async () => {
        const history = await createCoachingHistory();
        const outsider = await getOutsider(history);

        await expectStatuses(outsider, listWrites(history, await addPlan(outsider)), 404);
    });

    test.each(['/clients', '/unreviewed-check-ins', '/notifications'])('receives an empty %s', async path => {
        const outsider = await getOutsider(await createCoachingHistory());

        expect(await listItems(outsider, path)).toEqual([]);
    });
});

test('another coach cannot disconnect the client', async () => {
    const { coach, client } = await createCoachAndClient(server);

    await (await server.createCoach()).delete(`/clients/${client.id}`);

    expect((await getBody(client.get('/me'))).coachId).toBe(coach.id);
});

test('another coach does not see the exercises, workouts and plans of the coach', async () => {
    const { coach } = await createCoachingHistory();
    const outsider = await server.createCoach();

    for (const collection of ['exercises', 'workouts', 'plans']) {
        const items = await listItems(outsider, `/${collection}?limit=200`);
        expect(items.filter(item => item.ownerCoachId === coach.id)).toEqual([]);
    }
});

test('another client of the same coach cannot read the comments or check-ins', async () => {
    const { coach, client, log } = await createCoachingHistory();
    const reads = [`/logs/${log.id}/comments`, `/check-ins?userId=${client.id}`].map(path => ['get', path]);

    await expectStatuses(await server.createClient({ coach }), reads, 404);
});

test('the client cannot read the coach’s note', async () => {
    const { client } = await createCoachingHistory();

    expect((await client.get(`/clients/${client.id}`)).status).toBe(403);
});

describe('after a change of coach', () => {
    const createSwitchedHistory = async () => {
        const history = await createCoachingHistory();
        return { ...history, nextCoach: await switchCoach(server, history.client) };
    };

    test('the next coach sees the logs, with no earlier comment counted and no note', async () => {
        const { nextCoach, client, log } = await createSwitchedHistory();

        expect(await getBody(nextCoach.get(`/clients/${client.id}`))).toMatchObject({
            note: '',
            unreviewedCheckInCount: 0,
            recentLogs: [{ id: log.id, commentCount: 0 }],
        });
    });

    test('the next coach sees only the comments written since', async () => {
        const { nextCoach, client, log } = await createSwitchedHistory();

        await addLogComment(client, log, 'This is where I started');

        expect(await listItems(nextCoach, `/logs/${log.id}/comments`)).toMatchObject([
            { text: 'This is where I started' },
        ]);
    });

    test('the next coach sees no earlier check-in or reply', async () => {
        const { nextCoach, client } = await createSwitchedHistory();

        expect(await listItems(nextCoach, `/check-ins?userId=${client.id}`)).toEqual([]);
    });

    test('the next coach cannot review an earlier check-in', async () => {
        const { nextCoach, checkIn } = await createSwitchedHistory();

        expect((await nextCoach.put(`/check-ins/${checkIn.id}/review`, { text: 'Hi' })).status).toBe(404);
    });

    test('the client keeps the comments and replies of the former coach', async () => {
        const { client, log } = await createSwitchedHistory();

        expect(await listItems(client, `/logs/${log.id}/comments`)).toHaveLength(2);
        expect((await listItems(client, '/check-ins')).filter(checkIn => checkIn.reply)).toHaveLength(1);
    });

    test('the active plan stays usable', async () => {
        const { client, enrollment } = await createSwitchedHistory();

        expect(await listItems(client, '/enrollments')).toMatchObject([
            { id: enrollment.id, status: 'active' },
        ]);
    });
});
