import { test } from './fixtures.js';

const captureSheet = async (phone, capture, buttonName, name) => {
    await phone.tap(buttonName);
    await capture(phone, name);
    await phone.tap('Close');
};

test('Settings and its sheets', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(
        await server.createClient({ email: `nora.${Date.now() % 1000}@example.com` }),
    );
    await phone.tap('Settings');
    await capture(phone, 'settings');
    await captureSheet(phone, capture, 'Equipment and injuries', 'settings-profile');
    await captureSheet(phone, capture, /Connect with a coach/, 'settings-connect');
    await captureSheet(phone, capture, /I’m a coach/, 'settings-invite');
    await captureSheet(phone, capture, 'Change password', 'settings-password');
    await captureSheet(phone, capture, 'Sign out', 'settings-sign-out');
    await captureSheet(phone, capture, 'Delete account', 'settings-delete');
    await capture(phone, 'settings-end');
});

test('Settings offline, with a coach who has a long name', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach({ displayName: 'Maximilian Featherstonehaugh' });
    const phone = await openPhone(
        await server.createClient({ coach, displayName: 'Alexandra Wojciechowska-Brown' }),
    );
    await phone.getText('Your mat is ready').waitFor();
    await capture(phone, 'today-empty-long-name');
    await phone.tap('Settings');
    await phone.setAirplaneMode(true);
    await phone.getByRole('radio', /Imperial/).click();
    await capture(phone, 'settings-offline');
    await captureSheet(phone, capture, 'Disconnect', 'settings-disconnect');
    await capture(phone, 'settings-with-coach');
});

test('a coach’s Settings', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createCoach());
    await phone.tap('Settings');
    await capture(phone, 'settings-coach');
});
