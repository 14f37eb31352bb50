import { beforeEach, describe, expect, test } from 'vitest';
import { addMeal, buildMeal } from './support/nutrition.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
const coach = await server.createCoach();

let client;
beforeEach(async () => {
    server.clock.setTime('2026-06-10T12:00:00Z');
    client = await server.createClient({ coach });
});

const disconnectCoach = () =>
    server.pool.query('DELETE FROM coach_connections WHERE client_id = $1', [client.id]);

describe('meals', () => {
    test('a meal is listed under its own date only', async () => {
        const meal = await addMeal(client, { date: '2026-06-09' });
        await addMeal(client, { date: '2026-06-10' });

        expect(await listItems(client, '/meals?from=2026-06-09&to=2026-06-09')).toEqual([meal]);
    });

    test('portion, macros and source have defaults', async () => {
        const omittedFields = { portion: undefined, proteinG: undefined, carbsG: undefined, fatG: undefined };

        const meal = await addMeal(client, { name: 'Tea', kcal: 0, ...omittedFields });

        expect(meal).toMatchObject({ portion: '', proteinG: 0, carbsG: 0, fatG: 0, source: 'manual' });
    });

    test.each([
        [{ kcal: 5001 }, { kcal: 'Enter a whole number from 0 to 5,000 kcal' }],
        [{ proteinG: -1 }, { proteinG: 'Enter a number from 0 to 1,250 g' }],
        [{ name: '  ' }, { name: 'Enter the name of the food' }],
        [{ date: '2026-06-11' }, { date: 'The date can’t be in the future' }],
    ])('%j is rejected with a message for the field', async (fields, errors) => {
        const response = await client.post('/meals', buildMeal(fields));

        expect(response.body).toMatchObject({ status: 400, errors });
    });

    test('the future starts in the time zone that the write carries', async () => {
        const meal = await addMeal(client, { date: '2026-06-11', timezone: 'Pacific/Kiritimati' });

        expect(meal.date).toBe('2026-06-11');
    });

    test('a meal stays editable after travel westwards', async () => {
        const meal = await addMeal(client, { date: '2026-06-11', timezone: 'Pacific/Kiritimati' });

        const editedMeal = await getBody(client.put(`/meals/${meal.id}`, { ...meal, kcal: 200 }));

        expect(editedMeal).toMatchObject({ date: '2026-06-11', kcal: 200 });
    });

    test('a replay stores one meal', async () => {
        const meal = await addMeal(client);

        await addMeal(client, { id: meal.id, kcal: 1 });

        expect(await listItems(client, '/meals')).toEqual([meal]);
    });

    test('a replay does not restore a deleted meal', async () => {
        const { id } = await addMeal(client);
        await client.delete(`/meals/${id}`);

        expect((await client.post('/meals', buildMeal({ id }))).status).toBe(410);
    });

    test('recent foods hold the latest entry of each name, however old', async () => {
        await addMeal(client, { date: '2026-01-01', name: 'Porridge', kcal: 200 });
        server.clock.advance(1000);
        await addMeal(client, { date: '2026-01-02', name: 'porridge', kcal: 250 });
        await addMeal(client, { name: 'Imported lunch', source: 'device' });

        const { recentFoods } = await getBody(client.get('/snapshot'));

        expect(recentFoods).toMatchObject([{ name: 'porridge', kcal: 250 }]);
    });
});

describe('access to meals', () => {
    test('the coach reads a client’s meals', async () => {
        const meal = await addMeal(client);

        expect(await listItems(coach, `/meals?userId=${client.id}`)).toEqual([meal]);
    });

    test('the coach cannot edit a client’s meal', async () => {
        const meal = await addMeal(client);

        expect((await coach.put(`/meals/${meal.id}`, meal)).status).toBe(404);
    });

    test('another client’s delete leaves the meal', async () => {
        const meal = await addMeal(client);

        await (await server.createClient({ coach })).delete(`/meals/${meal.id}`);

        expect(await listItems(client, '/meals')).toEqual([meal]);
    });

    describe.each([
        ['another client', () => server.createClient({ coach })],
        ['another coach', () => server.createCoach()],
        ['a former coach', () => disconnectCoach().then(() => coach)],
    ])('%s', (_, getCaller) => {
        test.each(['/meals', '/nutrition-target', '/habits', '/habit-checks'])(
            'cannot read %s',
            async path => {
                const caller = await getCaller();

                expect((await caller.get(`${path}?userId=${client.id}`)).status).toBe(404);
            },
        );

        test('cannot set targets', async () => {
            const caller = await getCaller();

            expect((await caller.put('/nutrition-target', { userId: client.id, kcal: 900 })).status).toBe(
                404,
            );
        });
    });
});

describe('targets', () => {
    test('a new client has none', async () => {
        expect(await getBody(client.get('/nutrition-target'))).toMatchObject({ kcal: null, proteinG: null });
    });

    test('targets that the coach sets reach the client’s snapshot', async () => {
        await getBody(coach.put('/nutrition-target', { userId: client.id, kcal: 2000, proteinG: 120 }));

        const { nutritionTarget } = await getBody(client.get('/snapshot'));

        expect(nutritionTarget).toEqual({ userId: client.id, kcal: 2000, proteinG: 120 });
    });

    test('a target outside its range is rejected', async () => {
        const response = await client.put('/nutrition-target', { kcal: 20 });

        expect(response.body.errors).toEqual({ kcal: 'Enter a whole number from 500 to 10,000 kcal' });
    });
});
