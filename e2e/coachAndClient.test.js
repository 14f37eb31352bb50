import { createCoachAndClient } from '../backend/tests/support/coaching.js';
import { buildExercise, buildPlan, buildWorkout } from './support/builder.js';
import { expect, test } from './support/fixtures.js';

const EXERCISE_NAME = 'Tempo squat';
const WORKOUT_TITLE = 'Squat Day';
const PLAN_TITLE = 'Strong Legs';

const sendComment = async (phone, text) => {
    await phone.fill('Comment', text);
    await phone.tap('Send comment');
    await expect(phone.getField('Comment')).toHaveValue('');
};

test('a coach builds and assigns a plan, the client trains, and both discuss the sets', async ({
    server,
    openPhone,
}) => {
    test.slow();
    const { coach, client } = await createCoachAndClient(server);
    const coachPhone = await openPhone(coach);
    const clientPhone = await openPhone(client);

    await test.step('the coach builds an exercise with video, a workout and a plan', async () => {
        await buildExercise(coachPhone, { name: EXERCISE_NAME });
        await buildWorkout(coachPhone, {
            title: WORKOUT_TITLE,
            blocks: [{ exerciseName: EXERCISE_NAME, sets: 2, reps: 8 }],
        });
        await buildPlan(coachPhone, { title: PLAN_TITLE, workoutTitle: WORKOUT_TITLE, dayNumbers: [1] });
    });

    await test.step('the coach assigns it from the dashboard', async () => {
        await coachPhone.openTab('Clients');
        await coachPhone.tap('Assign a plan to Nora');
        await coachPhone.getByRole('radio', new RegExp(`^${PLAN_TITLE}`)).click();
        await coachPhone.tap('Assign to 1 client');
        await expect(coachPhone.getText('Plan not started')).toBeVisible();
    });

    await test.step('the client starts it from the notification', async () => {
        await clientPhone.tap('Notifications, 1 unread');
        await clientPhone.tap(/^Theo assigned you a plan/);
        await clientPhone.tap('Start plan');
        await clientPhone.tap('Start workout');
    });

    await test.step('the client trains with the video', async () => {
        const video = clientPhone.page.locator('video').last();
        await expect.poll(() => video.evaluate(element => element.videoWidth)).toBeGreaterThan(0);
        await clientPhone.fill('Set 1 weight', '20');
        await clientPhone.tap('Log set 1');
        await clientPhone.tap('Skip rest');
        await clientPhone.fill('Set 2 weight', '20');
        await clientPhone.fill('Set 2 reps', '6');
        await clientPhone.tap('Log set 2');
        await clientPhone.tap('Finish workout');
        await clientPhone.tap('Done');
        await expect.poll(async () => (await client.get('/logs')).body.items).toHaveLength(1);
    });

    await test.step('the coach sees each set against its target, and comments', async () => {
        await coachPhone.tap(/^Nora/);
        await expect(coachPhone.getText('1 done · 0 missed')).toBeVisible();
        await coachPhone.tap(new RegExp(`^${WORKOUT_TITLE}`));
        for (const text of ['20 kg × 8', 'Target 8 reps', '20 kg × 6', 'Under 8 reps']) {
            await expect(coachPhone.getText(text)).toBeVisible();
        }
        await sendComment(coachPhone, 'What happened in set 2?');
    });

    await test.step('the client answers, and the coach sees it without reloading', async () => {
        await clientPhone.tap('Notifications, 1 unread');
        await clientPhone.tap(/^Theo commented on/);
        await expect(clientPhone.getText('What happened in set 2?').last()).toBeVisible();
        await sendComment(clientPhone, 'My grip gave out');
        await expect(coachPhone.getText('My grip gave out')).toBeVisible();
    });
});
