import { test } from './fixtures.js';

test('signed-out screens', async ({ openPhone, capture }) => {
    const phone = await openPhone();
    await capture(phone, 'sign-in');
    await phone.fill('Email', 'nobody@example.com');
    await phone.fill('Password', 'wrong');
    await phone.tap('Sign in');
    await capture(phone, 'sign-in-error');
    await phone.setAirplaneMode(true);
    await phone.tap('Sign in');
    await capture(phone, 'sign-in-offline');
    await phone.setAirplaneMode(false);
    await phone.page.route('**/auth/session', () => {});
    await phone.tap('Sign in');
    await capture(phone, 'sign-in-loading');
    await phone.tap('Forgot password?');
    await capture(phone, 'password-reset');
    await phone.tap('Send code');
    await capture(phone, 'new-password');
    await phone.relaunch();
    await phone.tap('Create an account');
    await phone.tap('Create account');
    await capture(phone, 'create-account-error');
});

test('onboarding', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach();
    const phone = await openPhone(await server.createClient({ displayName: null }));
    await phone.fill('What should we call you?', 'Nora');
    await phone.fill('Your coach’s connect code', coach.connectCode);
    await capture(phone, 'onboarding');
    await phone.tap('Continue');
    await capture(phone, 'onboarding-consent');
    await phone.tap('Cancel');
    await phone.tap(/^I’m a coach/);
    await phone.tap('Continue');
    await capture(phone, 'onboarding-coach-error');
});

test('a launch with no stored profile', async ({ server, captureRequestStates }) => {
    await captureRequestStates(await server.createClient(), 'launch', {
        urlPattern: '**/snapshot',
        openScreen: phone => phone.getByRole('button', 'Sign out').waitFor(),
    });
});
