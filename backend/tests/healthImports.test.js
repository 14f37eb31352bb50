import { beforeEach, describe, expect, test } from 'vitest';
import { importHealth, listRowVersions } from './support/health.js';
import { addGoal, addMeasurement } from './support/progress.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addLog } from './support/training.js';

const server = await setUpServer();

const DATE = '2026-06-10';
const RUN = { externalId: 'run', title: 'Run', startedAt: `${DATE}T07:00:00Z`, durationSec: 1800 };
const SOUP = { externalId: 'soup', date: DATE, mealType: 'lunch', name: 'Soup', kcal: 310, proteinG: 18 };
const WEIGHT = { type: 'weight', date: DATE, value: 71 };
const BATCH = {
    metrics: [{ date: DATE, steps: 8000 }],
    workouts: [RUN],
    meals: [SOUP],
    measurements: [WEIGHT],
};
const RECORD_PATHS = ['/logs', '/meals', '/measurements'];

let client;
beforeEach(async () => {
    server.clock.setTime(`${DATE}T21:00:00Z`);
    client = await server.createClient();
});

describe('an import', () => {
    test.each([
        ['/daily-metrics', { source: 'appleHealth', steps: 8000 }],
        ['/logs', { source: 'device', provider: 'appleHealth', title: 'Run', durationSec: 1800 }],
        ['/meals', { source: 'device', provider: 'appleHealth', kcal: 310, fatG: 0 }],
        ['/measurements', { source: 'device', provider: 'appleHealth', value: 71 }],
    ])('shows in %s with its source', async (path, fields) => {
        await importHealth(client, BATCH);

        expect(await listItems(client, path)).toMatchObject([{ date: DATE, ...fields }]);
    });

    test('changes no row when it is repeated', async () => {
        await importHealth(client, BATCH);
        const versions = await listRowVersions(server, client);

        await importHealth(client, BATCH);

        expect(await listRowVersions(server, client)).toEqual(versions);
    });

    test('rejects a value out of range and saves the rest', async () => {
        const results = await importHealth(client, {
            measurements: [{ ...WEIGHT, date: '2026-06-09', value: 500 }, WEIGHT],
        });

        expect(results.measurements).toEqual([
            { status: 'rejected', errors: { value: 'Enter a number from 20 to 400 kg' } },
            { status: 'saved' },
        ]);
    });

    test.each([
        ['metrics', { date: '2026-06-11', steps: 1 }],
        ['metrics', { date: DATE, steps: 1e12 }],
        ['workouts', { ...RUN, durationSec: 90_000 }],
        ['meals', { ...SOUP, kcal: 5001 }],
    ])('rejects %s %j', async (listName, sample) => {
        expect((await importHealth(client, { [listName]: [sample] }))[listName][0].status).toBe('rejected');
    });

    test('keeps the last of two samples with the same key', async () => {
        await importHealth(client, { measurements: [WEIGHT, { ...WEIGHT, value: 72 }] });

        expect(await listItems(client, '/measurements')).toMatchObject([{ value: 72 }]);
    });

    test('updates a record that changed in the health store', async () => {
        await importHealth(client, BATCH);

        await importHealth(client, { meals: [{ ...SOUP, kcal: 350 }] });

        expect(await listItems(client, '/meals')).toMatchObject([{ kcal: 350 }]);
    });

    test('keeps what the user edited', async () => {
        await importHealth(client, BATCH);
        const [log] = await listItems(client, '/logs');
        await getBody(client.put(`/logs/${log.id}`, { ...log, title: 'Park loop' }));

        await importHealth(client, BATCH);

        expect(await listItems(client, '/logs')).toMatchObject([{ title: 'Park loop' }]);
    });

    test('keeps the date of a workout after a change of time zone', async () => {
        await importHealth(client, { workouts: [RUN] });

        await importHealth(client, { workouts: [RUN], timezone: 'Pacific/Honolulu' });

        expect(await listItems(client, '/logs')).toMatchObject([{ date: DATE }]);
    });

    test.each(RECORD_PATHS)('does not restore a record deleted from %s, even with new values', async path => {
        await importHealth(client, BATCH);
        const [{ id }] = await listItems(client, path);
        await client.delete(`${path}/${id}`);

        await importHealth(client, {
            workouts: [{ ...RUN, durationSec: 1 }],
            meals: [{ ...SOUP, kcal: 1 }],
            measurements: [{ ...WEIGHT, value: 70 }],
        });

        expect(await listItems(client, path)).toEqual([]);
    });

    test('deletes nothing when it is empty', async () => {
        await importHealth(client, BATCH);
        const versions = await listRowVersions(server, client);

        await importHealth(client, { metrics: [], workouts: [], meals: [], measurements: [] });

        expect(await listRowVersions(server, client)).toEqual(versions);
    });

    test('keeps a manual measurement of the same date', async () => {
        await addMeasurement(client, { ...WEIGHT, value: 72 });

        await importHealth(client, BATCH);

        expect((await listItems(client, '/measurements')).map(({ value }) => value).sort()).toEqual([71, 72]);
    });

    test('gives another user their own record for the same externalId', async () => {
        await importHealth(await server.createClient(), BATCH);

        await importHealth(client, BATCH);

        expect(await listItems(client, '/logs')).toHaveLength(1);
    });

    test('with more than 1,000 records of a kind is refused', async () => {
        const meals = Array.from({ length: 1001 }, () => SOUP);

        expect((await client.post('/health-imports', { provider: 'appleHealth', meals })).status).toBe(400);
    });
});

describe('goals and workouts', () => {
    test('8,000 steps synced twice are 80 % of a goal of 10,000', async () => {
        await addGoal(client, { type: 'steps', targetValue: 10_000 });

        await importHealth(client, BATCH);
        await importHealth(client, BATCH);

        expect(await listItems(client, '/goals')).toMatchObject([
            { currentValue: 8000, progressPercent: 80 },
        ]);
    });

    test('an import that reaches a goal achieves it', async () => {
        await addGoal(client, { type: 'steps', targetValue: 8000 });

        await importHealth(client, BATCH);

        expect(await listItems(client, '/goals')).toMatchObject([{ status: 'achieved' }]);
    });

    test('workouts at 07:00 and 18:00, synced three times at once, are 2 logs', async () => {
        const workouts = [RUN, { ...RUN, externalId: 'evening', startedAt: `${DATE}T18:00:00Z` }];

        await Promise.all([1, 2, 3].map(() => importHealth(client, { workouts })));

        expect(await listItems(client, '/logs')).toHaveLength(2);
    });

    test('a manual and a device workout that overlap are both kept and count once', async () => {
        await addGoal(client, { type: 'workoutsPerWeek', targetValue: 3 });
        await addLog(client, { startedAt: `${DATE}T18:00:00Z`, durationSec: 1800 });

        await importHealth(client, { workouts: [{ ...RUN, startedAt: `${DATE}T18:01:00Z` }] });

        expect(await listItems(client, '/logs')).toHaveLength(2);
        expect(await listItems(client, '/goals')).toMatchObject([{ progressPercent: 33 }]);
    });
});

describe('a meal that the food app has replaced', () => {
    const EDITED_SOUP = { ...SOUP, externalId: 'edited soup', kcal: 400 };
    const SECOND_SOUP = { ...SOUP, externalId: 'second soup', kcal: 200 };

    const importAllMeals = (meals, fields) => importHealth(client, { meals, hasAllMeals: true, ...fields });
    const listKcal = async () => (await listItems(client, '/meals')).map(meal => meal.kcal).sort();

    beforeEach(() => importAllMeals([SOUP]));

    test('is removed', async () => {
        await importAllMeals([EDITED_SOUP]);

        expect(await listKcal()).toEqual([400]);
    });

    test('returns if the store reports it again', async () => {
        await importAllMeals([EDITED_SOUP]);

        await importAllMeals([SOUP, EDITED_SOUP]);

        expect(await listKcal()).toEqual([310, 400]);
    });

    test('stays when the read is shorter', async () => {
        await importAllMeals([SOUP, SECOND_SOUP]);

        await importAllMeals([EDITED_SOUP]);

        expect(await listKcal()).toEqual([200, 310, 400]);
    });

    test.each([
        ['the read may be partial', EDITED_SOUP, { hasAllMeals: false }],
        ['the read is of another store', EDITED_SOUP, { provider: 'healthConnect' }],
        ['the new entry is another food', { ...EDITED_SOUP, name: 'Bread' }],
        ['the new entry is of another meal type', { ...EDITED_SOUP, mealType: 'dinner' }],
        ['the new entry is of another date', { ...EDITED_SOUP, date: '2026-06-09' }],
        ['the new entry is rejected', { ...EDITED_SOUP, kcal: 5001 }],
    ])('stays when %s', async (_description, meal, fields) => {
        await importAllMeals([meal], fields);

        expect(await listKcal()).toContain(310);
    });
});
