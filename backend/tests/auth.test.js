import { randomUUID } from 'node:crypto';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '@matside/domain/dates';
import { describe, expect, test } from 'vitest';
import { setUpServer } from './support/setUpServer.js';
import { createApiCaller, TEST_PASSWORD } from './support/testServer.js';

const server = await setUpServer();
const { anonymous } = server;

const signIn = (email, password = TEST_PASSWORD) => anonymous.post('/auth/session', { email, password });
const refreshTokens = ({ refreshToken }) => anonymous.post('/auth/refresh', { refreshToken });
const callWith = ({ accessToken }) => createApiCaller(server.url, () => accessToken);

const openSession = async () => (await signIn((await server.createClient()).email)).body;

const repeatRequest = async (count, sendRequest) => {
    for (let index = 0; index < count; index++) {
        await sendRequest();
    }
};

describe('accounts', () => {
    test('a new account signs in as a client who has not been onboarded', async () => {
        const email = `${randomUUID()}@example.com`;
        await anonymous.post('/auth/accounts', { email, password: TEST_PASSWORD });

        expect((await signIn(email)).body.user).toMatchObject({ email, role: 'client', displayName: null });
    });

    test('case and surrounding spaces in the email are ignored', async () => {
        const { email } = await server.createClient();

        expect((await signIn(`  ${email.toUpperCase()} `)).status).toBe(200);
    });

    test('a registered email cannot be registered again', async () => {
        const { email } = await server.createClient();

        expect((await anonymous.post('/auth/accounts', { email, password: TEST_PASSWORD })).status).toBe(409);
    });

    test('a short password is refused without being echoed', async () => {
        const response = await anonymous.post('/auth/accounts', {
            email: 'a@example.com',
            password: 'hunter2',
        });

        expect(response.body.errors).toEqual({ password: 'Use at least 10 characters' });
        expect(response.text).not.toContain('hunter2');
    });

    test('a wrong password and an unknown email get the same answer', async () => {
        const { email } = await server.createClient();

        expect((await signIn(email, 'wrong')).body).toEqual(
            (await signIn('nobody@example.com', 'wrong')).body,
        );
    });

    test('ten wrong passwords block the right one', async () => {
        const { email } = await server.createClient();
        await repeatRequest(10, () => signIn(email, 'wrong'));

        expect((await signIn(email)).status).toBe(429);
    });

    test('successful sign-ins do not count against the limit', async () => {
        const { email } = await server.createClient();
        await repeatRequest(10, () => signIn(email));

        expect((await signIn(email)).status).toBe(200);
    });
});

describe('tokens', () => {
    test('an access token expires after 15 minutes', async () => {
        const session = await openSession();
        server.clock.advance(15 * MILLISECONDS_PER_MINUTE);

        expect((await callWith(session).get('/me')).status).toBe(401);
    });

    test('a refresh token still works when the response to its first use was lost', async () => {
        const session = await openSession();
        await refreshTokens(session);

        const { body: tokens } = await refreshTokens(session);

        expect((await callWith(tokens).get('/me')).status).toBe(200);
    });

    test('a refresh token stops working once its successor is used', async () => {
        const session = await openSession();
        await refreshTokens((await refreshTokens(session)).body);

        expect((await refreshTokens(session)).status).toBe(401);
    });

    test('a refresh token expires 90 days after its last use', async () => {
        const session = await openSession();
        server.clock.advance(90 * MILLISECONDS_PER_DAY);

        expect((await refreshTokens(session)).status).toBe(401);
    });

    test('signing out revokes the refresh token', async () => {
        const session = await openSession();
        await callWith(session).delete('/auth/session');

        expect((await refreshTokens(session)).status).toBe(401);
    });
});

describe('password reset', () => {
    const NEW_PASSWORD = 'a brand new password';

    const requestCode = async email => {
        await anonymous.post('/auth/password-resets', { email });
        await server.runDueJobs();
        return server.mailer.sentMessages
            .findLast(message => message.to === email)
            ?.text.match(/is (\w{6})/)[1];
    };
    const confirmReset = (email, code) =>
        anonymous.post('/auth/password-resets/confirm', { email, code, password: NEW_PASSWORD });

    test('the emailed code sets a new password, in any case', async () => {
        const { email } = await server.createClient();
        await confirmReset(email, (await requestCode(email)).toLowerCase());

        expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
    });

    test('an unknown address gets success and no email', async () => {
        const response = await anonymous.post('/auth/password-resets', { email: 'nobody@example.com' });

        expect(response.status).toBe(204);
        expect(await requestCode('nobody@example.com')).toBeUndefined();
    });

    test('a reset revokes every session', async () => {
        const session = await openSession();
        await confirmReset(session.user.email, await requestCode(session.user.email));

        expect((await callWith(session).get('/me')).status).toBe(401);
    });

    test('a reset clears the count of wrong passwords', async () => {
        const { email } = await server.createClient();
        await repeatRequest(11, () => signIn(email, 'wrong'));
        await confirmReset(email, await requestCode(email));

        expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
    });

    test('a code works once', async () => {
        const { email } = await server.createClient();
        const code = await requestCode(email);
        await confirmReset(email, code);

        expect((await confirmReset(email, code)).body.code).toBe('invalid_reset_code');
    });

    test('a code expires after 30 minutes', async () => {
        const { email } = await server.createClient();
        const code = await requestCode(email);
        server.clock.advance(30 * MILLISECONDS_PER_MINUTE);

        expect((await confirmReset(email, code)).body.code).toBe('invalid_reset_code');
    });

    test('ten wrong codes block the right one', async () => {
        const { email } = await server.createClient();
        const code = await requestCode(email);
        await repeatRequest(10, () => confirmReset(email, '000000'));

        expect((await confirmReset(email, code)).status).toBe(429);
    });
});
