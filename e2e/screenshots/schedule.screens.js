import { addDays } from '@matside/domain/dates';
import { addPlan, startPlan } from '../../backend/tests/support/training.js';
import { test } from './fixtures.js';

test('Today and the running plan', async ({ demoUsers, openPhone, capture }) => {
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
    await phone.openTab('Train');
    await capture(phone, 'plans');
    await phone.tap(/Active plan/);
    await capture(phone, 'plan-detail-running');
    await phone.getByRole('heading', 'Week 2').evaluate(heading => heading.scrollIntoView());
    await capture(phone, 'plan-detail-scrolled');
    await phone.tap('Leave');
    await capture(phone, 'plan-leave');
    await phone.tap('Cancel');
    await phone.tap('Back');
    await phone.tap(/Ready to start/);
    await capture(phone, 'plan-detail');
    await phone.tap('Decline');
    await capture(phone, 'plan-decline');
});

test('a rest day and a paused plan', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const plan = await addPlan(coach, { title: 'Strength and mobility for busy parents, level two' });
    await startPlan(coach, client, plan, addDays(server.getToday(), 1));
    const phone = await openPhone(client);
    await phone.getText('Rest day').waitFor();
    await capture(phone, 'today-rest-day');
    await phone.openTab('Train');
    await phone.tap(/Active plan/);
    await phone.tap('Pause');
    await capture(phone, 'plan-detail-paused');
    await phone.tap('Back');
    await capture(phone, 'plans-paused');
    await phone.openTab('Today');
    await capture(phone, 'today-paused');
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
});

test('Today before the first snapshot', async ({ server, openPhone, capture }) => {
    const beforeLaunch = page => page.route('**/snapshot', () => {});
    const phone = await openPhone(await server.createClient(), { beforeLaunch });
    await capture(phone, 'today-loading');
    await phone.setAirplaneMode(true);
    await capture(phone, 'today-error');
});
