import { waitFor } from '@testing-library/react-native';
import { selectSession } from '../../src/store/session';
import { synchronize } from '../../src/store/sync';
import { addLog, changeLog } from '../../src/store/training/logActions';
import { addActivity } from '../../src/store/training/scheduleActions';
import { selectLogById, selectLogs } from '../../src/store/training/selectors';
import { discardWrite } from '../../src/store/writeActions';
import { selectFailedWrites, selectIsRecordPending, selectWrites } from '../../src/store/writeQueue';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchStore } from '../support/phone';

const api = setUpFakeApi();

const ACTIVITY = { title: 'Walk', date: '2026-06-10', time: '08:00', durationMinutes: 30 };
const REJECTION = { status: 400, body: { code: 'validation_failed', message: 'Too heavy' } };

let services;
let store;

beforeEach(async () => {
    services = await createSignedInServices(api);
    store = await launchStore(services);
    services.networkMonitor.setOnline(false);
});

const queueLog = (title, options) =>
    store.dispatch(addLog({ title, startedAt: '2026-06-10T18:00:00.000Z', durationSec: 600 }, options));

const queueEdit = (id, changes) =>
    store.dispatch(changeLog({ ...selectLogById(store.getState(), id), ...changes }));

const reconnect = () => {
    services.networkMonitor.setOnline(true);
    return store.dispatch(synchronize());
};

const listServerTitles = async (name = 'logs') =>
    ((await api.getState()).collections[name] ?? []).map(({ title }) => title);

const waitForEmptyQueue = () => waitFor(() => expect(selectWrites(store.getState())).toEqual([]));

test('a write made offline shows at once as pending', async () => {
    const id = await queueLog('Legs');

    expect(selectLogById(store.getState(), id).title).toBe('Legs');
    expect(selectIsRecordPending(store.getState(), id)).toBe(true);
});

test('queued writes survive a relaunch and are sent in order', async () => {
    await queueLog('First');
    await queueLog('Second');
    store = await launchStore(services);

    await reconnect();

    expect(await listServerTitles()).toEqual(['First', 'Second']);
});

test('a record stays visible from the write until the snapshot that covers it', async () => {
    await queueLog('Legs');
    const logCounts = new Set();
    store.subscribe(() => logCounts.add(selectLogs(store.getState()).length));

    await reconnect();
    await waitForEmptyQueue();

    expect([...logCounts]).toEqual([1]);
});

test.each([503, 429, 408])('a %i keeps the write queued until a retry succeeds', async status => {
    await api.stubResponse('POST', '/logs', { status, times: 2 });
    await queueLog('Legs');

    await reconnect();
    await waitForEmptyQueue();

    expect(await listServerTitles()).toEqual(['Legs']);
});

test('a lost response leads to one record', async () => {
    await api.stubResponse('POST', '/logs', { isResponseLost: true, times: 1 });
    await queueLog('Legs');

    await reconnect();
    await waitForEmptyQueue();

    expect(selectLogs(store.getState())).toHaveLength(1);
});

test('repeated 500s for one write let an unrelated write proceed', async () => {
    await api.stubResponse('POST', '/logs', { status: 500 });
    await queueLog('Legs');
    await store.dispatch(addActivity(ACTIVITY));

    await reconnect();

    await waitFor(async () => expect(await listServerTitles('scheduledItems')).toEqual(['Walk']));
});

describe('a rejected write', () => {
    let logId;

    beforeEach(async () => {
        await api.stubResponse('POST', '/logs', { ...REJECTION, times: 1 });
        logId = await queueLog('Rejected');
        await queueEdit(logId, { effort: 7 });
        await queueLog('Unrelated');
        await reconnect();
    });

    const getFailedWrite = () => selectFailedWrites(store.getState())[0];

    test('carries the message of the server', () => {
        expect(getFailedWrite().error.message).toBe('Too heavy');
    });

    test('holds back the writes to its record only', async () => {
        expect(await listServerTitles()).toEqual(['Unrelated']);
        expect(selectIsRecordPending(store.getState(), logId)).toBe(true);
    });

    test('is sent, with the writes that waited, once it is corrected', async () => {
        const failedWrite = getFailedWrite();

        await store.dispatch(addLog(failedWrite.payload, { failedWriteId: failedWrite.id }));
        await waitForEmptyQueue();

        expect(selectLogById(store.getState(), logId).effort).toBe(7);
    });

    test('is discarded with the later writes to its record', async () => {
        await store.dispatch(discardWrite(getFailedWrite()));

        await waitForEmptyQueue();
        expect(selectLogById(store.getState(), logId)).toBeUndefined();
    });
});

describe('an expired access token', () => {
    beforeEach(() => api.expireAccessToken());

    test('whose first refresh response is lost signs nobody out and loses no write', async () => {
        await api.stubResponse('POST', '/auth/refresh', { isResponseLost: true, times: 1 });
        await Promise.all(['First', 'Second', 'Third'].map(title => queueLog(title)));

        await reconnect();
        await waitForEmptyQueue();

        expect(selectSession(store.getState()).status).toBe('signedIn');
        expect(await listServerTitles()).toHaveLength(3);
    });

    test('signs out when the refresh gets a 401', async () => {
        await api.stubResponse('POST', '/auth/refresh', { status: 401 });

        await reconnect();

        expect(selectSession(store.getState())).toMatchObject({ status: 'signedOut', hasExpired: true });
    });
});

test('another user who signs in neither sees nor sends the queued writes', async () => {
    await queueLog('Private');
    const otherUser = buildUser({ id: '00000000-0000-4000-8000-000000000002' });
    await services.tokenStore.save({ ...(await api.reset({ user: otherUser })), userId: otherUser.id });
    store = await launchStore(services);

    await reconnect();

    expect([selectLogs(store.getState()), await listServerTitles()]).toEqual([[], []]);
});

test('corrupt stored records are refetched while queued writes survive', async () => {
    await queueLog('Legs');
    await services.keyValueStore.setMany({
        [`matside/${buildUser().id}/records/user`]: '{"formatVersion":1,"val',
    });
    store = await launchStore(services);

    await reconnect();

    expect(store.getState().records.user.displayName).toBe('Nora');
    expect(await listServerTitles()).toEqual(['Legs']);
});
