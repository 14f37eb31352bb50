import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { issueInviteCode } from '../src/services/coachInvites.js';
import { createCoachAndClient } from './support/coaching.js';
import { addHabit } from './support/nutrition.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addPost, createGroup } from './support/social.js';
import { addExercise, addLog, addPlan, assignPlan, buildLog } from './support/training.js';

// More than the pool has connections, so that a request which needs two at once would block.
const DUPLICATE_COUNT = 20;

const server = await setUpServer();

const sendAtOnce = sendRequest =>
    Promise.all(Array.from({ length: DUPLICATE_COUNT }, (_, index) => sendRequest(index)));
const listStatuses = responses => responses.map(({ status }) => status).sort();

describe('concurrent duplicates have one effect', () => {
    test('starting a plan', async () => {
        const { coach, client } = await createCoachAndClient(server);
        const plan = await addPlan(coach);
        const { id } = await assignPlan(coach, client, plan);

        await sendAtOnce(() =>
            getBody(client.post(`/enrollments/${id}/start`, { startDate: server.getToday() })),
        );

        expect(await listItems(client, '/scheduled-items')).toHaveLength(plan.days.length);
    });

    test('starting one plan on two phones, each with its own enrollment', async () => {
        const { coach, client } = await createCoachAndClient(server);
        const plan = await addPlan(coach, { isPublished: true });
        const enroll = () => getBody(client.post('/enrollments', { id: randomUUID(), planId: plan.id }));
        const enrollments = [await enroll(), await enroll()];

        await sendAtOnce(index =>
            client.post(`/enrollments/${enrollments[index % 2].id}/start`, { startDate: server.getToday() }),
        );

        expect(await listItems(client, '/scheduled-items')).toHaveLength(plan.days.length);
    });

    test('checking a habit', async () => {
        const client = await server.createClient();
        const check = { habitId: (await addHabit(client)).id, date: server.getToday(), count: 1 };

        await sendAtOnce(() => getBody(client.post('/habit-checks', check)));

        expect(await listItems(client, '/habit-checks')).toMatchObject([check]);
    });

    test('a log that sets a personal best', async () => {
        const { coach, client } = await createCoachAndClient(server);
        const { id: exerciseId } = await addExercise(coach);
        await addLog(client, { sets: [{ exerciseId, reps: 10 }] });
        const log = buildLog({ sets: [{ exerciseId, reps: 12 }] });

        await sendAtOnce(() => getBody(client.post('/logs', log)));

        expect(await listItems(client, '/logs')).toHaveLength(2);
        expect(await listItems(client, '/badges')).toMatchObject([{ logId: log.id }]);
        expect(await listItems(coach, '/notifications')).toMatchObject([{ kind: 'personalBest' }]);
    });

    test('the third report of a post', async () => {
        const { coach, members, community } = await createGroup(server, ['Ana', 'Ben', 'Cleo']);
        const post = await addPost(coach, community);
        await getBody(members[0].post(`/posts/${post.id}/reports`));
        await getBody(members[1].post(`/posts/${post.id}/reports`));

        const responses = await sendAtOnce(() => members[2].post(`/posts/${post.id}/reports`));

        // A report that arrives after the post is hidden no longer finds it.
        expect(listStatuses(responses).filter(status => status !== 204 && status !== 404)).toEqual([]);
        expect(await getBody(coach.get(`/posts/${post.id}`))).toMatchObject({ hidden: true, reportCount: 3 });
    });

    test('an invite code that many users enter', async () => {
        const inviteCode = await issueInviteCode(server.context);
        const users = await sendAtOnce(() => server.createClient());

        const responses = await sendAtOnce(index => users[index].post('/me/invite', { inviteCode }));

        expect(listStatuses(responses)).toEqual([200, ...Array(DUPLICATE_COUNT - 1).fill(400)]);
    });
});

describe('a write whose parent is deleted at the same time is a 404', () => {
    const countBlockedStatements = async () => {
        const { rowCount } = await server.pool.query(
            `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return rowCount;
    };

    /** Commits the deletion after the request has found the row, while its write waits for the row's lock. */
    const sendDuringDeletion = async (tableName, id, sendRequest) => {
        const database = await server.pool.connect();
        await database.query('BEGIN');
        await database.query(`DELETE FROM ${tableName} WHERE id = $1`, [id]);
        const response = sendRequest();
        await expect.poll(countBlockedStatements, { timeout: 30_000 }).toBe(1);
        await database.query('COMMIT');
        database.release();
        return response;
    };

    test('a like of a post', async () => {
        const { coach, community } = await createGroup(server, []);
        const { id } = await addPost(coach, community);

        const response = await sendDuringDeletion('posts', id, () => coach.put(`/posts/${id}/like`));

        expect(response.status).toBe(404);
    });

    test('a post in a community', async () => {
        const { coach, community } = await createGroup(server, []);

        const response = await sendDuringDeletion('communities', community.id, () =>
            coach.post(`/communities/${community.id}/posts`, { id: randomUUID(), text: 'Hello' }),
        );

        expect(response.status).toBe(404);
    });
});
