import { expect, test } from 'vitest';
import { setUpServer } from './support/setUpServer.js';
import { createApiCaller, TEST_PASSWORD } from './support/testServer.js';

const server = await setUpServer();
const PASSWORDS = { currentPassword: TEST_PASSWORD, newPassword: 'a brand new password' };

const openSession = async user => {
    const accessToken = await user.getAccessToken();
    return createApiCaller(server.url, () => accessToken);
};

test('the new password signs in', async () => {
    const client = await server.createClient();
    await client.put('/me/password', PASSWORDS);

    const response = await server.anonymous.post('/auth/session', {
        email: client.email,
        password: PASSWORDS.newPassword,
    });

    expect(response.status).toBe(200);
});

test('only the session that changed the password stays valid', async () => {
    const client = await server.createClient();
    const sessions = [await openSession(client), await openSession(client)];

    await sessions[0].put('/me/password', PASSWORDS);

    expect([(await sessions[0].get('/me')).status, (await sessions[1].get('/me')).status]).toEqual([
        200, 401,
    ]);
});

test('a wrong current password is a field error, not a 401', async () => {
    const client = await server.createClient();

    const { body } = await client.put('/me/password', { ...PASSWORDS, currentPassword: 'wrong' });

    expect(body).toMatchObject({
        status: 400,
        errors: { currentPassword: 'That isn’t your current password.' },
    });
});
