import { screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { listDashboardFilters } from '../../components/coaching/dashboardFilters';
import { buildDashboardRows } from '../../components/coaching/dashboardRows';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchApp } from '../support/phone';

const api = setUpFakeApi();

const buildClient = (displayName, fields) => ({
    id: displayName,
    displayName,
    timezone: 'UTC',
    today: '2026-06-10',
    connectedAt: '2026-01-01T00:00:00.000Z',
    doneCount: 9,
    missedCount: 1,
    compliancePercent: 90,
    lastActivity: null,
    openPlans: [{ title: 'Home Strength', status: 'active', endDate: '2026-07-30' }],
    unreviewedCheckInCount: 0,
    recentBestCount: 0,
    attentionReasons: [],
    ...fields,
});

const CLIENTS = [
    buildClient('Lena', { openPlans: [], attentionReasons: ['noPlan'] }),
    buildClient('Jonas', { compliancePercent: 67, missedCount: 4, attentionReasons: ['lowCompliance'] }),
    buildClient('Milo', {
        compliancePercent: 42,
        missedCount: 7,
        attentionReasons: ['lowCompliance', 'inactive'],
    }),
    buildClient('Suki', {
        openPlans: [{ title: 'Core Reset', status: 'active', endDate: '2026-06-13' }],
        attentionReasons: ['planEnding'],
    }),
    buildClient('Zoë'),
];

const createCoachServices = () =>
    createSignedInServices(api, {
        user: buildUser({ role: 'coach', displayName: 'Theo', connectCode: 'K7M4Q2' }),
        collections: { clients: CLIENTS },
    });

const listClientNames = searchText =>
    buildDashboardRows(CLIENTS, searchText).flatMap(row => row.client?.displayName ?? []);

test('the most urgent client is listed first', () => {
    expect(listClientNames('')).toEqual(['Milo', 'Jonas', 'Lena', 'Suki', 'Zoë']);
});

test('search ignores case and accents', () => {
    expect(listClientNames(' ZOE')).toEqual(['Zoë']);
});

test('a short client list has no filters', () => {
    expect(listDashboardFilters(CLIENTS)).toEqual([]);
});

test('each filter counts the clients who have its reason', () => {
    const filters = listDashboardFilters([...CLIENTS, ...CLIENTS]);

    expect(Object.fromEntries(filters.map(({ value, clientCount }) => [value, clientCount]))).toEqual({
        all: 10,
        lowCompliance: 4,
        inactive: 2,
        noPlan: 2,
        planEnding: 2,
        onTrack: 2,
    });
});

const pressShareCode = async () => {
    launchApp(await createCoachServices());
    await userEvent.press(await screen.findByRole('button', { name: 'Share' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Share code' }));
};

test('Share code opens the share sheet with the connect code', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });

    await pressShareCode();

    expect(share).toHaveBeenLastCalledWith({ message: expect.stringContaining('K7M4Q2') });
});

test('a share sheet that fails to open gets a message', async () => {
    jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No activity handles ACTION_SEND'));

    await pressShareCode();

    expect(await screen.findByText(/^We couldn’t open sharing/)).toBeOnTheScreen();
});

test('the dashboard gives every reason for attention', async () => {
    launchApp(await createCoachServices());

    await screen.findByText('4 of 5 clients');

    for (const reason of ['42% · missed 7', 'Inactive', 'Needs a plan', 'Plan ends in 3 days']) {
        expect(screen.getByText(reason)).toBeOnTheScreen();
    }
});

test('the dashboard loads with one request', async () => {
    launchApp(await createCoachServices());

    await screen.findByText('Milo');

    const { requests } = await api.getState();
    expect(requests.filter(({ path }) => path.startsWith('/clients'))).toHaveLength(1);
});

test('a dashboard that fails to load can be retried', async () => {
    const services = await createCoachServices();
    await api.stubResponse('GET', '/clients', { status: 500, times: 1 });
    launchApp(services);

    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Milo')).toBeOnTheScreen();
});

test('a check-in without ratings gets a message beside each', async () => {
    const user = buildUser({ coachId: 'coach', coachName: 'Theo', coachConnectionId: 'connection' });
    launchApp(await createSignedInServices(api, { user }));
    await userEvent.press(await screen.findByRole('button', { name: 'Check in' }));

    await userEvent.press(await screen.findByRole('button', { name: 'Send check-in' }));

    expect(screen.getByText('Choose how your energy was')).toBeOnTheScreen();
    expect(screen.getByText('Choose how closely you followed your plan')).toBeOnTheScreen();
});
