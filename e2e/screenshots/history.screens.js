import { importRun } from '../support/devices.js';
import { logGobletSquats, openExercise, openExerciseLibrary } from '../support/library.js';
import { test } from './fixtures.js';

const openHistory = async phone => {
    await phone.openTab('Train');
    await phone.openTab('History');
};

test('history', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await openHistory(phone);
    await phone.tap('Previous month');
    await capture(phone, 'history');
    await phone.getByRole('button', /\d+ sets/).scrollIntoViewIfNeeded();
    await capture(phone, 'history-list');
    await phone.tap(/\d+ sets/);
    await capture(phone, 'log-detail');
    await phone.tap('Edit or delete');
    await capture(phone, 'log-menu');
    await phone.tap('Delete workout');
    await capture(phone, 'log-delete');
    await phone.tap('Cancel');
    await phone.tap('Edit or delete');
    await phone.tap(/Edit workout/);
    await capture(phone, 'log-edit');
});

test('an empty history', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createClient());
    await openHistory(phone);
    await capture(phone, 'history-empty');
    await phone.tap('Log a workout');
    await phone.tap('Add an exercise');
    await capture(phone, 'log-exercise-picker');
    await phone.tap(/^Band curl/);
    await phone.fill('Duration', '0');
    await phone.tap('Save workout');
    await capture(phone, 'log-form-error');
});

test('an imported workout', async ({ server, openPhone, capture }) => {
    const client = await server.createClient();
    await importRun(client);
    const phone = await openPhone(client);
    await phone.getText('Running').waitFor();
    await capture(phone, 'today-imported-workout');
    await phone.tap(/^Running/);
    await capture(phone, 'log-detail-imported');
});

test('a month that is not stored', async ({ server, captureRequestStates }) => {
    await captureRequestStates(await server.createClient(), 'history', {
        urlPattern: /\/logs\?/,
        openScreen: openHistory,
    });
});

test('a log that is not stored', async ({ server, captureRequestStates }) => {
    const client = await server.createClient();
    await logGobletSquats(server, client, [12, 14]);
    await captureRequestStates(client, 'log-detail', {
        urlPattern: /\/logs\/[\w-]+$/,
        openScreen: async phone => {
            await openExerciseLibrary(phone);
            await openExercise(phone, 'Goblet squat');
            await phone.tap(/12 kg × 10/);
        },
    });
});
