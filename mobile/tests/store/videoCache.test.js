import { addDays } from '@matside/domain/dates';
import { getVideoFileName, MAX_CACHE_BYTES, updateVideoCache } from '../../src/store/media/videoCache';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchStore } from '../support/phone';

const api = setUpFakeApi();
const NOW = '2026-06-10T12:00:00.000Z';
const VIDEO_URL = 'data:video/mp4;base64,AAAA';

/** A video is `{ key, daysAhead, byteCount, status }`, and belongs to a scheduled workout of its own. */
const launchWithVideos = async videos => {
    const services = await createSignedInServices(api, {
        values: { serverTime: NOW },
        collections: {
            workouts: videos.map(({ key }) => ({ id: key, blocks: [], videoKey: key })),
            scheduledItems: videos.map(({ key, daysAhead }) => ({
                id: key,
                refId: key,
                date: addDays(NOW.slice(0, 10), daysAhead),
                time: '18:00',
                status: 'pending',
            })),
        },
    });
    services.clock.now = () => Date.parse(NOW);
    for (const { key, byteCount = 3, status = 200 } of videos) {
        await api.stubResponse('GET', `/media/${key}`, { status, body: { url: VIDEO_URL, byteCount } });
    }
    const store = await launchStore(services);
    return {
        fileStore: services.fileStore,
        /** Resolves to the names of the cached files. */
        updateCache: async () => {
            await store.dispatch(updateVideoCache());
            return (await services.fileStore.listCachedFiles()).map(file => file.name);
        },
    };
};

const toFileNames = (...keys) => keys.map(key => getVideoFileName(buildUser().id, key));

test('the videos of the next 7 days are downloaded', async () => {
    const { updateCache } = await launchWithVideos([
        { key: 'near', daysAhead: 7 },
        { key: 'far', daysAhead: 8 },
    ]);

    expect(await updateCache()).toEqual(toFileNames('near'));
});

test('a later video that would exceed the limit is skipped', async () => {
    const { updateCache } = await launchWithVideos([
        { key: 'first', daysAhead: 0, byteCount: MAX_CACHE_BYTES - 10 },
        { key: 'large', daysAhead: 1, byteCount: 11 },
        { key: 'small', daysAhead: 2, byteCount: 10 },
    ]);

    expect(await updateCache()).toEqual(toFileNames('first', 'small'));
});

test('a video that the server refuses does not stop the others', async () => {
    const { updateCache } = await launchWithVideos([
        { key: 'removed', daysAhead: 0, status: 404 },
        { key: 'kept', daysAhead: 1 },
    ]);

    expect(await updateCache()).toEqual(toFileNames('kept'));
});

test('a cached video is not requested again', async () => {
    const { updateCache } = await launchWithVideos([{ key: 'video', daysAhead: 0 }]);

    await updateCache();
    await updateCache();

    expect((await api.getState()).requests.filter(({ path }) => path === '/media/video')).toHaveLength(1);
});

test('another user’s download is removed', async () => {
    const { fileStore, updateCache } = await launchWithVideos([]);
    await fileStore.downloadToCache(getVideoFileName('previous-user', 'video'), VIDEO_URL);

    expect(await updateCache()).toEqual([]);
});
