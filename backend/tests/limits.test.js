// Runs the production entry point with a small heap. Every test ends with a check that it still serves.
import { randomUUID } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '@matside/domain/media';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { SAMPLE_VIDEO_PATH } from '../dev/demo/sampleVideo.js';
import { signIn } from '../src/services/accounts.js';
import { createImage, postFile } from './support/media.js';
import { startProductionServer } from './support/productionServer.js';
import { listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { connectSocket, createConversation, createGroup, sendText } from './support/social.js';
import { createApiCaller, TEST_PASSWORD } from './support/testServer.js';
import { addExercise, buildLog } from './support/training.js';

const MEGABYTE = 1024 * 1024;

const server = await setUpServer();
const production = await startProductionServer(server);
const anonymous = createApiCaller(production.url);
const callAs = user => createApiCaller(production.url, user.getAccessToken);

afterEach(async () => {
    await server.pool.query('DELETE FROM rate_limits');
    expect((await anonymous.get('/health')).status).toBe(200);
});

afterAll(() => production.stop());

/** Sends `requestCount` requests at once, and returns the number of responses by status. */
const countStatuses = async (requestCount, sendRequest) => {
    const responses = await Promise.all(
        Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
    );
    return responses.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
};

describe('JSON', () => {
    test('a body over 1 MB is refused', async () => {
        const client = callAs(await server.createClient());
        const log = buildLog({ padding: 'x'.repeat(MEGABYTE) });

        expect(await countStatuses(20, () => client.post('/logs', log))).toEqual({ 413: 20 });
        expect(await listItems(client, '/logs')).toEqual([]);
    });

    test.for([
        ['empty objects', {}],
        ['numbers', 0],
    ])('a body that fills 1 MB with %s as sets is refused', async ([, item]) => {
        const client = callAs(await server.createClient());
        const log = buildLog({ sets: Array(340_000).fill(item) });

        expect(await countStatuses(10, () => client.post('/logs', log))).toEqual({ 400: 10 });
    });

    test('a workout has at most 50 blocks', async () => {
        const coach = callAs(await server.createCoach());
        const block = { exerciseId: (await addExercise(coach)).id, format: 'sets', sets: 3, reps: 10 };
        const postWorkout = blockCount =>
            coach.post('/workouts', {
                id: randomUUID(),
                title: 'Long',
                blocks: Array(blockCount).fill(block),
            });

        expect((await postWorkout(50)).status).toBe(201);
        expect((await postWorkout(51)).status).toBe(400);
    });

    test('a log has at most 1,000 sets', async () => {
        const client = callAs(await server.createClient());
        const set = { exerciseId: randomUUID(), exerciseName: 'Squat', reps: 10 };
        const postLog = setCount => client.post('/logs', buildLog({ sets: Array(setCount).fill(set) }));

        expect((await postLog(1000)).status).toBe(201);
        expect((await postLog(1001)).status).toBe(400);
        expect(await listItems(client, '/logs')).toHaveLength(1);
    });

    test('a socket event over 1 MB closes its socket', async () => {
        const { client, threadId } = await createConversation(server);
        const socket = await connectSocket(production.url, await client.getAccessToken());

        await expect(sendText(socket, threadId, 'x'.repeat(MEGABYTE))).rejects.toThrow('disconnected');
    });
});

describe('uploads', () => {
    /** Uploads `content`, padded with zeros to `byteCount`. Returns the status and the number of stored uploads. */
    const uploadFile = async (content, byteCount = content.length) => {
        const client = await server.createClient();
        const filePath = path.join(server.context.config.mediaDirectory, 'test-upload');
        await writeFile(filePath, content);
        await truncate(filePath, byteCount);
        const { status } = await postFile(production, client, filePath);
        const { rowCount } = await server.pool.query('SELECT FROM media WHERE uploader_id = $1', [client.id]);
        return { status, storedCount: rowCount };
    };
    const STORED = { status: 201, storedCount: 1 };
    const REFUSED = { status: 413, storedCount: 0 };

    test('an image has at most 15 MB', async () => {
        const image = await createImage().jpeg().toBuffer();

        expect(await uploadFile(image, MAX_IMAGE_BYTES)).toEqual(STORED);
        expect(await uploadFile(image, MAX_IMAGE_BYTES + 1)).toEqual(REFUSED);
    });

    test('an image has at most 50 megapixels', async () => {
        const encodeImage = height => createImage({ width: 10_000, height }).jpeg().toBuffer();

        expect(await uploadFile(await encodeImage(5000))).toEqual(STORED);
        expect(await uploadFile(await encodeImage(5001))).toEqual(REFUSED);
    });

    test('a video has at most 200 MB', async () => {
        const video = await readFile(SAMPLE_VIDEO_PATH);

        expect(await uploadFile(video, MAX_VIDEO_BYTES)).toEqual(STORED);
        expect(await uploadFile(video, MAX_VIDEO_BYTES + 1)).toEqual(REFUSED);
    });
});

describe('rate limits', () => {
    const postPassword = (email, password = 'not the password') =>
        anonymous.post('/auth/session', { email, password });

    test('10 wrong passwords per account and IP address', async () => {
        const { email } = await server.createClient();

        expect(await countStatuses(15, () => postPassword(email))).toEqual({ 401: 10, 429: 5 });
    });

    test('100 wrong passwords per IP address', async () => {
        expect(await countStatuses(105, index => postPassword(`${index}@example.com`))).toEqual({
            401: 100,
            429: 5,
        });
    });

    test('100 wrong passwords per account, counted across processes', async () => {
        const { email } = await server.createClient();
        const credentials = { email, password: 'not the password' };
        const failSignIn = index =>
            signIn(server.context, credentials, `address ${index}`).catch(error => error.problem);

        expect(await countStatuses(100, failSignIn)).toEqual({ 401: 100 });
        expect((await postPassword(email, TEST_PASSWORD)).status).toBe(429);
    });

    test.for([
        ['reset', '/auth/password-resets/confirm', { code: 'WRONG2', password: TEST_PASSWORD }],
        ['invite', '/me/invite', { inviteCode: 'WRONG2' }],
        ['connect', '/coach-lookups', { connectCode: 'WRONG2' }],
    ])('10 wrong %s codes per account', async ([, requestPath, body]) => {
        const client = await server.createClient();
        const postCode = () => callAs(client).post(requestPath, { email: client.email, ...body });

        expect(await countStatuses(15, postCode)).toEqual({ 400: 10, 429: 5 });
    });

    test('100 new accounts per IP address', async () => {
        const register = () =>
            anonymous.post('/auth/accounts', {
                email: `${randomUUID()}@example.com`,
                password: TEST_PASSWORD,
            });

        expect(await countStatuses(105, register)).toEqual({ 201: 100, 429: 5 });
    });

    test('120 posts per user', async () => {
        const { coach, community } = await createGroup(server, []);
        const addPost = () =>
            callAs(coach).post(`/communities/${community.id}/posts`, { id: randomUUID(), text: 'Hi' });

        expect(await countStatuses(125, addPost)).toEqual({ 201: 120, 429: 5 });
    });

    test('120 messages per user', async () => {
        const { client, threadId } = await createConversation(server);
        const socket = await connectSocket(production.url, await client.getAccessToken());
        const sendChatText = async () => (await sendText(socket, threadId, 'Hi')).error ?? { status: 200 };

        expect(await countStatuses(125, sendChatText)).toEqual({ 200: 120, 429: 5 });
        socket.close();
    });
});
