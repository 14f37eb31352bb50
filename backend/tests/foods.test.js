import { describe, expect, test } from 'vitest';
import { COMMON_FOODS } from '../database/foods/commonFoods.js';
import { loadContent } from '../database/loaders/foods.js';
import { withTransaction } from '../src/models/database.js';
import { listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
const client = await server.createClient();

const searchFoods = query => listItems(client, `/foods?query=${encodeURIComponent(query)}`);

describe('search', () => {
    test.each([
        ['chicken breast', 'Chicken breast, roasted'],
        ['oatmeal', 'Oatmeal, cooked with water'],
        ['egg', 'Egg'],
        ['rice', 'White rice, cooked'],
        ['bananna', 'Banana'],
        ['spinich', 'Spinach, raw'],
        ['chicken bre', 'Chicken breast, roasted'],
        ['Raspberry', 'Raspberries, raw'],
        ['aubergine', 'Eggplant, raw'],
        ['beetroot', 'Beets, raw'],
        ['bacon', 'Bacon, fried'],
        ['spaghetti', 'Pasta, cooked'],
        ['jalapeño', 'Peppers, jalapeno, raw'],
        ['big ripe banana', 'Banana'],
    ])('"%s" has "%s" among the first three results', async (query, expectedName) => {
        const foods = await searchFoods(query);

        expect(foods.slice(0, 3).map(food => food.name)).toContain(expectedName);
    });

    test('a food has nutrients per 100 g and portions', async () => {
        const [banana] = await searchFoods('banana');

        expect(banana).toMatchObject({ kcal: 89, proteinG: 1.09, carbsG: 22.84, fatG: 0.33 });
        expect(banana.portions[0]).toEqual({ label: '1 medium', grams: 118 });
    });

    test.each(['zzqqxx', '& | ! :*', '米饭', ' '])('%j has no results', async query => {
        expect(await searchFoods(query)).toEqual([]);
    });

    test('a query longer than 100 characters is rejected', async () => {
        expect((await client.get(`/foods?query=${'a'.repeat(101)}`)).status).toBe(400);
    });
});

describe('loader', () => {
    test('every common food is in the USDA table', async () => {
        const ids = COMMON_FOODS.map(food => food.id);

        const { rowCount } = await server.pool.query('SELECT FROM foods WHERE id = ANY ($1)', [ids]);

        expect(rowCount).toBe(ids.length);
    });

    test('loading again writes nothing', async () => {
        const getTransactionId = async () =>
            (await server.pool.query('SELECT xmin FROM foods LIMIT 1')).rows[0].xmin;
        const transactionId = await getTransactionId();

        await withTransaction(server.pool, loadContent);

        expect(await getTransactionId()).toBe(transactionId);
    });
});
