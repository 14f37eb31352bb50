import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { describe, expect, test } from 'vitest';
import { SAMPLE_VIDEO_PATH } from '../dev/demo/sampleVideo.js';
import { runJob } from '../src/jobs/removeUnreferencedUploads.js';
import { uploadImage, uploadVideo } from './support/media.js';
import { getBody } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addExercise, addCoachWorkout } from './support/training.js';

const server = await setUpServer();
const coach = await server.createCoach();
const videoBytes = await readFile(SAMPLE_VIDEO_PATH);
const videoKey = await uploadVideo(server, coach);
await addExercise(coach, { videoKey });

const getLinks = () => getBody(coach.get(`/media/${videoKey}`));
const getStatus = async (user, key = videoKey) => (await user.get(`/media/${key}`)).status;

describe('a signed URL', () => {
    test('serves the video without a session', async () => {
        const response = await fetch((await getLinks()).url);

        expect(response.headers.get('content-type')).toBe('video/mp4');
        expect(Buffer.from(await response.arrayBuffer()).equals(videoBytes)).toBe(true);
    });

    test('serves a range', async () => {
        const response = await fetch((await getLinks()).url, { headers: { Range: 'bytes=4-11' } });

        expect(response.status).toBe(206);
        expect(Buffer.from(await response.arrayBuffer())).toEqual(videoBytes.subarray(4, 12));
    });

    test('refuses a range past the end', async () => {
        const headers = { Range: `bytes=${videoBytes.length}-` };

        expect((await fetch((await getLinks()).url, { headers })).status).toBe(416);
    });

    test('can be embedded by another origin', async () => {
        const { headers } = await fetch((await getLinks()).url, { method: 'HEAD' });

        expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
    });

    test('stops working at expiresAt', async () => {
        const { url, expiresAt } = await getLinks();
        server.clock.setTime(Date.parse(expiresAt) + 1);

        expect((await fetch(url)).status).toBe(403);
    });

    test('cannot be extended', async () => {
        const { url } = await getLinks();

        expect((await fetch(url.replace('expires=', 'expires=9'))).status).toBe(403);
    });

    test('does not open another key', async () => {
        const { url } = await getLinks();

        expect((await fetch(url.replace(videoKey, await uploadImage(server, coach)))).status).toBe(403);
    });
});

describe('the video of an exercise', () => {
    test('is readable by the coach’s client', async () => {
        expect(await getStatus(await server.createClient({ coach }))).toBe(200);
    });

    test('is hidden from another coach and their client', async () => {
        const otherCoach = await server.createCoach();

        expect(await getStatus(otherCoach)).toBe(404);
        expect(await getStatus(await server.createClient({ coach: otherCoach }))).toBe(404);
    });

    test('is hidden from the client until it is attached', async () => {
        const client = await server.createClient({ coach });

        expect(await getStatus(client, await uploadVideo(server, coach))).toBe(404);
    });
});

describe('attaching', () => {
    test('another user’s upload is refused', async () => {
        await expect(addExercise(await server.createCoach(), { videoKey })).rejects.toThrow(
            'media_unavailable',
        );
    });

    test('an image as a video is refused', async () => {
        const imageKey = await uploadImage(server, coach);

        await expect(addCoachWorkout(coach, { videoKey: imageKey })).rejects.toThrow('media_unavailable');
    });

    test('one upload to a second record of its uploader is accepted', async () => {
        expect(await addExercise(coach, { videoKey })).toMatchObject({ videoKey });
    });
});

describe('the cleanup job', () => {
    const { mediaStore } = server.context;
    const isStored = key => existsSync(mediaStore.getPath(key));
    const runJobAfter = dayCount => {
        server.clock.advance(dayCount * MILLISECONDS_PER_DAY);
        return runJob(server.context);
    };

    test('keeps an upload for a phone that stays offline for 29 days', async () => {
        const key = await uploadImage(server, coach);

        await runJobAfter(29);

        expect(isStored(key)).toBe(true);
    });

    test('removes an upload and its thumbnail when it is unattached after 31 days', async () => {
        const key = await uploadImage(server, coach);

        await runJobAfter(31);

        expect([mediaStore.getPath(key), mediaStore.getThumbnailPath(key)].filter(existsSync)).toEqual([]);
    });

    test('keeps an attached upload', async () => {
        await runJobAfter(365);

        expect(isStored(videoKey)).toBe(true);
    });

    test('removes an upload that has lost its last reference', async () => {
        const key = await uploadVideo(server, coach);
        const exercise = await addExercise(coach, { videoKey: key });
        await runJobAfter(0);
        await getBody(coach.put(`/exercises/${exercise.id}`, { ...exercise, videoKey: null }));

        await runJobAfter(0);

        expect(isStored(key)).toBe(false);
    });

    test('removes the partial upload of a killed process', async () => {
        const filePath = path.join(mediaStore.incomingDirectory, 'partial');
        await writeFile(filePath, 'partial');

        await runJobAfter(2);

        expect(existsSync(filePath)).toBe(false);
    });
});
