import { beforeEach, describe, expect, test } from 'vitest';
import { addMeasurement, buildMeasurement, insertDailyWeights } from './support/progress.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
const coach = await server.createCoach();

let client;
beforeEach(async () => {
    client = await server.createClient({ coach });
});

const listValues = async (query = '') =>
    (await listItems(client, `/measurements${query}`)).map(({ value }) => value);

describe('recording', () => {
    test('a value is stored unrounded', async () => {
        await addMeasurement(client, { value: 135 / 2.2046 });

        expect(await listValues()).toEqual([135 / 2.2046]);
    });

    test('500 kg is refused with the range', async () => {
        const response = await client.post('/measurements', buildMeasurement({ value: 500 }));

        expect(response.status).toBe(400);
        expect(response.body.errors).toEqual({ value: 'Enter a number from 20 to 400 kg' });
    });

    test('an imperial user gets the range in pounds', async () => {
        const imperialClient = await server.createClient({ units: 'imperial' });

        const response = await imperialClient.post('/measurements', buildMeasurement({ value: 19.9 }));

        expect(response.body.errors.value).toBe('Enter a number from 44.1 to 881.8 lb');
    });

    test('the date is checked in the time zone that the write carries', async () => {
        server.clock.setTime('2026-06-10T20:00:00Z');
        const postForTomorrow = timezone =>
            client.post('/measurements', buildMeasurement({ date: '2026-06-11', timezone }));

        expect((await postForTomorrow('UTC')).body.errors.date).toBe('The date can’t be in the future');
        expect((await postForTomorrow('Asia/Tokyo')).status).toBe(201);
    });

    test('a replay stores one measurement', async () => {
        const { id } = await addMeasurement(client, { value: 71 });

        await addMeasurement(client, { id, value: 90 });

        expect(await listValues()).toEqual([71]);
    });

    test('a list filters by type', async () => {
        await addMeasurement(client);
        await addMeasurement(client, { type: 'leanMass', value: 50 });

        expect(await listValues('?type=leanMass')).toEqual([50]);
    });
});

describe('device values', () => {
    test('a second value of one date replaces the first', async () => {
        await addMeasurement(client, { source: 'device', value: 70 });

        await addMeasurement(client, { source: 'device', value: 71 });

        expect(await listValues()).toEqual([71]);
    });

    test('a manual value of the same date is kept beside it', async () => {
        await addMeasurement(client, { value: 70 });

        await addMeasurement(client, { source: 'device', value: 71 });

        expect((await listValues()).sort()).toEqual([70, 71]);
    });

    test('a replay does not restore a deleted one', async () => {
        const { id } = await addMeasurement(client, { source: 'device' });
        await client.delete(`/measurements/${id}`);

        const response = await client.post('/measurements', buildMeasurement({ id, source: 'device' }));

        expect(response.status).toBe(410);
    });

    test('editing one is refused', async () => {
        const { id } = await addMeasurement(client, { source: 'device' });

        expect((await client.put(`/measurements/${id}`, { value: 60 })).status).toBe(409);
    });
});

describe('editing', () => {
    test('an edit is held to the range of the stored type', async () => {
        const { id } = await addMeasurement(client, { type: 'bodyFat', value: 25 });

        const response = await client.put(`/measurements/${id}`, { value: 71 });

        expect(response.body.errors.value).toBe('Enter a number from 2 to 70 %');
    });

    test('an unchanged date stays valid after travelling west', async () => {
        server.clock.setTime('2026-06-10T20:00:00Z');
        const { id, date } = await addMeasurement(client, { date: '2026-06-11', timezone: 'Asia/Tokyo' });

        await getBody(client.put(`/measurements/${id}`, { value: 70, date, timezone: 'UTC' }));

        expect(await listValues()).toEqual([70]);
    });
});

describe('access', () => {
    test('the coach reads a client’s measurements', async () => {
        await addMeasurement(client);

        expect(await listItems(coach, `/measurements?userId=${client.id}`)).toHaveLength(1);
    });

    test.each(['createClient', 'createCoach'])('an unrelated user from %s reads none', async createUser => {
        const stranger = await server[createUser]();

        expect((await stranger.get(`/measurements?userId=${client.id}`)).status).toBe(404);
    });

    test('the coach can neither edit nor delete one', async () => {
        const { id } = await addMeasurement(client, { value: 72 });

        await coach.put(`/measurements/${id}`, { value: 60 });
        await coach.delete(`/measurements/${id}`);

        expect(await listValues()).toEqual([72]);
    });
});

describe('snapshot', () => {
    const listSnapshotItems = async () => (await getBody(client.get('/snapshot'))).measurements.items;

    test('it holds the latest value of a type however old it is', async () => {
        await addMeasurement(client, { date: '2020-01-01', value: 80 });
        await addMeasurement(client, { date: '2021-01-01', value: 75 });

        expect(await listSnapshotItems()).toMatchObject([{ value: 75 }]);
    });

    test('it holds 8 of 10 years of daily values', async () => {
        await insertDailyWeights(server, client, { lastDate: server.getToday(), dayCount: 3650 });

        expect(await listSnapshotItems()).toHaveLength(8);
    });
});
