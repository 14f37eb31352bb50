import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { openSession } from '../backend/src/services/sessions.js';
import { startTestServer } from '../backend/tests/support/testServer.js';
import { startFaultyProxy } from './support/faultyProxy.js';
import { createSimulatedPhone } from './support/simulatedPhone.js';

const SEED = 20_260_610;
const WRITE_COUNT = 1000;

const server = await startTestServer();
afterAll(() => server.stop());

const sampleWeighted = (weightsByValue, count) =>
    fc.sample(
        fc.oneof(
            ...Object.entries(weightsByValue).map(([value, weight]) => ({
                arbitrary: fc.constant(value),
                weight,
            })),
        ),
        {
            seed: SEED,
            numRuns: count,
            unbiased: true,
        },
    );

const writeKinds = sampleWeighted({ addMeal: 5, editMeal: 2, deleteMeal: 1, addLog: 2 }, WRITE_COUNT);
const events = sampleWeighted({ none: 70, sync: 25, expireTokens: 3, relaunch: 2 }, WRITE_COUNT);
const faults = sampleWeighted(
    { none: 76, dropRequest: 8, loseResponse: 8, serverError: 8 },
    20 * WRITE_COUNT,
);

/** Makes one write on `phone`, and records its expected outcome in `expected`. */
const makeWrite = async (kind, index, phone, expected) => {
    const { app, store } = phone;
    const meal = phone.ownMeals.at(-1);
    if (kind === 'addLog') {
        const log = { title: `Log ${index}`, startedAt: new Date().toISOString(), durationSec: index };
        expected.logs[await store.dispatch(app.addLog(log))] = index;
    } else if (kind === 'editMeal' && meal) {
        await store.dispatch(app.changeMeal({ ...meal, kcal: index }));
        expected.meals[meal.id] = index;
    } else if (kind === 'deleteMeal' && meal) {
        await store.dispatch(app.removeMeals([phone.ownMeals.pop()]));
        delete expected.meals[meal.id];
    } else {
        const newMeal = await store.dispatch(
            app.addMeal({ date: server.getToday(), mealType: 'snack', name: `Meal ${index}`, kcal: index }),
        );
        phone.ownMeals.push(newMeal);
        expected.meals[newMeal.id] = index;
    }
};

const summarizeRecords = (meals, logs) => ({
    meals: Object.fromEntries(meals.map(meal => [meal.id, meal.kcal])),
    logs: Object.fromEntries(logs.map(log => [log.id, log.durationSec])),
});

const readPhone = ({ app, store }) => {
    const { meals, logs } = app.selectRecords(store.getState());
    return summarizeRecords(Object.values(meals.entities), Object.values(logs.entities));
};

const readDatabase = async () =>
    summarizeRecords(
        (await server.pool.query('SELECT id, kcal FROM meals')).rows,
        (await server.pool.query('SELECT id, duration_sec AS "durationSec" FROM logs')).rows,
    );

test('1,000 writes from two phones under network faults and restarts are each stored once', async () => {
    const client = await server.createClient();
    const openNetwork = () => startFaultyProxy(server.url, () => faults.pop());
    const phones = [];
    while (phones.length < 2) {
        const tokens = { ...(await openSession(server.context, client.id)), userId: client.id };
        phones.push(Object.assign(await createSimulatedPhone(tokens, openNetwork), { ownMeals: [] }));
    }
    const expected = { meals: {}, logs: {} };

    for (const [index, kind] of writeKinds.entries()) {
        const phone = phones[index % 2];
        await makeWrite(kind, index, phone, expected);
        if (events[index] === 'sync') {
            await phone.store.dispatch(phone.app.synchronize());
        } else if (events[index] === 'expireTokens') {
            await server.pool.query(`UPDATE sessions SET access_expires_at = now() - interval '1 hour'`);
        } else if (events[index] === 'relaunch') {
            await phone.terminate();
            await phone.launch();
        }
    }
    faults.length = 0;
    for (const phone of [...phones, ...phones]) {
        await phone.store.dispatch(phone.app.synchronize());
    }

    expect(await readDatabase()).toEqual(expected);
    expect(phones.map(readPhone)).toEqual([expected, expected]);
    expect(phones.flatMap(({ app, store }) => app.selectWrites(store.getState()))).toEqual([]);
    await Promise.all(phones.map(phone => phone.terminate()));
});
