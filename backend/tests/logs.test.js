import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addExercise, addLog, buildLog } from './support/training.js';

const server = await setUpServer();
const coach = await server.createCoach();
const squat = await addExercise(coach);

let client;
beforeEach(async () => {
    client = await server.createClient({ coach });
});

const buildSquats = (day, ...weights) => ({
    startedAt: `2026-06-${day}T18:00:00Z`,
    sets: weights.map(weightKg => ({ exerciseId: squat.id, reps: 5, weightKg })),
});
const logSquats = (day, ...weights) => addLog(client, buildSquats(day, ...weights));
const getBestWeight = async () =>
    (await listItems(client, '/personal-bests')).find(best => best.metric === 'maxWeight')?.value;
const listBadgeValues = async () => (await listItems(client, '/badges')).map(badge => badge.value);

describe('logs', () => {
    test('a set is stored with the name of its exercise and a null weight', async () => {
        const log = await addLog(client, { sets: [{ exerciseId: squat.id, reps: 12 }] });

        expect(log.sets[0]).toMatchObject({ exerciseName: 'Back squat', reps: 12, weightKg: null });
    });

    test('a replay returns the stored log and changes nothing', async () => {
        const log = await addLog(client, { note: 'First' });

        expect(await addLog(client, { id: log.id, note: 'Second' })).toEqual(log);
    });

    test('a replay does not restore a deleted log', async () => {
        const { id } = await addLog(client);
        await client.delete(`/logs/${id}`);

        await client.post('/logs', buildLog({ id }));

        expect(await listItems(client, '/logs')).toEqual([]);
    });

    test('the id of another user’s log reveals nothing of it', async () => {
        const { id } = await addLog(await server.createClient(), { note: 'Private' });

        const response = await client.post('/logs', buildLog({ id }));

        expect(response.status).toBe(409);
        expect(response.text).not.toContain('Private');
    });

    test('references that no longer exist are accepted with their recorded names', async () => {
        const sets = [{ exerciseId: randomUUID(), exerciseName: 'Old lift', reps: 3 }];

        const log = await addLog(client, { workoutId: randomUUID(), scheduledItemId: randomUUID(), sets });

        expect(log.sets[0].exerciseName).toBe('Old lift');
    });

    test('the date follows the time zone that the write carries', async () => {
        const log = await addLog(client, { startedAt: '2026-01-15T01:25:00Z', timezone: 'America/New_York' });

        expect(log.date).toBe('2026-01-14');
    });

    test('an edit in another time zone keeps the date', async () => {
        const log = await addLog(client, { startedAt: '2026-01-15T01:25:00Z', timezone: 'America/New_York' });

        const { body } = await client.put(`/logs/${log.id}`, { ...log, effort: 7, timezone: 'Asia/Tokyo' });

        expect(body).toMatchObject({ effort: 7, date: '2026-01-14' });
    });

    test('a start more than 5 minutes ahead is refused', async () => {
        server.clock.setTime('2026-06-10T17:54:00Z');

        const response = await client.post('/logs', buildLog(buildSquats(10, 60)));

        expect(response.body.errors).toEqual({ startedAt: 'The date can’t be in the future' });
    });

    test('a load out of range is refused in the user’s units', async () => {
        await client.patch('/me', { units: 'imperial' });

        const response = await client.post('/logs', buildLog(buildSquats(10, 1001)));

        expect(response.body.errors).toEqual({ 'sets.0.weightKg': 'Enter a number from 0 to 2,204.6 lb' });
    });

    test('paging returns each log once when their start times are equal', async () => {
        const logs = [await logSquats(10, 60), await logSquats(10, 60), await logSquats(10, 60)];

        const firstPage = await getBody(client.get('/logs?limit=2'));
        const secondPage = await getBody(client.get(`/logs?limit=2&cursor=${firstPage.nextCursor}`));

        const ids = [...firstPage.items, ...secondPage.items].map(log => log.id);
        expect(ids.sort()).toEqual(logs.map(log => log.id).sort());
    });

    test('a coach reads a client’s log but cannot edit it', async () => {
        const log = await logSquats(10, 60);

        expect((await coach.get(`/logs/${log.id}`)).status).toBe(200);
        expect((await coach.put(`/logs/${log.id}`, log)).status).toBe(404);
    });
});

describe('personal bests', () => {
    test('the first log is a baseline with no badge', async () => {
        await logSquats(10, 60);

        expect([await getBestWeight(), await listBadgeValues()]).toEqual([60, []]);
    });

    test('three rising sets earn one badge', async () => {
        await logSquats(10, 60);
        await logSquats(11, 61, 63, 65);

        expect([await getBestWeight(), await listBadgeValues()]).toEqual([65, [65]]);
    });

    test('deleting a mistaken log restores the best and removes its badge', async () => {
        await logSquats(10, 60);
        const mistake = await logSquats(11, 650);

        await client.delete(`/logs/${mistake.id}`);

        expect([await getBestWeight(), await listBadgeValues()]).toEqual([60, []]);
    });

    test('correcting a mistaken log awards the badge that it had hidden', async () => {
        await logSquats(10, 60);
        const mistake = await logSquats(11, 650);
        await logSquats(12, 65);

        await client.put(`/logs/${mistake.id}`, buildLog(buildSquats(11, 60)));

        expect(await listBadgeValues()).toEqual([65]);
    });

    test('a heavier backdated log removes the badges after it', async () => {
        await logSquats(11, 60);
        await logSquats(12, 65);

        await logSquats(10, 70);

        expect([await getBestWeight(), await listBadgeValues()]).toEqual([70, []]);
    });

    test('the snapshot holds the last performance of each exercise', async () => {
        await logSquats(11, 60, 62);
        await logSquats(10, 50);

        const { lastPerformances } = await getBody(client.get('/snapshot'));

        expect(lastPerformances.items.map(({ sets }) => sets.map(set => set.weightKg))).toEqual([[60, 62]]);
    });
});

test.for(['put', 'delete'])('a %s of a log refreshes the app of the coach', async method => {
    const { id } = await addLog(client);
    const markSnapshotStale = vi.spyOn(server.context.realtime, 'markSnapshotStale');

    await getBody(client[method](`/logs/${id}`, buildLog()));

    expect(markSnapshotStale.mock.calls).toEqual([[[coach.id]]]);
    markSnapshotStale.mockRestore();
});
