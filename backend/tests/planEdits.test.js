import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addLog, addPlan, addCoachWorkout, assignPlan, listSchedule, startPlan } from './support/training.js';

const server = await setUpServer();

let coach, client, legs, arms, plan, enrollment;

// It is noon on 4 June. The workout of 1 June is done, that of 3 June is overdue, and the next is on 5 June.
beforeEach(async () => {
    server.clock.setTime('2026-06-04T12:00:00Z');
    coach = await server.createCoach();
    client = await server.createClient({ coach });
    legs = await addCoachWorkout(coach, { title: 'Legs' });
    arms = await addCoachWorkout(coach, { title: 'Arms' });
    plan = await addPlan(coach, { workout: legs, weeks: 1, dayNumbers: [1, 3, 5, 7] });
    enrollment = await startPlan(coach, client, plan, '2026-06-01');
    const [firstItem] = await listSchedule(client);
    await addLog(client, { scheduledItemId: firstItem.id, startedAt: '2026-06-01T18:00:00Z' });
});

const ORIGINAL_SCHEDULE = ['06-01 Legs', '06-03 Legs', '06-05 Legs', '06-07 Legs'];

const describeSchedule = async user =>
    (await listSchedule(user)).map(item => `${item.date.slice(5)} ${item.title}`);

const buildChange = (workout, dayNumbers = [1, 3, 5, 7]) => ({
    title: plan.title,
    weeks: 1,
    days: dayNumbers.map(day => ({ week: 1, day, workoutId: workout.id })),
});

const editPlan = change => getBody(coach.put(`/plans/${plan.id}`, change));
const renameLegs = () => getBody(coach.put(`/workouts/${legs.id}`, { ...legs, title: 'Lower body' }));
const customizePlan = (change, caller = coach) => caller.put(`/enrollments/${enrollment.id}/plan`, change);
const disconnect = () => server.pool.query('DELETE FROM coach_connections WHERE client_id = $1', [client.id]);
const connectTo = newCoach =>
    server.pool.query('INSERT INTO coach_connections (client_id, coach_id) VALUES ($1, $2)', [
        client.id,
        newCoach.id,
    ]);
const listOwnTitles = async (user, path) =>
    (await listItems(user, `${path}?limit=200`)).filter(item => !item.isBuiltIn).map(item => item.title);

describe('editing a plan in use', () => {
    test('replaces the workouts of future items only', async () => {
        await editPlan(buildChange(arms));

        expect(await describeSchedule(client)).toEqual([
            '06-01 Legs',
            '06-03 Legs',
            '06-05 Arms',
            '06-07 Arms',
        ]);
    });

    test('adds and removes future days only', async () => {
        await editPlan(buildChange(legs, [2, 6]));

        expect(await describeSchedule(client)).toEqual(['06-01 Legs', '06-03 Legs', '06-06 Legs']);
    });

    test('can put a workout back on a day that an earlier edit emptied', async () => {
        await editPlan(buildChange(legs, [1, 3, 7]));
        await editPlan(buildChange(legs));

        expect(await describeSchedule(client)).toEqual(ORIGINAL_SCHEDULE);
    });

    test('adds a day to a paused plan, which moves with the others on resuming', async () => {
        await client.post(`/enrollments/${enrollment.id}/pause`, { effectiveDate: '2026-06-04' });
        server.clock.setTime('2026-06-14T12:00:00Z');

        await editPlan(buildChange(legs, [1, 3, 5, 6, 7]));
        await client.post(`/enrollments/${enrollment.id}/resume`, { effectiveDate: '2026-06-14' });

        expect((await describeSchedule(client)).slice(2)).toEqual(['06-15 Legs', '06-16 Legs', '06-17 Legs']);
    });

    test('does not reopen a completed enrollment', async () => {
        await client.delete(`/enrollments/${enrollment.id}`);

        await editPlan(buildChange(arms));

        expect(await describeSchedule(client)).toEqual(['06-01 Legs']);
    });

    test('refreshes the apps of the clients who follow it', async () => {
        await server.createClient({ coach });
        const markSnapshotStale = vi.spyOn(server.context.realtime, 'markSnapshotStale');

        await editPlan(buildChange(arms));

        expect(markSnapshotStale.mock.calls).toEqual([[[client.id]]]);
        markSnapshotStale.mockRestore();
    });

    test('reports the current clients whom it affects', async () => {
        await assignPlan(coach, await server.createClient({ coach }), plan);
        await startPlan(coach, await server.createClient({ coach }), plan, '2026-06-04');
        await disconnect();

        expect(await getBody(coach.get(`/plans/${plan.id}/usage`))).toEqual({ clientCount: 2 });
    });
});

test('renaming a workout renames its future items only', async () => {
    await renameLegs();

    expect((await describeSchedule(client)).slice(1, 3)).toEqual(['06-03 Legs', '06-05 Lower body']);
});

describe('a former client', () => {
    beforeEach(disconnect);

    test('keeps the schedule when the plan is edited', async () => {
        await editPlan(buildChange(arms, [6]));

        expect(await describeSchedule(client)).toEqual(ORIGINAL_SCHEDULE);
    });

    test('keeps the plan as it was', async () => {
        await editPlan({ ...buildChange(arms), title: 'Private notes' });

        expect(await listOwnTitles(client, '/plans')).toEqual(['Home Strength']);
    });

    test('keeps a workout as it was, and the schedule refers to it', async () => {
        await renameLegs();

        const { refId } = (await listSchedule(client)).at(-1);
        const workouts = (await listItems(client, '/workouts?limit=200')).filter(item => !item.isBuiltIn);
        expect(workouts).toMatchObject([{ id: refId, title: 'Legs', blocks: legs.blocks }]);
    });

    test('cannot have the plan customized by the former coach', async () => {
        expect((await customizePlan(buildChange(arms))).status).toBe(404);
    });

    test('keeps the former coach’s workouts as they were after the next coach customizes the plan', async () => {
        const nextCoach = await server.createCoach();
        await connectTo(nextCoach);
        await getBody(customizePlan(buildChange(legs, [1, 3, 5]), nextCoach));

        await renameLegs();

        expect(await listOwnTitles(client, '/workouts')).toEqual(['Legs']);
    });
});

describe('customizing a running plan', () => {
    test('changes the client’s future items', async () => {
        await getBody(customizePlan(buildChange(arms, [1, 3, 6])));

        expect(await describeSchedule(client)).toEqual(['06-01 Legs', '06-03 Legs', '06-06 Arms']);
    });

    test('keeps the enrollment, its start date and its progress', async () => {
        await customizePlan(buildChange(arms));

        expect(await listItems(client, '/enrollments')).toMatchObject([
            { id: enrollment.id, status: 'active', startDate: '2026-06-01', doneDayIndexes: [0] },
        ]);
    });

    test('leaves the other clients of the plan alone', async () => {
        const otherClient = await server.createClient({ coach });
        await startPlan(coach, otherClient, plan, '2026-06-01');

        await getBody(customizePlan(buildChange(arms)));

        expect(await describeSchedule(otherClient)).toEqual(ORIGINAL_SCHEDULE);
    });

    test('is not undone by an edit of the original', async () => {
        await customizePlan(buildChange(arms));

        await editPlan(buildChange(legs, [1]));

        expect((await describeSchedule(client)).at(-1)).toBe('06-07 Arms');
    });

    test('twice makes one copy', async () => {
        const first = await getBody(customizePlan(buildChange(arms)));
        const second = await getBody(customizePlan(buildChange(legs)));

        expect(second.plan).toMatchObject({ id: first.plan.id, sourcePlanId: plan.id });
    });

    test('changes the client’s library version each time', async () => {
        await customizePlan(buildChange(arms));
        const { libraryVersion } = await getBody(client.get('/snapshot'));

        await customizePlan(buildChange(legs));

        expect((await getBody(client.get('/snapshot'))).libraryVersion).not.toBe(libraryVersion);
    });

    test('reports the days that are past', async () => {
        const { lockedDayIndexes } = await getBody(coach.get(`/enrollments/${enrollment.id}/plan`));

        expect(lockedDayIndexes).toEqual([0, 1, 2]);
    });

    test('is refused once the plan has ended', async () => {
        await client.delete(`/enrollments/${enrollment.id}`);

        expect((await customizePlan(buildChange(arms))).body.code).toBe('plan_completed');
    });

    test('is hidden from another coach', async () => {
        const otherCoach = await server.createCoach();

        expect((await otherCoach.get(`/enrollments/${enrollment.id}/plan`)).status).toBe(404);
    });

    test('makes a copy that is deleted with the client', async () => {
        await getBody(customizePlan(buildChange(arms)));

        await server.pool.query('DELETE FROM users WHERE id = $1', [client.id]);

        expect(await listOwnTitles(coach, '/plans')).toEqual(['Home Strength']);
    });
});
