import { fileURLToPath } from 'node:url';
import { getBuiltInExerciseId } from '../backend/database/starterLibrary/buildLibrary.js';
import { storeMediaFile } from '../backend/dev/demo/storeMediaFile.js';
import { listItems } from '../backend/tests/support/responses.js';
import { addExercise } from '../backend/tests/support/training.js';
import { expect, test } from './support/fixtures.js';
import { isFigureMoving } from './support/library.js';
import { logSets, openPlayer, scheduleWorkout, SQUAT, waitForWorkoutLog } from './support/player.js';

const ONE_SQUAT = { ...SQUAT, sets: 1 };
const VIDEO_PATH = fileURLToPath(new URL('../backend/dev/demo/sampleVideo.mp4', import.meta.url));

const finishEarly = async phone => {
    await phone.tap('Finish');
    await phone.tap('Finish and save');
};

test('an empty weight is saved as null, and a typed one as its number', async ({ server, openPhone }) => {
    const client = await scheduleWorkout(server, [
        { name: 'Push-up', format: 'sets', sets: 1, reps: 12 },
        { name: 'Curl', format: 'sets', sets: 1, reps: 10 },
    ]);
    const phone = await openPlayer(openPhone, client);

    await phone.tap('Log set 1');
    await phone.fill('Set 1 weight', '4');
    await phone.tap('Log set 1');
    await phone.tap('Finish workout');

    expect((await waitForWorkoutLog(client)).sets).toMatchObject([
        { exerciseName: 'Push-up', reps: 12, weightKg: null },
        { exerciseName: 'Curl', reps: 10, weightKg: 4 },
    ]);
});

test('an unreadable weight gets a message, stays typed and is not logged', async ({ server, openPhone }) => {
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [SQUAT]));

    await phone.fill('Set 1 weight', '7,2,4');
    await phone.tap('Log set 1');

    await expect(phone.getText('Enter a number from 0 to 1,000 kg')).toBeVisible();
    await expect(phone.getField('Set 1 weight')).toHaveValue('7,2,4');
    await expect(phone.getByRole('button', 'Undo set 1')).toBeHidden();
});

test('a logged set can be corrected', async ({ server, openPhone }) => {
    const client = await scheduleWorkout(server, [ONE_SQUAT]);
    const phone = await openPlayer(openPhone, client);
    await phone.tap('Log set 1');

    await phone.fill('Set 1 weight', '12,5');
    await phone.tap('Finish workout');

    expect((await waitForWorkoutLog(client)).sets).toMatchObject([{ weightKg: 12.5 }]);
});

test('the prefilled 132.3 lb, logged unedited, does not beat a best of 60 kg', async ({
    server,
    openPhone,
}) => {
    const previousSet = { weightKg: 60, reps: 5 };
    const client = await scheduleWorkout(server, [ONE_SQUAT], { units: 'imperial', previousSet });
    const phone = await openPlayer(openPhone, client);
    await expect(phone.getField('Set 1 weight')).toHaveValue('132.3');

    await phone.tap('Log set 1');
    await phone.tap('Finish workout');

    expect((await waitForWorkoutLog(client)).sets).toMatchObject([previousSet]);
    expect(await listItems(client, '/badges')).toEqual([]);
});

test('after 4 of 9 sets, a relaunch offline resumes at set 5', async ({ server, openPhone }) => {
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [{ ...SQUAT, sets: 9 }]));
    await logSets(phone, [1, 2, 3, 4]);

    await phone.setAirplaneMode(true);
    await phone.relaunch();
    await phone.tap('Resume');

    await expect(phone.page.getByRole('button', { name: /^Undo set/ })).toHaveCount(4);
    await expect(phone.getByRole('button', 'Log set 5')).toBeInViewport();
});

test('leaving and reopening keeps 2 logged sets', async ({ server, openPhone }) => {
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [SQUAT]));
    await logSets(phone, [1, 2]);

    await phone.tap('Leave workout');
    await phone.tap(/Finish later/);
    await phone.tap('Resume');

    await expect(phone.page.getByRole('button', { name: /^Undo set/ })).toHaveCount(2);
});

test('the screen stays awake only while the player is open', async ({ server, openPhone }) => {
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [SQUAT]));
    const isScreenAwake = () => phone.page.evaluate(() => window.fakeServices.screenWakeLock.isHeld);
    expect(await isScreenAwake()).toBe(true);

    await finishEarly(phone);

    await expect.poll(isScreenAwake).toBe(false);
});

test('discarding asks first, then leaves nothing to resume', async ({ server, openPhone }) => {
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [SQUAT]));
    await phone.tap('Log set 1');

    await phone.tap('Leave workout');
    await phone.tap(/Discard workout/);
    await phone.tap('Discard it');

    await expect(phone.getByRole('button', 'Start workout')).toBeVisible();
    await expect(phone.getByRole('button', 'Resume')).toBeHidden();
});

test('a partial finish saves the sets that are done', async ({ server, openPhone }) => {
    const client = await scheduleWorkout(server, [SQUAT]);
    const phone = await openPlayer(openPhone, client);
    await logSets(phone, [1, 2]);

    await finishEarly(phone);

    expect((await waitForWorkoutLog(client)).sets).toHaveLength(2);
});

test('a swap offers the easier exercise and logs it by its name', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const easier = await addExercise(coach, { name: 'Box squat' });
    const { id: exerciseId } = await addExercise(coach, { easierExerciseId: easier.id });
    const client = await scheduleWorkout(server, [{ ...ONE_SQUAT, exerciseId }], { coach });
    const phone = await openPlayer(openPhone, client);

    await phone.tap('Swap');
    await phone.tap(/Box squat.*Easier/);
    await phone.tap('Log set 1');
    await phone.tap('Finish workout');

    expect((await waitForWorkoutLog(client)).sets).toMatchObject([{ exerciseName: 'Box squat' }]);
});

test('the follow-along video stays on screen from block to block', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const { key: videoKey } = await storeMediaFile(server.context, coach.id, VIDEO_PATH);
    const client = await scheduleWorkout(server, [ONE_SQUAT, { ...ONE_SQUAT, name: 'Curl' }], {
        coach,
        videoKey,
    });
    const phone = await openPlayer(openPhone, client);

    await phone.tap('Follow along');
    await phone.tap('Log set 1');

    await expect(phone.getByRole('heading', 'Curl')).toBeVisible();
    await expect(phone.page.locator('video')).toBeVisible();
});

test('the summary saves the effort and a note', async ({ server, openPhone }) => {
    const client = await scheduleWorkout(server, [ONE_SQUAT]);
    const phone = await openPlayer(openPhone, client);
    await phone.tap('Log set 1');
    await phone.tap('Finish workout');

    await phone.tap(/How did it feel/);
    await phone.getByRole('radio', 'Effort 7').click();
    await phone.fill('Note', 'Knee felt fine');
    await phone.tap('Save');

    await expect
        .poll(() => listItems(client, '/logs'))
        .toMatchObject([{ effort: 7, note: 'Knee felt fine' }]);
});

test('“Do it again” logs the workout a second time, outside the plan', async ({ server, openPhone }) => {
    const client = await scheduleWorkout(server, [ONE_SQUAT]);
    const phone = await openPlayer(openPhone, client);
    await finishEarly(phone);
    await phone.tap('Done');
    await phone.openTab('Train');
    await phone.openTab('History');
    await phone.tap(/^Legs & Core/);

    await phone.tap('Edit or delete');
    await phone.tap(/^Do it again/);
    await phone.tap('Start workout');
    await finishEarly(phone);

    await expect
        .poll(() => listItems(client, '/logs'))
        .toMatchObject([{ scheduledItemId: null }, { scheduledItemId: expect.any(String) }]);
});

test('“Short on time” trims the sets and marks the log', async ({ server, openPhone }) => {
    const client = await scheduleWorkout(server, [{ ...SQUAT, sets: 20 }]);
    const phone = await openPhone(client);

    await phone.tap(/^Today at/i);
    await phone.openTab('10 min');
    await phone.tap('Start workout');
    await expect(phone.page.getByRole('button', { name: /^Log set/ })).toHaveCount(7);
    await finishEarly(phone);

    await expect(phone.getText('Shortened to 10 min').last()).toBeVisible();
    expect((await waitForWorkoutLog(client)).shortenedToMinutes).toBe(10);
});

test('the last of 20 sets and its button stay above the keyboard', async ({ server, openPhone }) => {
    const client = await scheduleWorkout(server, [{ ...SQUAT, sets: 20 }]);
    const phone = await openPlayer(openPhone, client, { viewport: { width: 320, height: 568 } });
    await phone.tap('Log set 1');
    await phone.getField('Set 20 reps').click();

    // The root navigator shrinks the app by the height of the keyboard.
    await phone.page.setViewportSize({ width: 320, height: 568 - 253 });

    await expect(phone.getField('Set 20 reps')).toBeInViewport({ ratio: 1 });
    await expect(phone.getByRole('button', 'Log set 20')).toBeInViewport({ ratio: 1 });
});

test('a swap lists the easier and the harder exercise before the library', async ({ server, openPhone }) => {
    const exerciseId = getBuiltInExerciseId('pushUp');
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [{ ...ONE_SQUAT, exerciseId }]));

    await phone.tap('Swap');

    const choices = phone.page.getByRole('button', { name: /Easier$|Harder$|^Band curl/ });
    await expect(choices).toHaveText([/Knee push-up/, /Decline push-up/, /Band curl/]);
});

test('the demonstration stops once it has scrolled away', async ({ server, openPhone }) => {
    const block = { ...SQUAT, sets: 20, exerciseId: getBuiltInExerciseId('gobletSquat') };
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [block]));
    await expect.poll(() => isFigureMoving(phone, 'Goblet squat')).toBe(true);

    await phone.getByRole('button', 'Log set 20').scrollIntoViewIfNeeded();

    await expect.poll(() => isFigureMoving(phone, 'Goblet squat')).toBe(false);
});

test('Today leads to a shorter version of a long workout', async ({ server, openPhone }) => {
    const phone = await openPhone(await scheduleWorkout(server, [{ ...SQUAT, sets: 20 }]));

    await phone.tap(/^Short on time/);
    await phone.openTab('10 min');

    await expect(phone.getText(/^Trimmed to about/)).toBeVisible();
});

test('a log that the server rejects is corrected in its form', async ({ server, openPhone }) => {
    const client = await scheduleWorkout(server, [ONE_SQUAT]);
    const phone = await openPlayer(openPhone, client);
    const json = { code: 'validation_failed', message: 'Check the reps' };
    const rejection = { status: 400, json, headers: { 'Access-Control-Allow-Origin': '*' } };
    await phone.page.route('**/logs', route => route.fulfill(rejection), { times: 1 });
    await phone.tap('Log set 1');
    await phone.tap('Finish workout');

    await phone.tap('Fix');
    await phone.getField(/set 1 reps$/i).fill('6');
    await phone.tap('Save workout');

    expect((await waitForWorkoutLog(client)).sets).toMatchObject([{ exerciseName: 'Back squat', reps: 6 }]);
});

test.describe('with a workout in progress', () => {
    const leaveWorkout = async (server, openPhone) => {
        const phone = await openPlayer(openPhone, await scheduleWorkout(server, [SQUAT]));
        await phone.tap('Log set 1');
        await phone.tap('Leave workout');
        await phone.tap(/Finish later/);
        return phone;
    };

    const startLaterWorkout = async phone => {
        await phone.openTab('Train');
        await phone.tap(/Active plan/);
        await phone.tap(/Day 5/);
        await phone.tap('Start now');
    };

    test('Today offers Resume in place of Start workout', async ({ server, openPhone }) => {
        const phone = await leaveWorkout(server, openPhone);

        await expect(phone.getByRole('button', 'Resume')).toBeVisible();
        await expect(phone.getByRole('button', 'Start workout')).toBeHidden();
    });

    test('starting another one can be cancelled', async ({ server, openPhone }) => {
        const phone = await leaveWorkout(server, openPhone);
        await startLaterWorkout(phone);

        await phone.tap('Keep it');

        await phone.relaunch();
        await expect(phone.getText('In progress · 1 of 3 sets')).toBeVisible();
    });

    test('starting another one discards its sets once confirmed', async ({ server, openPhone }) => {
        const phone = await leaveWorkout(server, openPhone);
        await startLaterWorkout(phone);

        await phone.tap('Discard and start');

        await expect(phone.getByRole('button', 'Log set 1')).toBeVisible();
    });
});
