import { uploadVideo } from '../backend/tests/support/media.js';
import { addExercise, addPlan, addCoachWorkout, startPlan } from '../backend/tests/support/training.js';
import { expect, test } from './support/fixtures.js';

const countCachedFiles = ({ page }) =>
    page.evaluate(async () => (await window.fakeServices.fileStore.listCachedFiles()).length);

/** A client whose plan has the video of "Swing", and not that of "Snatch". Resolves once it is downloaded. */
const openClientPhone = async (server, openPhone) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const addVideoExercise = async name =>
        addExercise(coach, {
            name,
            instructions: 'Hinge at the hips.',
            videoKey: await uploadVideo(server, coach),
        });
    const swing = await addVideoExercise('Sandbag swing');
    await addVideoExercise('Sandbag snatch');
    const workout = await addCoachWorkout(coach, {
        blocks: [{ exerciseId: swing.id, format: 'sets', sets: 3, reps: 10 }],
    });
    await startPlan(coach, client, await addPlan(coach, { workout }), server.getToday());
    const phone = await openPhone(client);
    await expect.poll(() => countCachedFiles(phone)).toBe(1);
    return phone;
};

const openExerciseOffline = async (phone, name) => {
    await phone.setAirplaneMode(true);
    await phone.relaunch();
    await phone.openTab('Train');
    await phone.openTab('Exercises');
    await phone.page
        .getByPlaceholder(/^Search/)
        .last()
        .fill(name);
    await phone.getText(name).last().click();
};

test('the video of an upcoming workout plays offline', async ({ server, openPhone }) => {
    const phone = await openClientPhone(server, openPhone);

    await openExerciseOffline(phone, 'Sandbag swing');

    await expect
        .poll(() => phone.page.locator('video').evaluate(video => video.currentTime))
        .toBeGreaterThan(0);
});

test('offline, a video that is not downloaded gives way to the instructions', async ({
    server,
    openPhone,
}) => {
    const phone = await openClientPhone(server, openPhone);

    await openExerciseOffline(phone, 'Sandbag snatch');

    await expect(phone.getText('Hinge at the hips.').first()).toBeVisible();
    await expect(phone.getByRole('group', 'Video')).toBeHidden();
});

test('signing out removes the downloads', async ({ server, openPhone }) => {
    const phone = await openClientPhone(server, openPhone);

    await phone.tap('Settings');
    await phone.tap('Sign out');
    await expect(phone.getText('Sign out?')).toBeVisible();
    await phone.tap('Sign out');

    await expect.poll(() => countCachedFiles(phone)).toBe(0);
});
