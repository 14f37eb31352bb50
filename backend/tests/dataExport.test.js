import { MILLISECONDS_PER_MINUTE } from '@matside/domain/dates';
import { unzipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { uploadImage } from './support/media.js';
import { insertDailyWeights } from './support/progress.js';
import { getBody } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addExercise, addLog } from './support/training.js';

const server = await setUpServer();
const coach = await server.createCoach();

let client;
beforeEach(async () => {
    client = await server.createClient({ coach });
});

const createLink = async () => server.url + (await getBody(client.post('/me/exports'))).path;

/** Returns the text of each file in the client's archive by name. */
const downloadFiles = async () => {
    const response = await fetch(await createLink());
    const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
    return Object.fromEntries(
        Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]),
    );
};

test('each logged set is a row', async () => {
    const { id: exerciseId } = await addExercise(coach);
    await addLog(client, { title: 'Legs', sets: [{ exerciseId, reps: 5, weightKg: 62.5 }] });

    expect((await downloadFiles())['sets.csv']).toContain('Legs,Back squat,5,62.5');
});

test('uploaded photos are in the archive', async () => {
    const key = await uploadImage(server, client);

    expect(Object.keys(await downloadFiles())).toContainEqual(expect.stringContaining(`media/${key}.`));
});

test('text that looks like a formula stays text', async () => {
    await addLog(client, { note: '=HYPERLINK("http://example.com")' });

    expect((await downloadFiles())['logs.csv']).toContain(`"'=HYPERLINK(""http://example.com"")"`);
});

test('the archive holds no credential and nothing of another user', async () => {
    await addLog(await server.createClient({ coach }), { note: 'Private' });

    expect(Object.keys(await downloadFiles())).toEqual(['profile.csv']);
});

test('a link does not open the archive of another user', async () => {
    const link = (await createLink()).replace(client.id, coach.id);

    expect((await fetch(link)).status).toBe(403);
});

test('a link expires after 5 minutes', async () => {
    const link = await createLink();
    server.clock.advance(5 * MILLISECONDS_PER_MINUTE + 1000);

    expect((await fetch(link)).status).toBe(403);
});

test('a long history has one header and every row', async () => {
    await insertDailyWeights(server, client, { lastDate: server.getToday(), dayCount: 1200 });

    const lines = (await downloadFiles())['measurements.csv'].trim().split('\n');

    expect(lines).toHaveLength(1201);
    expect(lines.filter(line => line.includes('user_id'))).toEqual([lines[0]]);
});

test('an archive is built at most 10 times an hour, even with one link', async () => {
    const link = await createLink();

    const responses = await Promise.all(Array.from({ length: 11 }, () => fetch(link)));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429]);
});
