import { beforeEach, describe, expect, test } from 'vitest';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
const coach = await server.createCoach();

let client;
beforeEach(async () => {
    client = await server.createClient({ coach });
});

const postMetric = fields =>
    client.post('/daily-metrics', { date: '2026-06-10', source: 'appleHealth', ...fields });
const saveLink = fields =>
    getBody(client.post('/device-links', { provider: 'appleHealth', dataGroup: 'activity', ...fields }));

describe('daily metrics', () => {
    test('a second write of a source and date replaces the first', async () => {
        await postMetric({ steps: 7600 });
        await postMetric({ steps: 8000 });

        expect(await listItems(client, '/daily-metrics')).toMatchObject([{ steps: 8000 }]);
    });

    test('an absent value keeps the stored one', async () => {
        await postMetric({ steps: 8000 });

        expect(await getBody(postMetric({ sleepMinutes: 480 }))).toMatchObject({
            steps: 8000,
            sleepMinutes: 480,
        });
    });

    test.each([{ steps: -1 }, { sleepMinutes: 1441 }, { date: '2999-01-01' }])(
        '%j is rejected',
        async fields => {
            expect(Object.keys((await postMetric(fields)).body.errors)).toEqual(Object.keys(fields));
        },
    );

    test('the snapshot holds recent metrics only', async () => {
        await postMetric({ date: '2020-01-01', steps: 1 });
        await postMetric({ date: server.getToday(), steps: 2 });

        expect((await getBody(client.get('/snapshot'))).dailyMetrics.items).toMatchObject([{ steps: 2 }]);
    });
});

describe('device links', () => {
    test('a new link is linked and has not synced', async () => {
        expect(await saveLink()).toMatchObject({ status: 'linked', lastSyncAt: null });
    });

    test('a sync that arrives after a disconnect leaves the link revoked', async () => {
        await saveLink({ status: 'revoked' });

        expect((await saveLink({ lastSyncAt: '2026-06-10T08:00:00Z' })).status).toBe('revoked');
    });

    test('the last sync time never moves back', async () => {
        await saveLink({ lastSyncAt: '2026-06-10T08:00:00Z' });

        expect((await saveLink({ lastSyncAt: '2026-06-09T08:00:00Z' })).lastSyncAt).toBe(
            '2026-06-10T08:00:00.000Z',
        );
    });

    test('a last sync time in the future is rejected', async () => {
        await expect(saveLink({ lastSyncAt: '2999-01-01T00:00:00Z' })).rejects.toThrow('received 400');
    });
});

describe.each(['/daily-metrics', '/device-links'])('access to %s', path => {
    beforeEach(() => Promise.all([postMetric({ steps: 8000 }), saveLink()]));

    const getStatus = async reader => (await reader.get(`${path}?userId=${client.id}`)).status;

    test('the coach reads them', async () => {
        expect(await listItems(coach, `${path}?userId=${client.id}`)).toHaveLength(1);
    });

    test('another client of the coach gets a 404', async () => {
        expect(await getStatus(await server.createClient({ coach }))).toBe(404);
    });

    test('another coach gets a 404', async () => {
        expect(await getStatus(await server.createCoach())).toBe(404);
    });

    test('a former coach gets a 404', async () => {
        await server.pool.query('DELETE FROM coach_connections WHERE client_id = $1', [client.id]);

        expect(await getStatus(coach)).toBe(404);
    });
});
