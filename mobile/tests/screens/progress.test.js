import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setUpFakeApi } from '../support/fakeApi';
import { createSignedInServices, launchApp } from '../support/phone';

const api = setUpFakeApi();

const today = new Date().toISOString().slice(0, 10);

const openProgressTab = async (name, collections) => {
    const services = await createSignedInServices(api, { collections });
    launchApp(services);
    await userEvent.press(await screen.findByRole('tab', { name: 'Progress' }));
    await userEvent.press(await screen.findByRole('tab', { name }));
    return services;
};

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

test('the chart shows the manual value of a date, and the list marks the device’s', async () => {
    const entry = { type: 'weight', date: today, createdAt: `${today}T00:00:00Z` };
    const measurements = [
        { ...entry, id: 'manual', value: 70, source: 'manual' },
        { ...entry, id: 'device', value: 71, source: 'device', provider: 'appleHealth' },
    ];
    const goals = [{ id: 'goal', type: 'weight', startValue: 72, targetValue: 66, status: 'active' }];
    await openProgressTab('Measurements', { measurements, goals });

    const chart = await screen.findByLabelText(/^Weight chart, from 70 kg .* to 70 kg/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(screen.getByText('Goal 66 kg')).toBeOnTheScreen();
    expect(screen.getByText('From Apple Health')).toBeOnTheScreen();
});

test('a rejected measurement reopens with its value and the server’s reason', async () => {
    await openProgressTab('Measurements');
    const message = 'The date can’t be in the future';
    await api.stubResponse('POST', '/measurements', {
        status: 400,
        body: { message, errors: { date: message } },
    });
    await pressButton('Add measurement');
    await userEvent.type(screen.getByLabelText('Weight'), '71');
    await pressButton('Save');

    await pressButton('Fix');

    expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('71');
    expect(screen.getByText(message)).toBeOnTheScreen();
});

test('denied photo access is explained', async () => {
    const { mediaPicker } = await openProgressTab('Photos');
    mediaPicker.selectImage = () => Promise.reject({ code: 'permission_denied' });
    await pressButton('Add photo');

    await pressButton('Choose from library');

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
});

describe('the camera', () => {
    const photos = [
        { id: 'first', pose: 'front', date: '2026-01-05', mediaKey: 'first' },
        { id: 'last', pose: 'front', date: '2026-02-05', mediaKey: 'last' },
        { id: 'side', pose: 'side', date: '2026-03-05', mediaKey: 'side' },
    ];

    const openCamera = async () => {
        await openProgressTab('Photos', { photos });
        await screen.findByLabelText(/^Front photo, 5 Feb/);
        await pressButton('Add photo');
        await pressButton(/^Take a photo/);
        await screen.findByText('Line up with your last photo');
    };

    test('shows the latest photo of the pose', async () => {
        await openCamera();

        expect(screen.getByLabelText(/^\w+ photo, /)).toHaveAccessibleName(/^Front photo, 5 Feb 2026/);
    });

    test('hides that photo on request', async () => {
        await openCamera();

        await pressButton('Hide last photo');

        expect(screen.queryByLabelText(/^Front photo/)).toBeNull();
    });
});

test('a steps goal links to Devices', async () => {
    const goals = [{ id: 'goal', type: 'steps', startValue: 0, targetValue: 8000, status: 'active' }];
    await openProgressTab('Goals', { goals });
    await pressButton(/^Daily steps/);

    await pressButton(/^Open Devices/);

    expect(await screen.findByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
});

describe('streak badges', () => {
    const badge = {
        kind: 'streak7',
        refId: 'habit',
        title: 'Stretch',
        date: today,
        earnedAt: `${today}T00:00:00Z`,
    };

    const receiveBadge = async ({ networkMonitor }) => {
        const snapshot = {
            serverTime: new Date().toISOString(),
            libraryVersion: 'fake',
            badges: { items: [badge] },
            unreadNotificationCount: 1,
        };
        await api.stubResponse('GET', '/snapshot', { body: snapshot });
        await api.stubResponse('GET', '/badges', { body: snapshot.badges });

        await act(() => networkMonitor.setOnline(false));
        await act(() => networkMonitor.setOnline(true));
        // The count shows that the snapshot has been applied.
        await screen.findAllByLabelText('Notifications, 1 unread', { includeHiddenElements: true });
    };

    test('one that arrives with a later snapshot is celebrated', async () => {
        const services = await openProgressTab('Badges');
        await screen.findByText('No badges yet');

        await receiveBadge(services);

        expect(await screen.findByText('New badge')).toBeOnTheScreen();
    });

    test('a celebration waits until the camera closes', async () => {
        const services = await openProgressTab('Photos');
        await pressButton('Add photo');
        await pressButton(/^Take a photo/);
        await screen.findByRole('button', { name: 'Close camera' });
        await receiveBadge(services);
        expect(screen.queryByText('New badge')).toBeNull();

        await pressButton('Close camera');

        expect(await screen.findByText('New badge')).toBeOnTheScreen();
    });

    test('one from before the sign-in is shown without a celebration', async () => {
        await openProgressTab('Badges', { badges: [badge] });

        expect(await screen.findByText('7-day streak')).toBeOnTheScreen();
        expect(screen.queryByText('New badge')).toBeNull();
    });
});
