import { beforeEach, describe, expect, test } from 'vitest';
import { removeUnreferencedUploads } from '../src/services/media.js';
import { uploadVideo } from './support/media.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addCoachWorkout, addExercise, addPlan, startPlan } from './support/training.js';

const server = await setUpServer();

let coach, client, exercise, plan;

beforeEach(async () => {
    coach = await server.createCoach();
    client = await server.createClient({ coach });
    exercise = await addExercise(coach, { name: 'Squat', videoKey: await uploadVideo(server, coach) });
    const blocks = [{ exerciseId: exercise.id, format: 'sets', sets: 3, reps: 10 }];
    plan = await addPlan(coach, { workout: await addCoachWorkout(coach, { blocks }) });
    await addExercise(coach, { name: 'Unused' });
    await startPlan(coach, client, plan, server.getToday());
    await getBody(client.delete('/me/coach'));
});

const editExercise = changes => getBody(coach.put(`/exercises/${exercise.id}`, { ...exercise, ...changes }));

const listCoachExercises = async user =>
    (await listItems(user, '/exercises?limit=200')).filter(item => !item.isBuiltIn);

const listNames = async user => (await listCoachExercises(user)).map(item => item.name).sort();

describe('a former client', () => {
    test('keeps the exercises of the plan as they were, under the same ids', async () => {
        await editExercise({ name: 'Private notes' });

        expect(await listCoachExercises(client)).toEqual([{ ...exercise, ownerCoachId: null }]);
    });

    test('keeps them after the coach also edits the plan', async () => {
        await getBody(coach.put(`/plans/${plan.id}`, { ...plan, title: 'Renamed' }));
        await editExercise({ name: 'Private notes' });

        expect(await listNames(client)).toEqual(['Squat']);
    });

    test('cannot read a video that the coach attaches later', async () => {
        const videoKey = await uploadVideo(server, coach);

        await editExercise({ videoKey });

        expect((await client.get(`/media/${videoKey}`)).status).toBe(404);
    });

    test('keeps a video that the coach removes', async () => {
        await removeUnreferencedUploads(server.context);
        await editExercise({ videoKey: null });

        await removeUnreferencedUploads(server.context);

        expect((await client.get(`/media/${exercise.videoKey}`)).status).toBe(200);
    });

    test('loses the video when the coach is deleted', async () => {
        await coach.delete('/me');
        await server.runDueJobs();

        expect(await listCoachExercises(client)).toMatchObject([{ name: 'Squat', videoKey: null }]);
    });

    test('sees the edits after connecting to that coach again', async () => {
        await editExercise({ name: 'Deep squat' });
        const { connectCode } = await getBody(coach.post('/me/connect-code'));

        await getBody(client.put('/me/coach', { connectCode }));

        expect(await listNames(client)).toEqual(['Deep squat', 'Unused']);
    });
});

test('a current client sees an edit that a former client does not', async () => {
    const currentClient = await server.createClient({ coach });

    await editExercise({ name: 'Deep squat' });

    expect(await listNames(currentClient)).toEqual(['Deep squat', 'Unused']);
});
