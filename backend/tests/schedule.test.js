import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { markOverdueItemsMissed } from '../src/services/schedule.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addLog, addPlan, assignPlan, listSchedule, startPlan } from './support/training.js';

const server = await setUpServer();
const coach = await server.createCoach();
const plan = await addPlan(coach);

let client;
let enrollment;
let items;

beforeEach(async () => {
    server.clock.setTime('2026-03-02T12:00:00Z');
    client = await server.createClient({ coach, timezone: 'America/New_York' });
    enrollment = await startPlan(coach, client, plan, '2026-03-02');
    items = await listSchedule(client);
});

const listDays = async () => (await listSchedule(client)).map(item => Number(item.date.slice(8)));
const listStatuses = async () => (await listSchedule(client)).map(item => item.status);
const postAction = (action, body) => getBody(client.post(`/enrollments/${enrollment.id}/${action}`, body));

const runJobAt = timestamp => {
    server.clock.setTime(timestamp);
    return markOverdueItemsMissed(server.context);
};

describe('starting a plan', () => {
    test('creates an item for each plan day', async () => {
        expect(await listDays()).toEqual([2, 4, 6, 9, 11, 13]);
    });

    test('keeps the preferred local time across a DST change', () => {
        expect([items[2].dueAt, items[3].dueAt]).toEqual([
            '2026-03-06T23:00:00.000Z',
            '2026-03-09T22:00:00.000Z',
        ]);
    });

    test('again changes nothing', async () => {
        await postAction('start', { startDate: '2026-03-10' });

        expect(await listSchedule(client)).toEqual(items);
    });

    test('that is running under another enrollment is a conflict', async () => {
        const other = await getBody(client.post('/enrollments', { id: randomUUID(), planId: plan.id }));

        expect(
            (await client.post(`/enrollments/${other.id}/start`, { startDate: '2026-03-02' })).status,
        ).toBe(409);
    });

    test('of 52 weeks and 3 days creates 156 items', async () => {
        const other = await server.createClient({ coach });
        await startPlan(coach, other, await addPlan(coach, { weeks: 52 }), '2026-03-02');

        expect(await listSchedule(other)).toHaveLength(156);
    });

    test('that is neither published nor assigned is a 404', async () => {
        const draft = await addPlan(coach);

        expect((await client.post('/enrollments', { id: randomUUID(), planId: draft.id })).status).toBe(404);
    });
});

test('assigning a plan that the client has open returns that enrollment', async () => {
    expect((await assignPlan(coach, client, plan)).id).toBe(enrollment.id);
});

describe('missed items', () => {
    test('an item is pending until 24 hours after it is due', async () => {
        await runJobAt('2026-03-03T22:59:00Z');

        expect((await listStatuses())[0]).toBe('pending');
    });

    test('an item is missed 24 hours after it is due', async () => {
        await runJobAt('2026-03-03T23:00:00Z');

        expect((await listStatuses()).slice(0, 2)).toEqual(['missed', 'pending']);
    });

    test('one run reaches the items of 250 users', async () => {
        await server.pool.query(
            `WITH clients AS (INSERT INTO users (display_name) SELECT 'Nora' FROM generate_series(1, 250) RETURNING id)
             INSERT INTO scheduled_items (id, user_id, kind, ref_id, title, date, time, due_at, reminder_minutes)
             SELECT id, id, 'activity', id, 'Swim', '2026-03-01', '00:00', '2026-03-01', 0 FROM clients`,
        );

        await runJobAt('2026-03-04T12:00:00Z');

        const { rowCount } = await server.pool.query(
            `SELECT FROM scheduled_items WHERE title = 'Swim' AND status = 'missed'`,
        );
        expect(rowCount).toBe(250);
    });

    test('a late log changes missed to done, and deleting it reverts that', async () => {
        await runJobAt('2026-03-04T12:00:00Z');

        const log = await addLog(client, { scheduledItemId: items[0].id, startedAt: '2026-03-02T23:00:00Z' });
        expect((await listStatuses())[0]).toBe('done');

        await client.delete(`/logs/${log.id}`);
        expect((await listStatuses())[0]).toBe('missed');
    });

    test('a skip counts as missed', async () => {
        expect((await client.post(`/scheduled-items/${items[0].id}/skip`)).body.status).toBe('missed');
    });

    test('an enrollment with no pending item is completed', async () => {
        await runJobAt('2026-04-01T00:00:00Z');

        expect((await listItems(client, '/enrollments'))[0].status).toBe('completed');
    });

    test('another client’s log does not complete an item', async () => {
        await addLog(await server.createClient(), {
            scheduledItemId: items[0].id,
            startedAt: '2026-03-02T11:00:00Z',
        });

        expect((await listStatuses())[0]).toBe('pending');
    });
});

describe('pausing', () => {
    test('nothing becomes missed while paused', async () => {
        await postAction('pause', { effectiveDate: '2026-03-02' });
        await runJobAt('2026-04-01T00:00:00Z');

        expect(await listStatuses()).not.toContain('missed');
    });

    test('resuming shifts the remaining items by the paused days', async () => {
        await postAction('pause', { effectiveDate: '2026-03-04' });
        await postAction('resume', { effectiveDate: '2026-03-07' });

        expect(await listDays()).toEqual([2, 7, 9, 12, 14, 16]);
    });

    test('a pause that syncs after the plan ran out undoes the misses since its date', async () => {
        await runJobAt('2026-04-01T00:00:00Z');

        const paused = await postAction('pause', { effectiveDate: '2026-03-04' });

        expect(paused).toMatchObject({ status: 'paused', missedDayIndexes: [0] });
    });

    test('the snapshot holds the next items of a plan that was paused long ago', async () => {
        await postAction('pause', { effectiveDate: '2026-03-02' });
        server.clock.setTime('2026-09-01T00:00:00Z');

        expect((await client.get('/snapshot')).body.scheduledItems.items).toHaveLength(6);
    });
});

describe('rescheduling', () => {
    test('moving a missed item to a later date makes it pending', async () => {
        await runJobAt('2026-03-04T12:00:00Z');

        const { body } = await client.put(`/scheduled-items/${items[0].id}`, {
            date: '2026-03-05',
            time: '07:30',
        });

        expect(body).toMatchObject({ status: 'pending', dueAt: '2026-03-05T12:30:00.000Z' });
    });

    test('a shift moves the later items once, however often it is sent', async () => {
        await postAction('shift', { scheduledItemId: items[1].id, date: '2026-03-05' });
        await postAction('shift', { scheduledItemId: items[1].id, date: '2026-03-05' });

        expect(await listDays()).toEqual([2, 5, 7, 10, 12, 14]);
    });

    test('a new time zone keeps the local date and time', async () => {
        await client.patch('/me', { timezone: 'Asia/Tokyo' });

        expect((await listSchedule(client))[0]).toMatchObject({
            time: '18:00',
            dueAt: '2026-03-02T09:00:00.000Z',
        });
    });

    test('a new preferred time applies to the items that were not moved to another time', async () => {
        await client.put(`/scheduled-items/${items[0].id}`, { date: items[0].date, time: '12:00' });

        await client.patch('/me', { preferredWorkoutTime: '06:30' });

        expect((await listSchedule(client)).slice(0, 2).map(item => item.time)).toEqual(['12:00', '06:30']);
    });

    test('leaving a plan keeps its past items only', async () => {
        await client.post(`/scheduled-items/${items[0].id}/skip`);

        await client.delete(`/enrollments/${enrollment.id}`);

        expect(await listDays()).toEqual([2]);
    });
});

describe('activities', () => {
    const buildActivity = fields => ({
        id: randomUUID(),
        title: 'Walk',
        durationMinutes: 30,
        date: '2026-03-03',
        ...fields,
    });

    test('a coach schedules one in the client’s time zone', async () => {
        const { body } = await coach.post(
            '/scheduled-items',
            buildActivity({ userId: client.id, time: '08:00' }),
        );

        expect(body).toMatchObject({
            kind: 'activity',
            userId: client.id,
            dueAt: '2026-03-03T13:00:00.000Z',
        });
    });

    test('one with no date is refused', async () => {
        const response = await client.post('/scheduled-items', buildActivity({ date: undefined }));

        expect(response.body.errors).toHaveProperty('date');
    });

    test('a replay does not restore a deleted one', async () => {
        const activity = buildActivity();
        await client.post('/scheduled-items', activity);
        await client.delete(`/scheduled-items/${activity.id}`);

        expect((await client.post('/scheduled-items', activity)).status).toBe(410);
    });
});
