import {
    connectSource,
    disconnectSource,
    syncLinkedSources,
    syncSource,
} from '../../src/store/health/actions';
import { selectSources } from '../../src/store/health/selectors';
import { expireSession } from '../../src/store/sessionActions';
import { setUpFakeApi } from '../support/fakeApi';
import { createSignedInServices, launchStore } from '../support/phone';

const api = setUpFakeApi();

let services;
let store;

const launchPhone = async (deviceLinks = []) => {
    services = await createSignedInServices(api, { collections: { deviceLinks } });
    store = await launchStore(services);
};

const getActivitySource = () => selectSources(store.getState(), 'appleHealth')[0];
const countImports = async () =>
    (await api.getState()).requests.filter(({ path }) => path === '/health-imports').length;

beforeEach(() => launchPhone());

describe('connecting', () => {
    test('a first import that fails still links the source', async () => {
        await api.stubResponse('POST', '/health-imports', { status: 500, body: {} });

        await expect(store.dispatch(connectSource('activity'))).rejects.toMatchObject({ status: 500 });

        expect(getActivitySource()).toMatchObject({ status: 'linked', lastSyncAt: null });
    });

    test.each(['denied', 'unavailable', 'updateRequired'])(
        'the access %s leaves the source unlinked',
        async access => {
            services.healthSource.setAccess(access);

            expect([
                (await store.dispatch(connectSource('activity'))).outcome,
                getActivitySource().status,
            ]).toEqual([access, 'available']);
        },
    );

    test('an unknown access links when a read returns a sample', async () => {
        services.healthSource.setAccess('unknown');

        await store.dispatch(connectSource('activity'));

        expect(getActivitySource().status).toBe('linked');
    });

    test('an unknown access stays unlinked when a read returns nothing', async () => {
        services.healthSource.setAccess('unknown');
        services.healthSource.setSamples({});

        expect([
            (await store.dispatch(connectSource('activity'))).outcome,
            getActivitySource().status,
        ]).toEqual(['empty', 'available']);
    });
});

describe('syncing', () => {
    /** Connecting offline imports nothing, so each import that a test counts is its own. */
    const linkActivity = async () => {
        services.networkMonitor.setOnline(false);
        await store.dispatch(connectSource('activity'));
    };

    test('only the linked data group is imported', async () => {
        await linkActivity();

        await store.dispatch(syncLinkedSources());

        expect(await countImports()).toBe(1);
    });

    test('a disconnected source imports nothing', async () => {
        await linkActivity();
        await store.dispatch(disconnectSource('activity'));

        await store.dispatch(syncLinkedSources());

        expect(await countImports()).toBe(0);
    });

    test('a link made on another phone imports nothing from this one', async () => {
        await launchPhone([
            { provider: 'appleHealth', dataGroup: 'activity', status: 'linked', lastSyncAt: null },
        ]);

        await store.dispatch(syncLinkedSources());

        expect(await countImports()).toBe(0);
    });

    test('access that was withdrawn expires the link', async () => {
        await linkActivity();
        services.healthSource.setAccess('denied');

        await store.dispatch(syncLinkedSources());

        expect(getActivitySource().status).toBe('expired');
    });

    test('a failed import does not advance the last sync time', async () => {
        await linkActivity();
        await api.stubResponse('POST', '/health-imports', { status: 500, body: {} });

        await store.dispatch(syncLinkedSources());

        expect(getActivitySource().lastSyncAt).toBeNull();
    });

    test('samples that are read after the session has ended are not sent', async () => {
        services.healthSource.readWorkouts = async () => {
            await store.dispatch(expireSession());
            return [];
        };

        await store.dispatch(syncSource({ dataGroup: 'activity' }));

        expect(await countImports()).toBe(0);
    });
});
