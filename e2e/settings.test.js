import { TEST_PASSWORD } from '../backend/tests/support/testServer.js';
import { expect, test } from './support/fixtures.js';

const openSettings = async (openPhone, user) => {
    const phone = await openPhone(user);
    await phone.tap('Settings');
    return phone;
};

const getCurrentUser = async user => (await user.get('/me')).body;

test('injuries and equipment are saved to the profile', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const phone = await openSettings(openPhone, client);

    await phone.tap('Equipment and injuries');
    await phone.getByRole('checkbox', 'Kettlebell').click();
    await phone.fill('Injuries or limits', 'Sore knee');
    await phone.tap('Save');

    await expect
        .poll(() => getCurrentUser(client))
        .toMatchObject({ equipment: ['kettlebell'], injuries: 'Sore knee' });
});

test('a client connects with a coach after seeing their name', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const phone = await openSettings(openPhone, await server.createClient());

    await phone.tap(/Connect with a coach/);
    await phone.fill('Your coach’s connect code', coach.connectCode);
    await phone.tap('Continue');
    await phone.tap('Connect');

    await expect(phone.getText('Your coach')).toBeVisible();
});

test('a client disconnects from their coach', async ({ server, openPhone }) => {
    const client = await server.createClient({ coach: await server.createCoach() });
    const phone = await openSettings(openPhone, client);

    await phone.tap('Disconnect');
    await phone.tap('Disconnect now');

    await expect(phone.getByRole('button', /Connect with a coach/)).toBeVisible();
    expect((await getCurrentUser(client)).coachId).toBeNull();
});

test('a password is changed', async ({ server, openPhone }) => {
    const phone = await openSettings(openPhone, await server.createClient());

    await phone.tap('Change password');
    await phone.fill('Current password', TEST_PASSWORD);
    await phone.fill('New password', 'a brand new password');
    await phone.tap('Save password');

    await expect(phone.getText(/Password changed/)).toBeVisible();
});

test('exporting opens a link that downloads the archive', async ({ server, openPhone }) => {
    const phone = await openSettings(openPhone, await server.createClient());
    const archiveResponse = phone.page
        .context()
        .waitForEvent('response', response => response.url().includes('/exports/'));

    await phone.tap(/Export your data/);

    expect((await archiveResponse).headers()['content-type']).toBe('application/zip');
});

test('deleting the account returns to Sign-in', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const phone = await openSettings(openPhone, client);

    await phone.tap('Delete account');
    await phone.fill('Type DELETE to confirm', 'delete');
    await phone.tap('Delete my account');

    await expect(phone.getText('Welcome back')).toBeVisible();
    expect((await client.get('/me')).status).toBe(401);
});

test('closing the profile sheet asks before it discards typed text', async ({ server, openPhone }) => {
    const phone = await openPhone(await server.createClient());
    await phone.tap('Settings');
    await phone.tap('Equipment and injuries');
    await phone.fill('Injuries or limits', 'Sore left knee');

    await phone.tap('Close');
    await phone.tap('Keep editing');

    await expect(phone.getField('Injuries or limits')).toHaveValue('Sore left knee');
});

test('a client with no coach connects from Today', async ({ server, openPhone }) => {
    const { connectCode } = await server.createCoach();
    const phone = await openPhone(await server.createClient());

    await phone.tap('Add a coach');
    await phone.fill('Your coach’s connect code', connectCode);
    await phone.tap('Continue');
    await phone.tap('Connect');

    await expect(phone.getByRole('button', 'Ask Theo')).toBeVisible();
});
