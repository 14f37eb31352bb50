import { randomUUID } from 'node:crypto';
import { MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { MAX_GOAL_COUNT } from '@matside/domain/goals';
import { beforeEach, describe, expect, test } from 'vitest';
import { addGoal, addMeasurement, WEIGHT_GOAL } from './support/progress.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addLog } from './support/training.js';

const server = await setUpServer();
const coach = await server.createCoach();

const WEDNESDAY = '2026-06-10';

let client;
beforeEach(async () => {
    server.clock.setTime(`${WEDNESDAY}T20:00:00Z`);
    client = await server.createClient({ coach });
});

const getLatestGoal = async () => (await listItems(client, '/goals'))[0];
const postGoal = fields => client.post('/goals', { id: randomUUID(), ...fields });
const changeGoal = (goal, changes) => getBody(client.put(`/goals/${goal.id}`, changes));

describe('creating', () => {
    test('the target must differ from the start', async () => {
        const response = await postGoal({ ...WEIGHT_GOAL, targetValue: 72 });

        expect(response.body.errors).toEqual({ targetValue: 'Choose a target that differs from your start' });
    });

    test('a measurement goal needs a measurement type', async () => {
        const response = await postGoal({ type: 'measurement', startValue: 82, targetValue: 76 });

        expect(response.body.errors).toEqual({ measurementType: 'Choose what to measure' });
    });

    test('the start of a body goal defaults to the latest measurement', async () => {
        await addMeasurement(client, { value: 70 });

        expect(await addGoal(client, { type: 'weight', targetValue: 66 })).toMatchObject({ startValue: 70 });
    });

    test('a request cannot mark a goal achieved', async () => {
        expect(await addGoal(client, { ...WEIGHT_GOAL, status: 'achieved' })).toMatchObject({
            status: 'active',
        });
    });

    test('a goal past the limit is refused and not stored', async () => {
        await Promise.all(Array.from({ length: MAX_GOAL_COUNT }, () => addGoal(client)));

        const response = await postGoal(WEIGHT_GOAL);

        expect(response.body.code).toBe('too_many_goals');
        expect(await listItems(client, '/goals')).toHaveLength(MAX_GOAL_COUNT);
    });
});

describe('a weight goal from 72 to 66 kg', () => {
    let goal;
    beforeEach(async () => {
        goal = await addGoal(client);
    });

    test('follows the latest date, not the latest entry', async () => {
        await addMeasurement(client, { value: 68.4, date: '2026-06-09' });
        await addMeasurement(client, { value: 71, date: '2026-06-01' });

        expect(await getLatestGoal()).toMatchObject({
            currentValue: 68.4,
            progressPercent: 60,
            status: 'active',
        });
    });

    test('prefers the manual value of a date', async () => {
        await addMeasurement(client, { value: 69 });
        await addMeasurement(client, { value: 71, source: 'device' });

        expect(await getLatestGoal()).toMatchObject({ progressPercent: 50 });
    });

    test('stays achieved after a later, higher weight', async () => {
        await addMeasurement(client, { value: 66, date: '2026-06-08' });
        await addMeasurement(client, { value: 67 });

        expect(await getLatestGoal()).toMatchObject({ status: 'achieved', achievedOn: '2026-06-08' });
    });

    test('reverts when the entry that achieved it is corrected', async () => {
        const { id } = await addMeasurement(client, { value: 60 });

        await client.put(`/measurements/${id}`, { value: 69 });

        expect(await getLatestGoal()).toMatchObject({
            status: 'active',
            achievedOn: null,
            progressPercent: 50,
        });
    });

    test('reverts when the entry that achieved it is deleted', async () => {
        const { id } = await addMeasurement(client, { value: 60 });

        await client.delete(`/measurements/${id}`);

        expect(await getLatestGoal()).toMatchObject({ status: 'active', progressPercent: 0 });
    });

    test('is active again when its target moves on', async () => {
        await addMeasurement(client, { value: 66 });

        expect(await changeGoal(goal, { targetValue: 64 })).toMatchObject({
            status: 'active',
            progressPercent: 75,
        });
    });

    test('is not achieved while abandoned', async () => {
        await changeGoal(goal, { status: 'abandoned' });

        await addMeasurement(client, { value: 65 });

        expect(await getLatestGoal()).toMatchObject({ status: 'abandoned' });
    });

    test('can be resumed', async () => {
        await changeGoal(goal, { status: 'abandoned' });

        expect(await changeGoal(goal, { status: 'active' })).toMatchObject({ status: 'active' });
    });
});

describe('a goal of 10,000 steps', () => {
    beforeEach(() => addGoal(client, { type: 'steps', targetValue: 10_000 }));

    const syncSteps = steps =>
        getBody(client.post('/daily-metrics', { date: WEDNESDAY, source: 'appleHealth', steps }));

    test('is at 80 % after 8,000 steps are synced twice', async () => {
        await syncSteps(8000);
        await syncSteps(8000);

        expect(await getLatestGoal()).toMatchObject({ currentValue: 8000, progressPercent: 80 });
    });

    test('shows the new day once achieved', async () => {
        await syncSteps(10_500);

        server.clock.advance(MILLISECONDS_PER_DAY);

        expect(await getLatestGoal()).toMatchObject({ status: 'achieved', progressPercent: 0 });
    });
});

describe('a goal of 3 workouts a week', () => {
    beforeEach(() => addGoal(client, { type: 'workoutsPerWeek', targetValue: 3 }));

    const logWorkout = (startedAt, source) => addLog(client, { startedAt, source, durationSec: 1800 });
    const logThreeWorkouts = () =>
        Promise.all(['08', '09', '10'].map(day => logWorkout(`2026-06-${day}T07:00:00Z`)));

    test('counts a manual and an overlapping device workout once', async () => {
        await logWorkout(`${WEDNESDAY}T18:00:00Z`, 'manual');
        await logWorkout(`${WEDNESDAY}T18:01:00Z`, 'device');

        expect(await listItems(client, '/logs')).toHaveLength(2);
        expect(await getLatestGoal()).toMatchObject({ progressPercent: 33 });
    });

    test('stays achieved in the next week', async () => {
        await logThreeWorkouts();
        server.clock.advance(7 * MILLISECONDS_PER_DAY);

        await logWorkout('2026-06-17T07:00:00Z');

        expect(await getLatestGoal()).toMatchObject({ status: 'achieved', progressPercent: 33 });
    });

    test('reverts when a log that achieved it is deleted', async () => {
        const [log] = await logThreeWorkouts();

        await client.delete(`/logs/${log.id}`);

        expect(await getLatestGoal()).toMatchObject({ status: 'active', progressPercent: 67 });
    });
});

describe('access', () => {
    test('the coach reads a client’s progress', async () => {
        await addGoal(client);
        await addMeasurement(client, { value: 69 });

        expect(await listItems(coach, `/goals?userId=${client.id}`)).toMatchObject([{ progressPercent: 50 }]);
    });

    test('another coach reads nothing', async () => {
        const otherCoach = await server.createCoach();

        expect((await otherCoach.get(`/goals?userId=${client.id}`)).status).toBe(404);
    });

    test('another client cannot change a goal', async () => {
        const { id } = await addGoal(client);
        const otherClient = await server.createClient({ coach });

        expect((await otherClient.put(`/goals/${id}`, { status: 'abandoned' })).status).toBe(404);
    });
});
