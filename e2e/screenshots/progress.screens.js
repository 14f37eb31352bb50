import { addDays } from '@matside/domain/dates';
import { addGoal, addMeasurement, insertDailyWeights } from '../../backend/tests/support/progress.js';
import { enterWeight, openClientTab, openProgressTab } from '../support/progress.js';
import { test } from './fixtures.js';

const scrollTo = (phone, text) =>
    phone
        .getText(text)
        .last()
        .evaluate(element => element.scrollIntoView());

test('goals', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await openProgressTab(phone, 'Goals');
    await capture(phone, 'goals');
    await scrollTo(phone, 'Past goals');
    await capture(phone, 'goals-past');
    await phone.tap(/^Waist/);
    await capture(phone, 'goal-menu');
    await phone.tap('Close');
    await phone.tap('New goal');
    await capture(phone, 'goal-form');
    await phone.getByRole('radio', 'Measurement').click();
    await phone.tap('Save goal');
    await scrollTo(phone, 'Start');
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
    await enterWeight(phone, '500');
    await capture(phone, 'measurement-form-error');
});

test('a client’s progress', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await openClientTab(phone, demoUsers.nora, 'Progress');
    await capture(phone, 'client-goals');
    await scrollTo(phone, 'Measurements');
    await capture(phone, 'client-measurements');
    await phone.openTab('Photos');
    await capture(phone, 'client-photos');
});

test('a new client’s tabs, for their coach', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const phone = await openPhone(coach);
    await openClientTab(phone, client, 'Logs');
    for (const name of ['Nutrition', 'Habits', 'Progress', 'Photos']) {
        await phone.openTab(name);
        await capture(phone, `client-${name.toLowerCase()}-empty`);
    }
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

test('photos and badges', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await openProgressTab(phone, 'Badges');
    await capture(phone, 'badges');
    await phone.tap(/^(Personal best|\d+-day streak):/);
    await capture(phone, 'badge-detail');
    await phone.tap('Close');
    await phone.openTab('Photos');
    await capture(phone, 'photos');
    await phone.getByRole('radio', 'Side').click();
    await capture(phone, 'photos-side');
    await phone.getByRole('radio', 'Back').click();
    await capture(phone, 'photos-single');
    await phone.tap(/^Back photo/);
    await capture(phone, 'photo-detail');
    await phone.tap('Back');
    await phone.tap('Add photo');
    await capture(phone, 'photo-source');
    await phone.tap(/^Take a photo/);
    await capture(phone, 'camera');
    await phone.tap('Take photo');
    await capture(phone, 'photo-form');
});

test('empty progress', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createClient());
    for (const name of ['Goals', 'Measurements', 'Badges', 'Photos']) {
        await openProgressTab(phone, name);
        await capture(phone, `${name.toLowerCase()}-empty`);
    }
    await phone.page.evaluate(() => window.fakeServices.permissions.setCameraResult('denied'));
    await phone.tap('Add photo');
    await phone.tap(/^Take a photo/);
    await capture(phone, 'camera-denied');
});

test('progress offline, loading and failing', async ({ server, openPhone, capture }) => {
    const client = await server.createClient();
    await addGoal(client);
    await addGoal(client, {
        type: 'workoutsPerWeek',
        targetValue: 3,
        deadline: addDays(server.getToday(), -3),
    });
    await addMeasurement(client, { value: 67.2, date: addDays(server.getToday(), -7) });
    const phone = await openPhone(client);
    await phone.page.route('**/photos?*', () => {});
    await openProgressTab(phone, 'Photos');
    await capture(phone, 'photos-loading');
    await phone.page.route('**/measurements?*', () => {});
    await phone.openTab('Measurements');
    await capture(phone, 'measurements-loading');
    await phone.page.route(/\/(measurements|photos)\?/, route => route.abort());
    await phone.openTab('Photos');
    await capture(phone, 'photos-error');
    await phone.openTab('Measurements');
    await capture(phone, 'measurements-error');
    await phone.setAirplaneMode(true);
    await phone.openTab('Goals');
    await capture(phone, 'goals-offline');
    await phone.openTab('Measurements');
    await enterWeight(phone, '65.8');
    await capture(phone, 'goal-celebration');
    await phone.tap('Keep going');
    await capture(phone, 'measurements-offline');
});
