import { expect, onTestFinished, test } from 'vitest';
import { loadContent } from '../database/loaders/starterLibrary.js';
import { getBuiltInExerciseId } from '../database/starterLibrary/buildLibrary.js';
import { starterLibrary } from '../database/starterLibrary/index.js';
import { listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addExercise, addLog } from './support/training.js';

const server = await setUpServer();

const PLANK_ID = getBuiltInExerciseId('plank');

const listRowVersions = async () => {
    const { rows } = await server.pool.query(
        `SELECT id, xmin::text FROM exercises
         UNION ALL SELECT id, xmin::text FROM workouts
         UNION ALL SELECT id, xmin::text FROM plans
         ORDER BY id`,
    );
    return rows;
};

/** Loads a release whose exercises are `exercises`, until the test ends. */
const loadRelease = async exercises => {
    onTestFinished(() => loadContent(server.pool));
    await loadContent(server.pool, { ...starterLibrary, exercises });
};

const loadRenamedPlank = () =>
    loadRelease(
        starterLibrary.exercises.map(exercise =>
            exercise.id === PLANK_ID ? { ...exercise, name: 'Forearm plank' } : exercise,
        ),
    );

const findExercise = async (user, id) =>
    (await listItems(user, '/exercises?limit=200')).find(exercise => exercise.id === id);

test('a client with no coach sees every built-in plan after the migration', async () => {
    const plans = await listItems(await server.createClient(), '/plans');

    expect(plans.map(plan => plan.title).sort()).toEqual(starterLibrary.plans.map(plan => plan.title).sort());
});

test('a second run writes no row', async () => {
    const rowVersions = await listRowVersions();

    await loadContent(server.pool);

    expect(await listRowVersions()).toEqual(rowVersions);
});

test('an update changes the built-in exercise under its id', async () => {
    await loadRenamedPlank();

    expect((await findExercise(await server.createClient(), PLANK_ID)).name).toBe('Forearm plank');
});

test('an update leaves a coach’s copy as it was', async () => {
    const coach = await server.createCoach();
    const copy = await addExercise(coach, { name: 'Plank', category: 'core', demonstrationKey: 'plank' });

    await loadRenamedPlank();

    expect(await findExercise(coach, copy.id)).toEqual(copy);
});

test('an update leaves a past log as it was', async () => {
    const client = await server.createClient();
    await addLog(client, { sets: [{ exerciseId: PLANK_ID, reps: 0, seconds: 45 }] });

    await loadRenamedPlank();

    const [log] = await listItems(client, '/logs');
    expect(log.sets[0].exerciseName).toBe('Plank');
});

test('an exercise that a release drops is archived, not deleted', async () => {
    await loadRelease(starterLibrary.exercises.filter(exercise => exercise.id !== PLANK_ID));

    expect((await findExercise(await server.createClient(), PLANK_ID)).isArchived).toBe(true);
});
