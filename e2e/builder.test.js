import { addExercise, addCoachWorkout, addPlan } from '../backend/tests/support/training.js';
import {
    buildExercise,
    buildPlan,
    buildWorkout,
    chooseVideo,
    dragBlock,
    listOwnContent,
    openBuilder,
    saveEditor,
} from './support/builder.js';
import { expect, test } from './support/fixtures.js';

const openNewExercise = async (server, openPhone, options) => {
    const phone = await openPhone(await server.createCoach(), options);
    await openBuilder(phone, 'Exercises');
    await phone.tap('New exercise');
    return phone;
};

/** Opens a workout with one block per name. `listSavedBlocks` saves it and reads them back. */
const openWorkout = async (server, openPhone, names) => {
    const coach = await server.createCoach();
    const exercises = await Promise.all(names.map(name => addExercise(coach, { name })));
    const blocks = exercises.map(({ id }) => ({ exerciseId: id, format: 'sets', sets: 3, reps: 10 }));
    await addCoachWorkout(coach, { title: 'Legs', blocks });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Workouts');
    await phone.tap(/^Legs/);
    const listSavedBlocks = async () => {
        await saveEditor(phone, 'Workout');
        const [workout] = await listOwnContent(coach, '/workouts');
        return workout.blocks.map(block => ({
            ...block,
            name: exercises.find(({ id }) => id === block.exerciseId).name,
        }));
    };
    return { phone, listSavedBlocks };
};

test('a coach builds an exercise with a video, a workout and a plan', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const phone = await openPhone(coach);

    await buildExercise(phone, { name: 'Towel row' });
    await buildWorkout(phone, {
        title: 'Pull Day',
        blocks: [{ exerciseName: 'Towel row', sets: 4, reps: 8 }],
    });
    await buildPlan(phone, { title: 'Strong Back', workoutTitle: 'Pull Day', dayNumbers: [1, 4] });

    const [exercise] = await listOwnContent(coach, '/exercises');
    const [workout] = await listOwnContent(coach, '/workouts');
    const [plan] = await listOwnContent(coach, '/plans');
    expect(exercise.videoKey).not.toBeNull();
    expect(workout.blocks).toMatchObject([{ exerciseId: exercise.id, sets: 4, reps: 8 }]);
    expect(plan.days.map(day => day.workoutId)).toEqual(Array(8).fill(workout.id));
});

test('an uploaded video plays', async ({ server, openPhone }) => {
    const phone = await openNewExercise(server, openPhone);

    await chooseVideo(phone);

    await expect
        .poll(() => phone.page.locator('video').evaluate(video => video.currentTime))
        .toBeGreaterThan(0);
});

test('a file that is not a video gets a clear refusal', async ({ server, openPhone }) => {
    const phone = await openNewExercise(server, openPhone);

    await chooseVideo(phone, { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('notes') });

    await expect(phone.getText(/^We can’t use that file/)).toBeVisible();
});

test('an upload that failed offline can be tried again', async ({ server, openPhone }) => {
    const phone = await openNewExercise(server, openPhone);
    await phone.setAirplaneMode(true);
    await chooseVideo(phone);
    await expect(phone.getByRole('button', 'Remove video')).toBeVisible();
    await phone.setAirplaneMode(false);

    await phone.tap('Try again');

    await expect(phone.getByRole('button', 'Pause video')).toBeVisible();
});

test('an upload without progress for 60 seconds starts again', async ({ server, openPhone }) => {
    const phone = await openNewExercise(server, openPhone, { beforeLaunch: page => page.clock.install() });
    await phone.page.route('**/media', () => {}, { times: 1 });
    await Promise.all([phone.page.waitForRequest('**/media'), chooseVideo(phone)]);

    await phone.page.clock.fastForward(60_000);

    await expect(phone.getByRole('button', 'Replace')).toBeVisible();
});

test('unsaved edits survive the termination of the app', async ({ server, openPhone }) => {
    const phone = await openNewExercise(server, openPhone);
    await phone.fill('Name', 'Towel row');
    await phone.page.waitForFunction(() => JSON.stringify(window.localStorage).includes('Towel row'));

    await phone.relaunch();
    await phone.openTab('Builder');
    await phone.tap(/^Towel row/);

    await expect(phone.getField('Name')).toHaveValue('Towel row');
});

test('a failed save keeps the edits', async ({ server, openPhone }) => {
    const phone = await openNewExercise(server, openPhone);
    await phone.fill('Name', 'Towel row');
    await phone.setAirplaneMode(true);
    await phone.tap('Save');
    await expect(phone.getText(/^We couldn’t reach Matside/).last()).toBeVisible();
    await phone.setAirplaneMode(false);

    await saveEditor(phone, 'Exercise');

    await expect(phone.getText('Towel row')).toBeVisible();
});

const openPlanMenuOffline = async (server, openPhone) => {
    const coach = await server.createCoach();
    await addPlan(coach, { title: 'Spring', isPublished: false });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.tap('Options for Spring');
    await phone.setAirplaneMode(true);
    return phone;
};

test('a publication that fails says so and leaves the plan unpublished', async ({ server, openPhone }) => {
    const phone = await openPlanMenuOffline(server, openPhone);

    await phone.tap(/^Publish/);

    await expect(phone.getText(/We couldn’t reach Matside/)).toBeVisible();
    await expect(phone.getText('Published')).toBeHidden();
});

test('an archiving that fails says so and keeps the plan listed', async ({ server, openPhone }) => {
    const phone = await openPlanMenuOffline(server, openPhone);

    await phone.tap('Archive');
    await phone.tap('Archive plan');

    await expect(phone.getText(/We couldn’t reach Matside/)).toBeVisible();
    await expect(phone.getByRole('button', 'Options for Spring')).toBeVisible();
});

test('leaving with unsaved edits asks first', async ({ server, openPhone }) => {
    const phone = await openNewExercise(server, openPhone);
    await phone.fill('Name', 'Towel row');

    await phone.tap('Back');
    await phone.tap('Keep editing');

    await expect(phone.getField('Name')).toHaveValue('Towel row');
});

test('dragging a block reorders the workout', async ({ server, openPhone }) => {
    const { phone, listSavedBlocks } = await openWorkout(server, openPhone, ['Squat', 'Lunge', 'Bridge']);

    await dragBlock(phone, 0, 150);
    await phone.page.mouse.up();

    expect((await listSavedBlocks()).map(block => block.name)).toEqual(['Lunge', 'Bridge', 'Squat']);
});

test('a block held at the bottom edge scrolls to the end of a long workout', async ({
    server,
    openPhone,
}) => {
    const names = Array.from({ length: 14 }, (_, index) => `Move ${index + 1}`);
    const { phone, listSavedBlocks } = await openWorkout(server, openPhone, names);

    await dragBlock(phone, 0, phone.page.viewportSize().height - 300);
    await expect(phone.getByRole('button', 'Add a video')).toBeInViewport({ ratio: 1 });
    await phone.page.mouse.up();

    expect((await listSavedBlocks()).at(-1).name).toBe('Move 1');
});

test('two blocks are grouped into a circuit', async ({ server, openPhone }) => {
    const { phone, listSavedBlocks } = await openWorkout(server, openPhone, ['Squat', 'Lunge', 'Bridge']);

    await phone.tap(/^Squat/);
    await phone.getByRole('checkbox', 'Circuit with next').click();

    expect((await listSavedBlocks()).map(block => block.circuitId)).toEqual(['A', 'A', null]);
});

test('an exercise created from the picker becomes a block', async ({ server, openPhone }) => {
    const { phone } = await openWorkout(server, openPhone, ['Squat']);
    await phone.tap('Add block');

    await phone.tap('New exercise');
    await phone.fill('Name', 'Towel row');
    await saveEditor(phone, 'Exercise');

    await expect(phone.getByRole('button', 'Options for Towel row')).toBeVisible();
});
