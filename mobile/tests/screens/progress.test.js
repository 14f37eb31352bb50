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

describe('streak badges', () => {
    const badge = {
        kind: 'streak7',
        refId: 'habit',
        title: 'Stretch',
        date: today,
        earnedAt: `${today}T00:00:00Z`,
    };

    test('one that arrives with a later snapshot is celebrated', async () => {
        const { networkMonitor } = await openProgressTab('Badges');
        await screen.findByText('No badges yet');
        const snapshot = {
            serverTime: new Date().toISOString(),
            libraryVersion: 'fake',
            badges: { items: [badge] },
        };
        await api.stubResponse('GET', '/snapshot', { body: snapshot });
        await api.stubResponse('GET', '/badges', { body: snapshot.badges });

        await act(() => networkMonitor.setOnline(false));
        await act(() => networkMonitor.setOnline(true));

        expect(await screen.findByText('New badge')).toBeOnTheScreen();
    });

    test('one from before the sign-in is shown without a celebration', async () => {
        await openProgressTab('Badges', { badges: [badge] });

        expect(await screen.findByText('7-day streak')).toBeOnTheScreen();
        expect(screen.queryByText('New badge')).toBeNull();
    });
});
