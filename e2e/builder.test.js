import { addDays } from '@matside/domain/dates';
import { uploadVideo } from '../backend/tests/support/media.js';
import { listItems } from '../backend/tests/support/responses.js';
import {
    addExercise,
    addPlan,
    addCoachWorkout,
    listSchedule,
    startPlan,
} from '../backend/tests/support/training.js';
import {
    buildExercise,
    buildPlan,
    buildWorkout,
    chooseVideo,
    dragBlock,
    getPlanDay,
    openBuilder,
    pickWorkout,
    saveEditor,
} from './support/builder.js';
import { expect, test } from './support/fixtures.js';

const listOwn = async (coach, path) =>
    (await listItems(coach, `${path}?limit=200`)).filter(record => record.ownerCoachId === coach.id);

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
        const [workout] = await listOwn(coach, '/workouts');
        return workout.blocks.map(block => ({
            ...block,
            name: exercises.find(({ id }) => id === block.exerciseId).name,
        }));
    };
    return { phone, listSavedBlocks };
};

/** A client who starts a plan of "Legs" in two days, and a second workout, "Arms". */
const arrangePlanInUse = async server => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const plan = await addPlan(coach, { workout: await addCoachWorkout(coach, { title: 'Legs' }) });
    await addCoachWorkout(coach, { title: 'Arms' });
    await startPlan(coach, client, plan, addDays(server.getToday(), 2));
    return { coach, client, plan };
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

    const [exercise] = await listOwn(coach, '/exercises');
    const [workout] = await listOwn(coach, '/workouts');
    const [plan] = await listOwn(coach, '/plans');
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

test('a plan that failed to save is saved from its draft after a relaunch', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    await addCoachWorkout(coach, { title: 'Legs' });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.tap('New plan');
    await phone.fill('Plan title', 'Strong Legs');
    await phone.getByRole('radio', 'Legs').click();
    await phone.setAirplaneMode(true);
    await phone.tap('Save');
    await phone.getText(/Your draft is kept/).waitFor();
    await phone.tap('Back');
    await phone.getText('Draft plan, not saved yet').waitFor();
    await phone.setAirplaneMode(false);
    await phone.relaunch();

    await openBuilder(phone, 'Plans');
    await phone.tap(/^Strong Legs/);
    await saveEditor(phone, 'Plan');

    expect(await listOwn(coach, '/plans')).toMatchObject([
        { title: 'Strong Legs', days: [{ week: 1, day: 1 }] },
    ]);
    await expect(phone.getText('Draft plan, not saved yet')).toHaveCount(0);
});

for (const width of [320, 360, 375]) {
    test(`a day of the plan grid is a 44 pt target in a window of ${width} pt`, async ({
        server,
        openPhone,
    }) => {
        const phone = await openPhone(await server.createCoach(), { viewport: { width, height: 568 } });
        await openBuilder(phone, 'Plans');

        await phone.tap('New plan');

        const box = await getPlanDay(phone, 1, 7).boundingBox();
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    });
}

test('on a short phone, a tapped day offers the workouts in a sheet', async ({ server, openPhone }) => {
    const { coach } = await arrangePlanInUse(server);
    const phone = await openPhone(coach, { viewport: { width: 320, height: 568 } });
    await openBuilder(phone, 'Plans');
    await phone.tap(/^Home Strength/);

    await getPlanDay(phone, 1, 2).click();
    await phone.getByRole('dialog', 'Week 1, day 2').getByRole('radio', { name: 'Legs' }).click();

    await expect(phone.getByRole('radio', 'Week 1, day 2: Legs')).toBeChecked();
});

test('a coach without workouts fills a day from the built-in ones', async ({ server, openPhone }) => {
    const phone = await openPhone(await server.createCoach());
    await openBuilder(phone, 'Plans');
    await phone.tap('New plan');

    await getPlanDay(phone, 2, 3).click();
    await phone.fill('Search workouts', 'Squat & Press 1');
    await phone.tap(/^Squat & Press 1/);

    await expect(phone.getByRole('radio', 'Week 2, day 3: Squat & Press 1')).toBeChecked();
});

test('a built-in plan is duplicated', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const source = (await listItems(coach, '/plans')).find(plan => plan.isBuiltIn);
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.getByRole('radio', /^Built-in/).click();

    await phone.getText(source.title).click();
    await phone.tap('Duplicate');
    await saveEditor(phone, 'Plan');

    expect(await listOwn(coach, '/plans')).toMatchObject([
        { title: `${source.title} copy`, days: source.days },
    ]);
});

test('a duplicate of the coach’s own exercise keeps its video', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const videoKey = await uploadVideo(server, coach);
    await addExercise(coach, { name: 'Swing', videoKey });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Exercises');

    await phone.tap('Options for Swing');
    await phone.tap('Duplicate and edit');
    await saveEditor(phone, 'Exercise');

    expect(await listOwn(coach, '/exercises')).toMatchObject([{ videoKey }, { videoKey }]);
});

test('Assign in the plan editor saves a new plan and assigns it', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    await addCoachWorkout(coach, { title: 'Legs' });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.tap('New plan');
    await phone.fill('Plan title', 'Strong Legs');
    await pickWorkout(phone, 'Legs');

    await phone.tap('Assign');
    await phone.getByRole('checkbox', 'Nora').click();
    await phone.tap('Assign to 1 client');

    await expect.poll(() => listItems(client, '/enrollments')).toMatchObject([{ planTitle: 'Strong Legs' }]);
});

test('editing a plan in use says how many clients it affects', async ({ server, openPhone }) => {
    const { coach, client } = await arrangePlanInUse(server);
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.tap(/^Home Strength/);
    await pickWorkout(phone, 'Arms');

    await phone.tap('Save');
    await expect(phone.getText('Update the plan for 1 client?')).toBeVisible();
    await phone.tap('Save and update');

    await expect.poll(async () => (await listSchedule(client))[0].title).toBe('Arms');
});

test('a coach customizes one client’s running plan', async ({ server, openPhone }) => {
    const { coach, client } = await arrangePlanInUse(server);
    const phone = await openPhone(coach);
    await phone.tap(/^Nora/);
    await phone.tap('Customize');

    await getPlanDay(phone, 1, 3).click();
    await pickWorkout(phone, 'Arms');
    await phone.tap('Save');

    await expect(phone.getText('Plan updated for Nora')).toBeVisible();
    expect((await listSchedule(client)).slice(0, 3).map(item => item.title)).toEqual([
        'Legs',
        'Arms',
        'Legs',
    ]);
});
