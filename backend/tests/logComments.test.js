import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addLogComment, createCoachAndClient } from './support/coaching.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addLog } from './support/training.js';

const server = await setUpServer();

const createLoggedWorkout = async () => {
    const users = await createCoachAndClient(server);
    const log = await addLog(users.client);
    return { ...users, log, commentsPath: `/logs/${log.id}/comments` };
};

test('both sides read the comments, oldest first', async () => {
    const { coach, client, log, commentsPath } = await createLoggedWorkout();

    await addLogComment(client, log, 'Knee felt fine');
    await addLogComment(coach, log, 'Add 2 kg');

    for (const reader of [client, coach]) {
        expect(await listItems(reader, commentsPath)).toMatchObject([
            { authorName: 'Nora', text: 'Knee felt fine' },
            { authorName: 'Theo', text: 'Add 2 kg' },
        ]);
    }
});

test('a replayed comment is stored once', async () => {
    const { coach, log, commentsPath } = await createLoggedWorkout();
    const { id, text } = await addLogComment(coach, log);

    await getBody(coach.post(commentsPath, { id, text }));

    expect(await listItems(coach, commentsPath)).toHaveLength(1);
});

test.each([
    ['blank', '  '],
    ['1,001-character', 'a'.repeat(1001)],
])('a %s comment is rejected', async (_name, text) => {
    const { coach, commentsPath } = await createLoggedWorkout();

    expect((await coach.post(commentsPath, { id: randomUUID(), text })).status).toBe(400);
});

test('a client without a coach cannot comment', async () => {
    const client = await server.createClient();
    const log = await addLog(client);

    const response = await client.post(`/logs/${log.id}/comments`, { id: randomUUID(), text: 'Hello' });

    expect(response.body.code).toBe('no_coach');
});

test('the author can delete a comment', async () => {
    const { coach, client, log, commentsPath } = await createLoggedWorkout();
    const { id } = await addLogComment(coach, log);

    await getBody(coach.delete(`/log-comments/${id}`));

    expect(await listItems(client, commentsPath)).toEqual([]);
});

test('the other side cannot delete a comment', async () => {
    const { coach, client, log } = await createLoggedWorkout();
    const { id } = await addLogComment(client, log);

    expect((await coach.delete(`/log-comments/${id}`)).status).toBe(404);
});

test('the log list of the coach counts the comments', async () => {
    const { coach, client, log } = await createLoggedWorkout();

    await addLogComment(client, log);

    expect(await listItems(coach, `/clients/${client.id}/logs`)).toMatchObject([
        { id: log.id, commentCount: 1 },
    ]);
});
