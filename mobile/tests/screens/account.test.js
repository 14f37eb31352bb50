import { screen, userEvent } from '@testing-library/react-native';
import { saveEntries } from '../../src/store/storage';
import { setUpFakeApi } from '../support/fakeApi';
import { buildUser, createSignedInServices, launchApp } from '../support/phone';
import { buildSession, SQUAT } from '../support/workoutSession';

const api = setUpFakeApi();

const launchSignedOutApp = async () => {
    const services = await createSignedInServices(api);
    await services.tokenStore.clear();
    launchApp(services);
    await screen.findByText('Welcome back');
};

test('an invalid email gets a message beside the field and stays typed', async () => {
    await launchSignedOutApp();

    await userEvent.type(screen.getByLabelText('Email'), 'nora@');
    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(screen.getByText('Enter an email address like name@example.com')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nora@');
});

test('signing out asks first', async () => {
    launchApp(await createSignedInServices(api));
    await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));

    await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

test.each([
    [{ workoutSession: buildSession([SQUAT]) }, 'Your workout in progress will be lost.'],
    [{ builderDrafts: [{ id: 'plan', kind: 'plan', fields: {} }] }, '1 unsaved draft will be lost.'],
])('signing out warns about work that is only on this phone (%#)', async (deviceValues, warning) => {
    const services = await createSignedInServices(api);
    await saveEntries(services.keyValueStore, buildUser().id, 'deviceValues', deviceValues);
    launchApp(services);
    await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));

    await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText(warning)).toBeOnTheScreen();
});
