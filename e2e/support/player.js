import { listItems } from '../../backend/tests/support/responses.js';
import {
    addExercise,
    addLog,
    addPlan,
    addCoachWorkout,
    startPlan,
} from '../../backend/tests/support/training.js';
import { expect } from './fixtures.js';

export const SQUAT = { name: 'Back squat', format: 'sets', sets: 3, reps: 5 };
export const EMOM = { name: 'Burpee', format: 'emom', rounds: 10, reps: 8 };

/**
 * Creates a client whose plan has a workout today. A block names a new exercise by `name`, or has an
 * `exerciseId`. `previousSet` is logged for the first block's exercise a day earlier.
 */
export const scheduleWorkout = async (server, blocks, { previousSet, videoKey, coach, ...profile } = {}) => {
    const author = coach ?? (await server.createCoach());
    const client = await server.createClient({ coach: author, ...profile });
    const storedBlocks = [];
    for (const { name, ...block } of blocks) {
        storedBlocks.push({
            exerciseId: block.exerciseId ?? (await addExercise(author, { name })).id,
            ...block,
        });
    }
    const workout = await addCoachWorkout(author, { blocks: storedBlocks, videoKey });
    await startPlan(author, client, await addPlan(author, { workout }), server.getToday());
    if (previousSet) {
        await addLog(client, {
            title: 'Yesterday’s workout',
            startedAt: new Date(server.clock.now() - 86_400_000).toISOString(),
            sets: [{ exerciseId: storedBlocks[0].exerciseId, ...previousSet }],
        });
    }
    return client;
};

export const openPlayer = async (openPhone, client, options) => {
    const phone = await openPhone(client, options);
    await phone.tap('Start workout');
    await expect(phone.getByRole('button', 'Leave workout')).toBeVisible();
    return phone;
};

export const logSets = async (phone, setNumbers) => {
    for (const setNumber of setNumbers) {
        await phone.tap(`Log set ${setNumber}`);
    }
};

/** Waits until the server has a log of a planned workout, and returns it. */
export const waitForWorkoutLog = async client => {
    const findLog = async () => (await listItems(client, '/logs')).find(log => log.workoutId);
    await expect.poll(findLog).toBeDefined();
    return findLog();
};

/** Stops the app's clock, and returns the function that moves it forward by whole seconds. */
export const freezeClock = async ({ page }) => {
    await page.evaluate(() => {
        window.frozenTime = Date.now();
        window.fakeServices.clock.now = () => window.frozenTime;
    });
    return seconds => page.evaluate(milliseconds => (window.frozenTime += milliseconds), seconds * 1000);
};

export const listCueNames = ({ page }) =>
    page.evaluate(() => window.fakeServices.cuePlayer.playedCues.map(cue => cue.name));
