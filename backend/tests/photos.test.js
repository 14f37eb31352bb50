import { beforeEach, describe, expect, test } from 'vitest';
import { connectToCoach, endConnection } from '../src/services/coachConnections.js';
import { uploadImage } from './support/media.js';
import { addPhoto, buildPhoto } from './support/progress.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
const coach = await server.createCoach();

let client;
beforeEach(async () => {
    client = await server.createClient({ coach });
});

/** Returns what `viewer` gets of the client's one photo: by the list, and by its media key. */
const getAccess = async (viewer, { mediaKey }) => ({
    isListed: (await viewer.get(`/photos?userId=${client.id}`)).body.items?.length === 1,
    mediaStatus: (await viewer.get(`/media/${mediaKey}`)).status,
});
const VISIBLE = { isListed: true, mediaStatus: 200 };
const HIDDEN = { isListed: false, mediaStatus: 404 };

const addSharedPhoto = () => addPhoto(server, client, { sharedWithCoach: true });

const switchCoach = async nextCoach => {
    await endConnection(server.context, { clientId: client.id, coachId: coach.id });
    await connectToCoach(server.context, client.id, nextCoach.connectCode);
};

describe('sharing', () => {
    test('a photo is private by default', async () => {
        const photo = await addPhoto(server, client);

        expect(await getAccess(client, photo)).toEqual(VISIBLE);
        expect(await getAccess(coach, photo)).toEqual(HIDDEN);
    });

    test('the coach sees a shared photo', async () => {
        expect(await getAccess(coach, await addSharedPhoto())).toEqual(VISIBLE);
    });

    test('another client of that coach does not', async () => {
        expect(await getAccess(await server.createClient({ coach }), await addSharedPhoto())).toEqual(HIDDEN);
    });

    test('turning sharing off hides it', async () => {
        const photo = await addSharedPhoto();

        await getBody(client.put(`/photos/${photo.id}`, { sharedWithCoach: false }));

        expect(await getAccess(coach, photo)).toEqual(HIDDEN);
    });

    test('changing the pose keeps it shared', async () => {
        const photo = await addSharedPhoto();

        await getBody(client.put(`/photos/${photo.id}`, { pose: 'side' }));

        expect(await getAccess(coach, photo)).toEqual(VISIBLE);
    });

    test('deleting hides it', async () => {
        const photo = await addSharedPhoto();

        await client.delete(`/photos/${photo.id}`);

        expect(await getAccess(coach, photo)).toEqual(HIDDEN);
    });

    test('the coach cannot turn sharing on', async () => {
        const photo = await addPhoto(server, client);

        expect((await coach.put(`/photos/${photo.id}`, { sharedWithCoach: true })).status).toBe(404);
    });
});

describe('changing coach', () => {
    test('neither the former nor the next coach sees a photo that was shared', async () => {
        const photo = await addSharedPhoto();
        const nextCoach = await server.createCoach();

        await switchCoach(nextCoach);

        expect(await getAccess(coach, photo)).toEqual(HIDDEN);
        expect(await getAccess(nextCoach, photo)).toEqual(HIDDEN);
    });

    test('reconnecting to the same coach leaves it private', async () => {
        await addSharedPhoto();

        await switchCoach(coach);

        expect(await listItems(client, '/photos')).toMatchObject([{ sharedWithCoach: false }]);
    });

    test('a share that syncs late does not reach the next coach', async () => {
        const { coachConnectionId } = await getBody(client.get('/me'));
        const nextCoach = await server.createCoach();
        await switchCoach(nextCoach);

        const photo = await addPhoto(server, client, { sharedWithCoach: true, coachConnectionId });

        expect(await getAccess(nextCoach, photo)).toEqual(HIDDEN);
    });
});

describe('recording', () => {
    test('another user’s upload cannot be attached', async () => {
        const mediaKey = await uploadImage(server, await server.createClient());

        await client.post('/photos', buildPhoto({ mediaKey }));

        expect(await listItems(client, '/photos')).toEqual([]);
    });

    test('a future date is refused', async () => {
        const mediaKey = await uploadImage(server, client);

        const response = await client.post('/photos', buildPhoto({ mediaKey, date: '2999-01-01' }));

        expect(response.body.errors).toEqual({ date: 'The date can’t be in the future' });
    });

    test('a replay with a second upload returns the stored photo', async () => {
        const photo = await addPhoto(server, client);

        expect(await addPhoto(server, client, { id: photo.id })).toEqual(photo);
    });

    test('the snapshot holds a backdated photo that was just added', async () => {
        const photo = await addPhoto(server, client, { date: '2020-01-01' });

        expect((await getBody(client.get('/snapshot'))).photos.items).toEqual([photo]);
    });
});
