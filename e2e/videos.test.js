import { expect, test } from './support/fixtures.js';
import { openExercise, openExerciseLibrary } from './support/library.js';
import { scheduleVideoWorkout, VIDEO_REQUEST_PATTERN } from './support/videos.js';

const countCachedFiles = ({ page }) =>
    page.evaluate(async () => (await window.fakeServices.fileStore.listCachedFiles()).length);

const openPhoneWithDownload = async (server, openPhone) => {
    const phone = await openPhone(await scheduleVideoWorkout(server));
    await expect.poll(() => countCachedFiles(phone)).toBe(1);
    return phone;
};

const expectPlayback = ({ page }) =>
    expect
        .poll(() =>
            page
                .locator('video')
                .last()
                .evaluate(video => video.currentTime),
        )
        .toBeGreaterThan(0);

test('the video of an upcoming workout plays offline, after a relaunch', async ({ server, openPhone }) => {
    const phone = await openPhoneWithDownload(server, openPhone);
    await phone.setAirplaneMode(true);
    await phone.relaunch();

    await phone.tap('Start workout');

    await expectPlayback(phone);
});

test('offline, the player shows the instructions for a video that is not downloaded', async ({
    server,
    openPhone,
}) => {
    const beforeLaunch = page => page.route(VIDEO_REQUEST_PATTERN, route => route.abort());
    const phone = await openPhone(await scheduleVideoWorkout(server), { beforeLaunch });
    await phone.getByRole('button', 'Start workout').waitFor();
    await phone.setAirplaneMode(true);

    await phone.tap('Start workout');

    await expect(phone.getText('The video plays when you’re back online')).toBeVisible();
    await expect(phone.getText('Hinge at the hips.')).toBeVisible();
});

test('a video that failed to load can be tried again', async ({ server, openPhone }) => {
    const phone = await openPhoneWithDownload(server, openPhone);
    await phone.page.route(VIDEO_REQUEST_PATTERN, route => route.abort());
    await openExerciseLibrary(phone);
    await openExercise(phone, 'Sandbag snatch');
    await expect(phone.getText('We couldn’t play the video')).toBeVisible();
    await phone.page.unroute(VIDEO_REQUEST_PATTERN);

    await phone.tap('Try again');

    await expectPlayback(phone);
});

test('signing out removes the downloads', async ({ server, openPhone }) => {
    const phone = await openPhoneWithDownload(server, openPhone);

    await phone.tap('Settings');
    await phone.tap('Sign out');
    await expect(phone.getText('Sign out?')).toBeVisible();
    await phone.tap('Sign out');

    await expect.poll(() => countCachedFiles(phone)).toBe(0);
});
