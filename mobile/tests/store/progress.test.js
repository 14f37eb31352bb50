import { waitFor } from '@testing-library/react-native';
import { receiveUser } from '../../src/store/account/actions';
import {
    addMeasurement,
    addPhoto,
    changeMeasurement,
    removeMeasurement,
    removePhoto,
} from '../../src/store/progress/actions';
import { selectGoals, selectPhotos } from '../../src/store/progress/selectors';
import { synchronize } from '../../src/store/sync';
import { selectWrites } from '../../src/store/writeQueue';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchStore } from '../support/phone';

const api = setUpFakeApi();

const launchOffline = async data => {
    const services = await createSignedInServices(api, data);
    const store = await launchStore(services);
    services.networkMonitor.setOnline(false);
    return { services, store };
};

describe('a weight goal while offline', () => {
    const entry = { id: 'entry', type: 'weight', value: 66, date: '2026-06-10', source: 'manual' };
    const goal = { id: 'goal', type: 'weight', startValue: 72, targetValue: 66, status: 'active' };
    const achieved = {
        goals: [{ ...goal, status: 'achieved', achievedOn: entry.date, achievedMeasurementId: entry.id }],
        measurements: [entry],
    };

    const getGoalAfter = async (collections, action) => {
        const { store } = await launchOffline({ collections });
        await store.dispatch(action);
        return selectGoals(store.getState())[0];
    };

    test('follows a queued measurement', async () => {
        const action = addMeasurement({ type: 'weight', value: 69, date: '2026-06-10' });

        expect(await getGoalAfter({ goals: [goal] }, action)).toMatchObject({ progressPercent: 50 });
    });

    test('stays achieved after a later, higher weight', async () => {
        const action = addMeasurement({ type: 'weight', value: 69, date: '2026-06-11' });

        expect(await getGoalAfter(achieved, action)).toMatchObject({ status: 'achieved' });
    });

    test('reverts when the entry that achieved it is corrected', async () => {
        const action = changeMeasurement({ ...entry, value: 69 });

        expect(await getGoalAfter(achieved, action)).toMatchObject({ status: 'active', progressPercent: 50 });
    });

    test('reverts when that entry is deleted', async () => {
        expect(await getGoalAfter(achieved, removeMeasurement(entry))).toMatchObject({ status: 'active' });
    });
});

describe('a photo added offline', () => {
    const user = buildUser({ coachName: 'Theo', coachConnectionId: 'first-connection' });
    const file = { uri: 'data:image/jpeg;base64,AAAA', name: 'photo.jpg', type: 'image/jpeg' };

    let services;
    let store;
    let photo;
    beforeEach(async () => {
        ({ services, store } = await launchOffline({ user }));
        await store.dispatch(addPhoto({ file, pose: 'front', date: '2026-06-10', isShared: true }));
        [photo] = selectPhotos(store.getState());
    });

    const connectToNextCoach = () =>
        store.dispatch(receiveUser({ ...user, coachConnectionId: 'next-connection' }));

    const uploadPhoto = async () => {
        await api.stubResponse('POST', '/media', { status: 201, body: { key: 'media-key' } });
        services.networkMonitor.setOnline(true);
        await waitFor(() => expect(selectWrites(store.getState())).toEqual([]));
    };

    test('keeps its file across a relaunch', async () => {
        const relaunchedStore = await launchStore(services);

        const [pendingPhoto] = selectPhotos(relaunchedStore.getState());

        expect(services.fileStore.getUri(pendingPhoto.file)).toBe(file.uri);
    });

    test('keeps its file when the upload is rejected', async () => {
        await api.stubResponse('POST', '/media', {
            status: 400,
            body: { message: 'We can’t use that file.' },
        });

        services.networkMonitor.setOnline(true);
        await waitFor(() => expect(selectWrites(store.getState())).toMatchObject([{ status: 'failed' }]));

        expect(services.fileStore.getUri(photo.file)).toBe(file.uri);
    });

    test('has a media key and no local file once the server has it', async () => {
        await uploadPhoto();

        expect(selectPhotos(store.getState())).toMatchObject([{ mediaKey: 'media-key' }]);
        expect(services.fileStore.getUri(photo.file)).toBeNull();
    });

    test('is sent with the connection of the time of the tap', async () => {
        await connectToNextCoach();

        await uploadPhoto();

        expect((await api.getState()).collections.photos).toMatchObject([
            { coachConnectionId: 'first-connection' },
        ]);
    });

    test('shows as private after a change of coach', async () => {
        await connectToNextCoach();

        expect(selectPhotos(store.getState())).toMatchObject([{ sharedWithCoach: false }]);
    });

    test('is never uploaded when it is deleted first', async () => {
        await store.dispatch(removePhoto(photo.id));

        services.networkMonitor.setOnline(true);
        await store.dispatch(synchronize());

        expect((await api.getState()).requests.map(request => request.path)).not.toContain('/media');
    });
});
