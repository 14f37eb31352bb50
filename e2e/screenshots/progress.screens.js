import { addDays } from '@matside/domain/dates';
import { addGoal, addMeasurement, insertDailyWeights } from '../../backend/tests/support/progress.js';
import { enterWeight, openProgressTab, scrollTextToTop } from '../support/progress.js';
import { test } from './fixtures.js';

test('goals', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await openProgressTab(phone, 'Goals');
    await capture(phone, 'goals');
    await scrollTextToTop(phone, 'Past goals');
    await capture(phone, 'goals-past');
    await phone.tap(/^Waist/);
    await capture(phone, 'goal-menu');
    await phone.tap('Edit goal');
    await capture(phone, 'goal-edit');
    await phone.tap('Back');
    await phone.tap('New goal');
    await capture(phone, 'goal-form');
    await phone.getByRole('radio', 'Measurement').click();
    await phone.tap('Save goal');
    await scrollTextToTop(phone, 'Start');
    await capture(phone, 'goal-form-error');
});

test('measurements', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await openProgressTab(phone, 'Measurements');
    await capture(phone, 'measurements');
    await phone.getByRole('img', /^Weight chart/).click();
    await capture(phone, 'measurements-point');
    await phone.tap(/^Range/);
    await capture(phone, 'measurements-range');
    await phone.tap('Close');
    await phone.tap(/From Apple Health/);
    await capture(phone, 'measurements-imported');
    await phone.tap('Close');
    await phone.tap(/Entered by you/);
    await capture(phone, 'measurement-edit');
    await phone.tap('Delete entry');
    await capture(phone, 'measurement-delete');
    await phone.tap('Cancel');
    await phone.tap('Back');
    await enterWeight(phone, '500');
    await capture(phone, 'measurement-form-error');
});

test('ten years of measurements', async ({ server, openPhone, capture }) => {
    const client = await server.createClient({ units: 'imperial' });
    await insertDailyWeights(server, client, { lastDate: server.getToday(), dayCount: 3650 });
    const phone = await openPhone(client);
    await openProgressTab(phone, 'Measurements');
    await phone.tap(/^Range/);
    await phone.getByRole('radio', 'All time').click();
    await phone.page.locator('[aria-label="Range: All time"][aria-busy="false"]').waitFor();
    await capture(phone, 'measurements-all-time');
});

test('badges', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await openProgressTab(phone, 'Badges');
    await capture(phone, 'badges');
    await phone.tap(/^(Personal best|\d+-day streak):/);
    await capture(phone, 'badge-detail');
});

test('a new client’s progress', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createClient());
    for (const name of ['Goals', 'Badges', 'Measurements']) {
        await openProgressTab(phone, name);
        await capture(phone, `${name.toLowerCase()}-empty`);
    }
    await enterWeight(phone, '72,4');
    await capture(phone, 'measurements-first');
});

for (const name of ['Measurements', 'Badges']) {
    test(`${name} while loading, failing and offline`, async ({ server, captureRequestStates }) => {
        const client = await server.createClient();
        await addMeasurement(client, { value: 67.2, date: addDays(server.getToday(), -7) });
        await captureRequestStates(client, name.toLowerCase(), {
            urlPattern: /\/(measurements|badges)\?/,
            openScreen: phone => openProgressTab(phone, name),
        });
    });
}

test('goals offline', async ({ server, openPhone, capture }) => {
    const client = await server.createClient();
    await addGoal(client);
    await addGoal(client, {
        type: 'workoutsPerWeek',
        targetValue: 3,
        deadline: addDays(server.getToday(), -3),
    });
    const phone = await openPhone(client);
    await openProgressTab(phone, 'Goals');
    await phone.getText('Workouts this week').waitFor();
    await phone.setAirplaneMode(true);
    await capture(phone, 'goals-offline');
    await phone.openTab('Measurements');
    await enterWeight(phone, '65.8');
    await capture(phone, 'goal-celebration');
    await phone.tap('Keep going');
    await capture(phone, 'measurements-pending');
});
