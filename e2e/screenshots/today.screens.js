import { TEST_PASSWORD } from '../../backend/tests/support/testServer.js';
import { openPhoneAt } from '../support/devices.js';
import { createClientInPlan } from '../support/plans.js';
import { test } from './fixtures.js';

test('Today with a workout', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await phone.getByRole('button', 'Start workout').waitFor();
    await capture(phone, 'today');
    await phone.tap(/^Options for/);
    await capture(phone, 'today-workout-options');
    await phone.tap(/Shift the rest/);
    await capture(phone, 'today-shift-plan');
    await phone.tap('Close');
    await phone.tap(/^Options for/);
    await phone.tap('Move this workout');
    await capture(phone, 'today-move-workout');
    await phone.tap('Close');
    await phone.tap('Add activity');
    await phone.tap('Save');
    await capture(phone, 'activity-form-error');
    await phone.tap('Back');
    await capture(phone, 'today-scrolled');
});

test('other dates', async ({ server, openPhone, capture }) => {
    const time = '2027-01-13T09:00:00Z';
    server.clock.setTime(time);
    const client = await createClientInPlan(server, {
        dayCount: 2,
        builtInTitle: 'First Steps',
        doneIndexes: [0],
    });
    const phone = await openPhoneAt({ server, openPhone }, client, time);
    await phone.openTab(/^Monday 11/);
    await capture(phone, 'today-past-date');
    await phone.openTab(/^Friday 15/);
    await capture(phone, 'today-future-date');
    await phone.setAirplaneMode(true);
    await phone.getByRole('tab', /^Tuesday 5/).scrollIntoViewIfNeeded();
    await phone.openTab(/^Tuesday 5/);
    await capture(phone, 'today-past-date-offline');
});

const PLAN_STAGES = {
    'today-starts-soon': { dayCount: -2 },
    'today-rest-day': { dayCount: 1, doneIndexes: [0] },
    'today-catch-up': { dayCount: 7, doneIndexes: [0] },
    'today-plan-finished': { dayCount: 13, doneIndexes: [0, 1, 2, 3, 4, 5] },
};

test('the stages of a plan', async ({ server, openPhone, capture }) => {
    for (const [name, stage] of Object.entries(PLAN_STAGES)) {
        const phone = await openPhone(
            await createClientInPlan(server, { builtInTitle: 'First Steps', ...stage }),
        );
        await phone.getText('Habits').waitFor();
        await capture(phone, name);
        await phone.page.close();
    }
});

test('Today with no plan', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.lena);
    await phone.getText('Your mat is ready').waitFor();
    await capture(phone, 'today-empty');
});

test('Today offline, with a pending and a rejected write', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createClient());
    const addActivity = async title => {
        await phone.tap('Add activity');
        await phone.fill('Activity', title);
        await phone.tap('Save');
    };
    const json = { code: 'validation_failed', message: 'Choose a date within two years' };
    await phone.page.route('**/scheduled-items', route =>
        route.fulfill({ status: 400, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await addActivity('Swim');
    await phone.getText('Not saved').waitFor();
    await phone.setAirplaneMode(true);
    await addActivity('Evening walk');
    await phone
        .getText(/You’re offline/)
        .first()
        .scrollIntoViewIfNeeded();
    await capture(phone, 'today-offline');
    await phone.tap(/^Evening walk/);
    await capture(phone, 'today-activity-options');
});

test('Today and Train before the first snapshot', async ({ server, openPhone, capture }) => {
    const { email } = await server.createClient();
    const phone = await openPhone(undefined, { beforeLaunch: page => page.route('**/snapshot', () => {}) });
    await phone.fill('Email', email);
    await phone.fill('Password', TEST_PASSWORD);
    await phone.tap('Sign in');
    await phone.getByRole('heading', 'Today').waitFor();
    await capture(phone, 'today-loading');
    await phone.openTab('Train');
    await capture(phone, 'train-loading');
    await phone.setAirplaneMode(true);
    await capture(phone, 'train-error');
    await phone.openTab('Today');
    await capture(phone, 'today-error');
});
