import { describe, expect, test } from 'vitest';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addExercise, addPlan, addCoachWorkout, listSchedule, startPlan } from './support/training.js';

const server = await setUpServer();
const coach = await server.createCoach();
const otherCoach = await server.createCoach();
const client = await server.createClient({ coach });

const findRecord = async (user, path, id) =>
    (await listItems(user, `${path}?limit=200`)).find(record => record.id === id);

describe.each([
    ['/exercises', addExercise, 'name'],
    ['/workouts', addCoachWorkout, 'title'],
    ['/plans', addPlan, 'title'],
])('%s', (path, addRecord, titleField) => {
    const renameRecord = (user, record, title = 'Renamed') =>
        user.put(`${path}/${record.id}`, { ...record, [titleField]: title });

    test('PUT changes a record', async () => {
        const record = await addRecord(coach);

        await renameRecord(coach, record);

        expect(await findRecord(coach, path, record.id)).toEqual({ ...record, [titleField]: 'Renamed' });
    });

    test('PUT names an invalid field', async () => {
        const response = await renameRecord(coach, await addRecord(coach), ' ');

        expect(Object.keys(response.body.errors)).toEqual([titleField]);
    });

    test('DELETE archives a record', async () => {
        const { id } = await addRecord(coach);

        await coach.delete(`${path}/${id}`);

        expect(await findRecord(coach, path, id)).toMatchObject({ isArchived: true });
    });

    test('PUT restores an archived record', async () => {
        const record = await addRecord(coach);
        await coach.delete(`${path}/${record.id}`);

        expect(await getBody(renameRecord(coach, record))).toMatchObject({ isArchived: false });
    });

    test('another coach can neither change nor archive a record', async () => {
        const record = await addRecord(coach);

        expect((await renameRecord(otherCoach, record)).status).toBe(404);
        expect((await otherCoach.delete(`${path}/${record.id}`)).status).toBe(404);
    });

    test('a client cannot change a record', async () => {
        expect((await renameRecord(client, await addRecord(coach))).status).toBe(403);
    });

    test('a built-in record cannot be changed', async () => {
        const builtInRecord = (await listItems(coach, path)).find(record => record.isBuiltIn);

        expect((await renameRecord(coach, builtInRecord)).status).toBe(404);
    });
});

test('changed blocks get a new estimate', async () => {
    const workout = await addCoachWorkout(coach);
    const blocks = [{ exerciseId: workout.blocks[0].exerciseId, format: 'emom', rounds: 20 }];

    expect(await getBody(coach.put(`/workouts/${workout.id}`, { ...workout, blocks }))).toMatchObject({
        estMinutes: 21,
    });
});

test('a plan cannot take another coach’s workout', async () => {
    const plan = await addPlan(coach);
    const days = [{ week: 1, day: 1, workoutId: (await addCoachWorkout(otherCoach)).id }];

    expect((await coach.put(`/plans/${plan.id}`, { ...plan, days })).status).toBe(400);
});

test('publishing a plan shows it to the coach’s clients', async () => {
    const plan = await addPlan(coach);

    await coach.put(`/plans/${plan.id}`, { ...plan, isPublished: true });

    expect(await findRecord(client, '/plans', plan.id)).toBeDefined();
});

test('archiving a published plan hides it from a client who does not follow it', async () => {
    const plan = await addPlan(coach, { isPublished: true });

    await coach.delete(`/plans/${plan.id}`);

    expect(await findRecord(client, '/plans', plan.id)).toBeUndefined();
});

test('a client who follows an archived plan keeps its schedule', async () => {
    const follower = await server.createClient({ coach });
    const plan = await addPlan(coach);
    await startPlan(coach, follower, plan, server.getToday());

    await coach.delete(`/plans/${plan.id}`);

    expect(await listSchedule(follower)).toHaveLength(plan.days.length);
});
