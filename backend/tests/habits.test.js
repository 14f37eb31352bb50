import { randomUUID } from 'node:crypto';
import { addDays } from '@matside/domain/dates';
import { MAX_HABIT_COUNT } from '@matside/domain/habits';
import { beforeEach, describe, expect, test } from 'vitest';
import { addHabit, checkHabit, checkHabitDays } from './support/nutrition.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const TODAY = '2026-06-10';

const server = await setUpServer();

let coach;
let client;
let habit;
beforeEach(async () => {
    server.clock.setTime(`${TODAY}T12:00:00Z`);
    coach = await server.createCoach();
    client = await server.createClient({ coach });
    habit = await addHabit(coach, { userId: client.id });
});

const getHabit = async () => (await listItems(client, '/habits')).find(({ id }) => id === habit.id);
const getStreak = async () => (await getHabit()).currentStreak;
const listBadgeKinds = async () => (await listItems(client, '/badges')).map(badge => badge.kind).sort();
const changeHabit = changes => getBody(client.put(`/habits/${habit.id}`, changes));

describe('checks', () => {
    test('a streak that ended yesterday is still current', async () => {
        await checkHabitDays(client, habit, '2026-06-09', 3);

        expect(await getStreak()).toBe(3);
    });

    test('a count below the target does not meet the day', async () => {
        await changeHabit({ target: 8 });

        await checkHabit(client, habit, TODAY, { count: 7 });

        expect(await getStreak()).toBe(0);
    });

    test('an older write does not replace a newer one', async () => {
        await checkHabit(client, habit, TODAY, { count: 0, updatedAt: `${TODAY}T11:00:00Z` });

        const check = await checkHabit(client, habit, TODAY, { count: 1, updatedAt: `${TODAY}T10:00:00Z` });

        expect(check.count).toBe(0);
    });

    test('a future date is rejected', async () => {
        const response = await client.post('/habit-checks', {
            habitId: habit.id,
            date: '2026-06-11',
            count: 1,
        });

        expect(response.body.errors).toEqual({ date: 'The date can’t be in the future' });
    });

    test('the coach cannot check a client’s habit', async () => {
        const response = await coach.post('/habit-checks', { habitId: habit.id, date: TODAY, count: 1 });

        expect(response.status).toBe(404);
    });

    test('the snapshot has 28 days of checks and the whole streak', async () => {
        await checkHabitDays(client, habit, TODAY, 34);

        const { habits, habitChecks } = await getBody(client.get('/snapshot'));

        expect(habitChecks.countsByHabitId[habit.id]).toHaveLength(28);
        expect(habits.items[0].currentStreak).toBe(34);
    });

    test('the snapshot has a count of 0 for a day without a check', async () => {
        const from = addDays(TODAY, -27);
        await checkHabit(client, habit, addDays(from, 2), { count: 5 });
        await checkHabit(client, habit, from);

        const { habitChecks } = await getBody(client.get('/snapshot'));

        expect(habitChecks).toEqual({ from, countsByHabitId: { [habit.id]: [1, 0, 5] } });
    });

    test('the snapshot of 50 habits with a check on each of 28 days is under 35 KB', async () => {
        await Promise.all(Array.from({ length: MAX_HABIT_COUNT - 1 }, () => addHabit(client)));
        await server.pool.query(
            `INSERT INTO habit_checks (user_id, habit_id, date, count, updated_at)
             SELECT user_id, id, $2::date - days_ago, 8, now()
             FROM habits, generate_series(0, 27) days_ago WHERE user_id = $1`,
            [client.id, TODAY],
        );

        const snapshot = await getBody(client.get('/snapshot'));

        expect(JSON.stringify(snapshot).length).toBeLessThan(35_000);
    });

    test('ten years of broken streaks leave 15 runs on the habit', async () => {
        await server.pool.query(
            `INSERT INTO habit_checks (user_id, habit_id, date, count, updated_at)
             SELECT $1, $2, $3::date - days_ago, 1, now() FROM generate_series(2, 3650, 2) days_ago`,
            [client.id, habit.id, TODAY],
        );

        await checkHabit(client, habit, TODAY);

        expect((await getHabit()).recentRuns).toHaveLength(15);
    });
});

describe('streak badges', () => {
    test('unchecking and checking the seventh day awards one badge', async () => {
        await checkHabitDays(client, habit, TODAY, 7);

        await checkHabit(client, habit, TODAY, { count: 0 });
        await checkHabit(client, habit, TODAY);

        expect(await listBadgeKinds()).toEqual(['streak7']);
    });

    test('concurrent checks award one badge', async () => {
        await checkHabitDays(client, habit, '2026-06-08', 6);

        await Promise.all(['2026-06-09', TODAY].map(date => checkHabit(client, habit, date)));

        expect(await listBadgeKinds()).toEqual(['streak7']);
    });

    test('backdating that joins two past runs awards the badge', async () => {
        await checkHabitDays(client, habit, '2026-03-03', 3);
        await checkHabitDays(client, habit, '2026-03-07', 3);

        await checkHabit(client, habit, '2026-03-04');

        expect(await listBadgeKinds()).toEqual(['streak7']);
    });

    test('deleting a habit keeps its badge', async () => {
        await checkHabitDays(client, habit, TODAY, 7);

        await client.delete(`/habits/${habit.id}`);

        expect(await listItems(client, '/habit-checks')).toEqual([]);
        expect(await listBadgeKinds()).toEqual(['streak7']);
    });
});

describe('changes', () => {
    test('a higher target applies from today and leaves earlier days met', async () => {
        await checkHabitDays(client, habit, TODAY, 4);

        expect(await changeHabit({ target: 3 })).toMatchObject({ target: 3, currentStreak: 3 });
    });

    test('a backdated check counts against the target of its date', async () => {
        await changeHabit({ target: 3 });

        await checkHabit(client, habit, '2026-06-09', { count: 1 });

        expect(await getStreak()).toBe(1);
    });

    test('archiving leaves the other fields', async () => {
        expect(await changeHabit({ isArchived: true })).toEqual({ ...habit, isArchived: true });
    });

    test('another coach cannot edit a habit', async () => {
        const response = await (await server.createCoach()).put(`/habits/${habit.id}`, { title: 'Run' });

        expect(response.status).toBe(404);
    });

    test('a habit past the limit is refused', async () => {
        await Promise.all(Array.from({ length: MAX_HABIT_COUNT - 1 }, () => addHabit(client)));

        const response = await client.post('/habits', { id: randomUUID(), title: 'One more' });

        expect(response.body.code).toBe('too_many_habits');
    });
});

describe('assignment', () => {
    const buildAssignments = (title, clients) => ({
        title,
        assignments: clients.map(({ id }) => ({ id: randomUUID(), userId: id })),
    });

    test('a habit names the coach who assigned it', () => {
        expect(habit).toMatchObject({ assignedBy: coach.id, assignedByName: 'Theo' });
    });

    test('the client is notified of an assigned habit, and not of their own', async () => {
        await addHabit(client, { title: 'Read' });

        expect(await listItems(client, '/notifications')).toMatchObject([
            { kind: 'habitAssigned', subjectId: habit.id },
        ]);
    });

    test('a replayed assignment gives each client one habit', async () => {
        const otherClient = await server.createClient({ coach });
        const body = buildAssignments('Stretch', [client, otherClient]);
        const firstResult = await getBody(coach.post('/habit-assignments', body));

        expect(await getBody(coach.post('/habit-assignments', body))).toEqual(firstResult);
        expect(await listItems(otherClient, '/habits')).toMatchObject([{ title: 'Stretch' }]);
    });

    test('a client who has the habit already is left out', async () => {
        const otherClient = await server.createClient({ coach });
        const body = buildAssignments('morning walk', [client, otherClient]);

        const { items } = await getBody(coach.post('/habit-assignments', body));

        expect(items).toMatchObject([{ userId: otherClient.id }]);
    });

    test('one user who is not a client refuses the whole assignment', async () => {
        const body = buildAssignments('Stretch', [client, await server.createClient()]);

        expect((await coach.post('/habit-assignments', body)).status).toBe(404);
        expect(await listItems(client, '/habits')).toHaveLength(1);
    });

    test('a habit stays when its coach is deleted', async () => {
        await server.pool.query('DELETE FROM users WHERE id = $1', [coach.id]);

        expect(await getHabit()).toMatchObject({ title: 'Morning walk', assignedBy: null });
    });
});
