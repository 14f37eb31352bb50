import { TEST_PASSWORD } from '../../backend/tests/support/testServer.js';
import { addBlock, chooseVideo, dragBlock, getPlanDay, openBuilder } from '../support/builder.js';
import { openClient } from '../support/coaching.js';
import { test } from './fixtures.js';

test('builder lists', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await openBuilder(phone, 'Plans');
    await capture(phone, 'builder-plans');
    await phone.getByRole('radio', /^Archived/).click();
    await capture(phone, 'builder-archived');
    await phone.getByRole('radio', /^Built-in/).click();
    await phone.tap(/^Dumbbell Strength/);
    await capture(phone, 'plan-overview');
    await phone.getText('Squat & Press 1').click();
    await capture(phone, 'workout-overview');
    await phone.tap('Back');
    await phone.tap('Duplicate');
    await capture(phone, 'plan-editor-copy');
    await phone.tap('Back');
    await phone.getByRole('radio', /^Mine/).click();
    await phone.fill('Search plans', 'Yoga');
    await capture(phone, 'builder-no-match');
    await phone.tap('Clear search');
    await phone.tap('Options for Home Strength');
    await capture(phone, 'builder-plan-menu');
    await phone.tap('Archive');
    await capture(phone, 'builder-archive');
    await phone.tap('Cancel');
    await phone.openTab('Workouts');
    await capture(phone, 'builder-workouts');
    await phone.openTab('Exercises');
    await phone.getByRole('radio', /^Built-in/).click();
    await phone.setAirplaneMode(true);
    await capture(phone, 'builder-exercises-offline');
});

test('builder before the first sync', async ({ server, openPhone, capture }) => {
    const { email } = await server.createCoach();
    const phone = await openPhone();
    const snapshotRoute = new Promise(resolve => phone.page.route('**/snapshot*', resolve));
    await phone.fill('Email', email);
    await phone.fill('Password', TEST_PASSWORD);
    await phone.tap('Sign in');
    await phone.openTab('Builder');
    await capture(phone, 'builder-loading');
    await (await snapshotRoute).abort();
    await capture(phone, 'builder-error');
});

test('builder of a new coach', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createCoach());
    await openBuilder(phone, 'Plans');
    await capture(phone, 'builder-empty');
    await phone.tap('New plan');
    await phone.tap('Save');
    await capture(phone, 'plan-editor-empty');
    await phone.tap('Back');
    await phone.openTab('Workouts');
    await phone.tap('New workout');
    await capture(phone, 'workout-editor-empty');
    await phone.fill('Workout title', 'Twenty Minutes of Kettlebell Conditioning for Busy Parents');
    await addBlock(phone, 'Goblet squat');
    await phone.setAirplaneMode(true);
    await phone.tap('Save');
    await phone.getText(/^Not saved yet/).scrollIntoViewIfNeeded();
    await capture(phone, 'workout-editor-save-failed');
    await phone.tap('Back');
    await capture(phone, 'builder-draft');
});

test('exercise editor', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await openBuilder(phone, 'Exercises');
    await phone.tap(/^Hardstyle swing/);
    await capture(phone, 'exercise-editor');
    await phone.tap('Remove video');
    await phone.page.route('**/media', () => {}, { times: 1 });
    await chooseVideo(phone);
    await phone.tap('Save');
    await capture(phone, 'exercise-editor-uploading');
    await phone.tap('Cancel upload');
    await chooseVideo(phone, { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('notes') });
    await capture(phone, 'exercise-editor-refused');
    await phone.getText('Clients can swap to these during a workout.').scrollIntoViewIfNeeded();
    await capture(phone, 'exercise-editor-end');
});

test('workout editor', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await openBuilder(phone, 'Workouts');
    await phone.tap(/^Legs & Core/);
    await capture(phone, 'workout-editor');
    await dragBlock(phone, 1, 60);
    await capture(phone, 'workout-editor-dragging');
    await phone.page.mouse.up();
    await phone.tap(/^Goblet squat/);
    await capture(phone, 'workout-editor-block');
    await phone.tap('Options for Goblet squat');
    await capture(phone, 'workout-editor-block-menu');
    await phone.tap('Swap exercise');
    await capture(phone, 'exercise-picker');
    await phone.relaunch();
    await openBuilder(phone, 'Workouts');
    await phone.tap(/^Swing Ladder/);
    await capture(phone, 'workout-editor-circuit');
});

test('plan editor', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await openBuilder(phone, 'Plans');
    await phone.tap(/^Home Strength/);
    await capture(phone, 'plan-editor');
    await getPlanDay(phone, 3, 3).click();
    await capture(phone, 'plan-editor-day');
    await phone.tap('All workouts');
    await capture(phone, 'workout-picker');
    await phone.tap(/^Swing Ladder/);
    await phone.tap('Copy week');
    await capture(phone, 'plan-editor-copy-week');
    await phone.tap('Close');
    await phone.getByRole('switch', 'Publish').scrollIntoViewIfNeeded();
    await capture(phone, 'plan-editor-end');
    await phone.tap('Save');
    await capture(phone, 'plan-editor-in-use');
});

test('customizing a plan', async ({ demoUsers, openPhone, capture, captureRequestStates }) => {
    const openScreen = async phone => {
        await openClient(phone, 'Oskar');
        await phone.tap('Customize');
    };
    const phone = await openPhone(demoUsers.theo);
    await openScreen(phone);
    await capture(phone, 'plan-editor-client');
    await captureRequestStates(demoUsers.theo, 'plan-editor-client', {
        urlPattern: '**/enrollments/*/plan',
        openScreen,
    });
});
