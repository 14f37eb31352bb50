import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { loadDemoData } from '../dev/demo/index.js';
import { listUploads } from '../src/models/media.js';
import { listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { TEST_PASSWORD } from './support/testServer.js';
import { addPlan, listSchedule, startPlan } from './support/training.js';

const server = await setUpServer();
const demoUsers = await loadDemoData(server.context);

/** Searches the text of every row, so that a table or a column with no foreign key is found too. */
const listTablesThatMention = async text => {
    const { rows: tables } = await server.pool.query(
        `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
    );
    const tableNames = [];
    for (const { tablename } of tables) {
        const { rowCount } = await server.pool.query(
            `SELECT FROM ${tablename} record WHERE strpos(record::text, $1) > 0 LIMIT 1`,
            [text],
        );
        if (rowCount > 0) {
            tableNames.push(tablename);
        }
    }
    return tableNames;
};

const deleteAccount = async user => {
    await user.delete('/me');
    await server.runDueJobs();
};

test.each(['nora', 'theo'])('no row and no file of the demo user %s remains', async name => {
    const user = server.actAs(demoUsers[name]);
    const keys = (await listUploads(server.pool, user.id)).map(upload => upload.key);
    expect(keys).not.toEqual([]);

    await deleteAccount(user);

    expect(await listTablesThatMention(user.id)).toEqual([]);
    expect(await listTablesThatMention(user.email)).toEqual([]);
    const fileNames = await readdir(server.context.config.mediaDirectory);
    expect(fileNames.filter(fileName => keys.some(key => fileName.startsWith(key)))).toEqual([]);
});

describe('before the job has run', () => {
    test('the account cannot sign in', async () => {
        const client = await server.createClient();

        await client.delete('/me');

        expect(
            (await server.anonymous.post('/auth/session', { email: client.email, password: TEST_PASSWORD }))
                .status,
        ).toBe(401);
    });

    test('the coach no longer sees the client', async () => {
        const coach = await server.createCoach();
        const client = await server.createClient({ coach });

        await client.delete('/me');

        expect((await coach.get(`/logs?userId=${client.id}`)).status).toBe(404);
    });
});

describe('when a coach is deleted', () => {
    test('the plan that a client uses stays, with no owner', async () => {
        const coach = await server.createCoach();
        const client = await server.createClient({ coach });
        const plan = await addPlan(coach);
        await startPlan(coach, client, plan, server.getToday());

        await deleteAccount(coach);

        expect(await listSchedule(client)).toHaveLength(6);
        expect(await listItems(client, '/workouts?limit=200')).toContainEqual(
            expect.objectContaining({ id: plan.days[0].workoutId, ownerCoachId: null }),
        );
    });

    test('content that nobody uses is removed', async () => {
        const coach = await server.createCoach();
        const plan = await addPlan(coach);

        await deleteAccount(coach);

        expect(await listTablesThatMention(plan.days[0].workoutId)).toEqual([]);
    });
});
