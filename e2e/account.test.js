import { randomUUID } from 'node:crypto';
import { issueInviteCode } from '../backend/src/services/coachInvites.js';
import { TEST_PASSWORD } from '../backend/tests/support/testServer.js';
import { expect, test } from './support/fixtures.js';

const submitNewAccount = async (phone, email, password = TEST_PASSWORD) => {
    await phone.tap('Create an account');
    await phone.fill('Email', email);
    await phone.fill('Password', password);
    await phone.tap('Create account');
};

const failNextSignIn = ({ page }) => page.route('**/auth/session', route => route.abort(), { times: 1 });

const createAccount = async phone => {
    await submitNewAccount(phone, `${randomUUID()}@example.com`);
    await phone.fill('What should we call you?', 'Nora');
};

const signIn = async (phone, { email, password = TEST_PASSWORD }) => {
    await phone.fill('Email', email);
    await phone.fill('Password', password);
    await phone.tap('Sign in');
};

const chooseImperialUnits = async phone => {
    await phone.tap('Settings');
    await phone.getByRole('radio', /Imperial/).click();
    await expect(phone.getByRole('radio', /Imperial/)).toBeChecked();
};

const openOfflinePhone = async (openPhone, user) => {
    const phone = await openPhone(user);
    await expect(phone.getByRole('heading', 'Today')).toBeVisible();
    await phone.setAirplaneMode(true);
    return phone;
};

test('a new client sees the coach’s name before connecting, then reaches Today', async ({
    server,
    openPhone,
}) => {
    const coach = await server.createCoach();
    const phone = await openPhone();
    await createAccount(phone);
    await phone.fill('Your coach’s connect code', coach.connectCode.toLowerCase());

    await phone.tap('Continue');
    await expect(phone.getText('Connect with Theo?')).toBeVisible();
    await phone.tap('Connect');

    await expect(phone.getByRole('heading', 'Today')).toBeVisible();
});

test('an invite code leads to the coach’s client list', async ({ server, openPhone }) => {
    const phone = await openPhone();
    await createAccount(phone);
    await phone.tap(/I’m a coach/);
    await phone.fill('Your invite code', await issueInviteCode(server.context));

    await phone.tap('Continue');

    await expect(phone.getByRole('heading', 'Clients')).toBeVisible();
});

const readResetCode = message => message.text.match(/is (\w{6})/)[1];

const enterNewPassword = async (server, openPhone) => {
    const { email } = await server.createClient();
    const phone = await openPhone();
    await phone.fill('Email', email);
    await phone.tap('Forgot password?');
    await phone.tap('Send code');
    await expect(phone.getText('Check your email')).toBeVisible();
    await server.runDueJobs();

    const message = server.mailer.sentMessages.find(({ to }) => to === email);
    await phone.fill('Code', readResetCode(message));
    await phone.fill('New password', 'a brand new password');
    return phone;
};

test('a forgotten password is replaced with the emailed code', async ({ server, openPhone }) => {
    const phone = await enterNewPassword(server, openPhone);

    await phone.tap('Save and sign in');

    await expect(phone.getByRole('heading', 'Today')).toBeVisible();
});

test('a code that is sent again replaces the password', async ({ server, openPhone }) => {
    const phone = await enterNewPassword(server, openPhone);
    const sentCount = server.mailer.sentMessages.length;

    await phone.tap('Send a new code');
    await phone.getText('A new code is on its way').waitFor();
    await server.runDueJobs();
    await phone.fill('Code', readResetCode(server.mailer.sentMessages[sentCount]));
    await phone.tap('Save and sign in');

    await expect(phone.getByRole('heading', 'Today')).toBeVisible();
});

test('a reset whose sign-in fails is retried without its used code', async ({ server, openPhone }) => {
    const phone = await enterNewPassword(server, openPhone);
    await failNextSignIn(phone);

    await phone.tap('Save and sign in');
    await phone.tap('Retry');

    await expect(phone.getByRole('heading', 'Today')).toBeVisible();
});

test('a sign-up whose sign-in fails is retried with the account that it created', async ({ openPhone }) => {
    const phone = await openPhone();
    await failNextSignIn(phone);

    await submitNewAccount(phone, `${randomUUID()}@example.com`);
    await phone.tap('Retry');

    await expect(phone.getText('Let’s set you up')).toBeVisible();
});

test('a taken email with another password is refused beside the field', async ({ server, openPhone }) => {
    const { email } = await server.createClient();
    const phone = await openPhone();

    await submitNewAccount(phone, email, 'another long password');

    await expect(phone.getText(/^This email already has an account/)).toBeVisible();
});

test('a wrong password offers no Retry', async ({ server, openPhone }) => {
    const phone = await openPhone();

    await signIn(phone, { ...(await server.createClient()), password: 'not the password' });

    await expect(phone.page.getByRole('alert')).toBeVisible();
    await expect(phone.getByRole('button', 'Retry')).toBeHidden();
});

test('Sign in shows without scrolling on a 320 × 568 phone', async ({ openPhone }) => {
    const phone = await openPhone(undefined, { viewport: { width: 320, height: 568 } });

    await expect(phone.getByRole('button', 'Sign in')).toBeInViewport({ ratio: 1 });
});

test('a sign-in that gets no answer times out and can be retried', async ({ server, openPhone }) => {
    const phone = await openPhone();
    await phone.page.route('**/auth/session', () => {}, { times: 1 });
    await signIn(phone, await server.createClient());

    await expect(phone.getText(/That took too long/)).toBeVisible({ timeout: 30_000 });
    await phone.tap('Retry');

    await expect(phone.getByRole('heading', 'Today')).toBeVisible();
});

test('a change made offline survives a relaunch and syncs on reconnect', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const phone = await openOfflinePhone(openPhone, client);
    await chooseImperialUnits(phone);

    await phone.relaunch();
    await expect(phone.getByRole('heading', 'Today')).toBeVisible();
    await phone.setAirplaneMode(false);

    await expect.poll(async () => (await client.get('/me')).body.units).toBe('imperial');
});

test('a queued change survives a revoked session and syncs after signing in again', async ({
    server,
    openPhone,
}) => {
    const client = await server.createClient();
    const phone = await openOfflinePhone(openPhone, client);
    await chooseImperialUnits(phone);
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [client.id]);

    await phone.setAirplaneMode(false);
    await signIn(phone, client);

    await expect.poll(async () => (await client.get('/me')).body.units).toBe('imperial');
});

test('signing out with a queued change warns, then clears the phone', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const phone = await openOfflinePhone(openPhone, client);
    await chooseImperialUnits(phone);

    await phone.tap('Sign out');
    await expect(phone.getText(/1 change hasn’t synced/)).toBeVisible();
    await phone.tap('Sign out anyway');

    await expect(phone.getText('Welcome back')).toBeVisible();
    await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(client.id);
});
