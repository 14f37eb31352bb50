import { SAMPLE_VIDEO_PATH } from '../../backend/dev/demo/sampleVideo.js';
import { expect } from './fixtures.js';
import { listItems } from '../../backend/tests/support/responses.js';

// Each `build…` function starts on any tab of a coach's phone, and ends on the Builder tab.

/** `kindLabel` is Plans, Workouts or Exercises. */
export const openBuilder = async (phone, kindLabel) => {
    await phone.openTab('Builder');
    await phone.openTab(kindLabel);
};

/** `file` is a path, or a file payload of Playwright. */
export const chooseVideo = async (phone, file = SAMPLE_VIDEO_PATH) => {
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phone.tap('Add a video');
    await (await fileChooser).setFiles(file);
};

/** `noun` is Plan, Workout or Exercise. */
export const saveEditor = async (phone, noun) => {
    await phone.tap('Save');
    await expect(phone.getText(`${noun} saved`)).toBeVisible();
};

export const buildExercise = async (phone, { name, instructions = '', hasVideo = true }) => {
    await openBuilder(phone, 'Exercises');
    await phone.tap('New exercise');
    await phone.fill('Name', name);
    await phone.fill('Instructions', instructions);
    if (hasVideo) {
        await chooseVideo(phone);
        await expect(phone.getByRole('button', 'Replace')).toBeVisible();
    }
    await saveEditor(phone, 'Exercise');
};

/** Leaves the new block open. */
export const addBlock = async (phone, exerciseName) => {
    await phone.tap('Add block');
    await phone.page
        .getByPlaceholder(/^Search/)
        .last()
        .fill(exerciseName);
    await phone.getText(exerciseName).last().click();
    await expect(phone.getByRole('button', `Options for ${exerciseName}`)).toBeVisible();
};

/** A block is `{ exerciseName, sets, reps }`. */
export const buildWorkout = async (phone, { title, blocks }) => {
    await openBuilder(phone, 'Workouts');
    await phone.tap('New workout');
    await phone.fill('Workout title', title);
    for (const { exerciseName, sets = 3, reps = 10 } of blocks) {
        await addBlock(phone, exerciseName);
        await phone.fill('Sets', String(sets));
        await phone.fill('Reps', String(reps));
    }
    await saveEditor(phone, 'Workout');
};

export const getPlanDay = (phone, week, day) =>
    phone.getByRole('radio', new RegExp(`^Week ${week}, day ${day}:`));

export const pickWorkout = async (phone, workoutTitle) => {
    await phone.tap('All workouts');
    await phone.getText(workoutTitle).last().click();
    await expect(phone.getByRole('radio', workoutTitle)).toBeChecked();
};

/** Builds a plan of four weeks, with the coach's own workout on `dayNumbers` of each. */
export const buildPlan = async (phone, { title, workoutTitle, dayNumbers = [1, 3, 5] }) => {
    await openBuilder(phone, 'Plans');
    await phone.tap('New plan');
    await phone.fill('Plan title', title);
    for (const day of dayNumbers) {
        await getPlanDay(phone, 1, day).click();
        await pickWorkout(phone, workoutTitle);
    }
    await phone.tap('Copy week');
    await phone.tap(/^Copy to all later weeks/);
    await saveEditor(phone, 'Plan');
};

/** Drags the handle of the block at `index` down by `distance` points, and keeps holding it. */
export const dragBlock = async ({ page }, index, distance) => {
    const handle = page.getByTestId('drag-handle').nth(index);
    await handle.hover();
    const { x, y, width, height } = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 15 });
};

export const listOwnContent = async (coach, path) =>
    (await listItems(coach, `${path}?limit=200`)).filter(record => record.ownerCoachId === coach.id);
