import { uploadVideo } from '../backend/tests/support/media.js';
import { addExercise } from '../backend/tests/support/training.js';
import { expect, test } from './support/fixtures.js';
import { scheduleWorkout } from './support/player.js';

/** Creates a client whose workout today is one exercise with a video. */
const scheduleVideoWorkout = async server => {
    const coach = await server.createCoach();
    const videoKey = await uploadVideo(server, coach);
    const { id: exerciseId } = await addExercise(coach, { videoKey, instructions: 'Keep your heels down.' });
    return scheduleWorkout(server, [{ exerciseId, format: 'sets', sets: 3, reps: 5 }], { coach });
};

const countCachedVideos = ({ page }) =>
    page.evaluate(async () => (await window.fakeServices.fileStore.listCachedFiles()).length);

test('a downloaded video plays in the player offline', async ({ server, openPhone }) => {
    const phone = await openPhone(await scheduleVideoWorkout(server));
    await expect.poll(() => countCachedVideos(phone)).toBe(1);
    await phone.setAirplaneMode(true);

    await phone.tap('Start workout');

    const video = phone.page.locator('video').last();
    await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(0);
});

test('the player shows the instructions offline for a video that is not downloaded', async ({
    server,
    openPhone,
}) => {
    const beforeLaunch = page => page.route('**/media/**', route => route.abort());
    const phone = await openPhone(await scheduleVideoWorkout(server), { beforeLaunch });
    await phone.getByRole('button', 'Start workout').waitFor();
    await phone.setAirplaneMode(true);

    await phone.tap('Start workout');

    await expect(phone.getText('The video isn’t available right now')).toBeVisible();
    await expect(phone.getText('Keep your heels down.')).toBeVisible();
});
