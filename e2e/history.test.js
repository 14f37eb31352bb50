import { addDays } from '@matside/domain/dates';
import { listItems } from '../backend/tests/support/responses.js';
import { addExercise, addLog } from '../backend/tests/support/training.js';
import { importRun } from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import { logGobletSquats, openExercise, openExerciseLibrary } from './support/library.js';

const openHistory = async (openPhone, client) => {
    const phone = await openPhone(client);
    await phone.openTab('Train');
    await phone.openTab('History');
    return phone;
};

const getLastDayOfPreviousMonth = server => addDays(`${server.getToday().slice(0, 7)}-01`, -1);

/** Creates a client with a best squat of 60 kg last month, and a log "Legs" of `weightKg` today. */
const createClientWithLogs = async (server, weightKg) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const { id: exerciseId } = await addExercise(coach);
    await addLog(client, {
        title: 'Baseline',
        startedAt: `${addDays(getLastDayOfPreviousMonth(server), -14)}T12:00:00Z`,
        sets: [{ exerciseId, reps: 5, weightKg: 60 }],
    });
    await addLog(client, { title: 'Legs', sets: [{ exerciseId, reps: 5, weightKg }] });
    return client;
};

const getBestWeight = async client =>
    (await listItems(client, '/personal-bests')).find(best => best.metric === 'maxWeight').value;

const chooseLogAction = async (phone, actionName) => {
    await phone.tap(/^Legs/);
    await phone.tap('Edit or delete');
    await phone.tap(actionName);
};

test('an earlier month loads its logs', async ({ server, openPhone }) => {
    const phone = await openHistory(openPhone, await createClientWithLogs(server, 60));

    await phone.tap('Previous month');

    await expect(phone.getByRole('button', /^Baseline/)).toBeVisible();
});

test('an imported log names its health store', async ({ server, openPhone }) => {
    const client = await server.createClient();
    await importRun(client);

    const phone = await openHistory(openPhone, client);

    await expect(phone.getByRole('button', /Running.*From Apple Health/)).toBeVisible();
});

test('an imported log keeps its health store when it is rated', async ({ server, openPhone }) => {
    const client = await server.createClient();
    await importRun(client);
    const phone = await openPhone(client);

    await phone.tap(/^Running/);
    await phone.tap(/^How did it feel/);
    await phone.getByRole('radio', 'Effort 6').click();
    await phone.tap('Save');

    await expect
        .poll(() => listItems(client, '/logs'))
        .toMatchObject([{ effort: 6, provider: 'appleHealth' }]);
});

test('deleting a mistaken 650 kg log restores the best and removes its badge', async ({
    server,
    openPhone,
}) => {
    const client = await createClientWithLogs(server, 650);
    const phone = await openHistory(openPhone, client);

    await chooseLogAction(phone, /Delete workout/);
    await phone.tap('Delete it');

    await expect(phone.getText(/^No workouts in/)).toBeVisible();
    await expect.poll(() => getBestWeight(client)).toBe(60);
    expect(await listItems(client, '/badges')).toEqual([]);
});

test('editing a weight corrects the best', async ({ server, openPhone }) => {
    const client = await createClientWithLogs(server, 650);
    const phone = await openHistory(openPhone, client);

    await chooseLogAction(phone, /Edit workout/);
    await phone.fill('Back squat set 1 weight', '65');
    await phone.tap('Save workout');

    await expect(phone.getText('65 kg Back squat')).toBeVisible();
    await expect.poll(() => getBestWeight(client)).toBe(65);
});

test('a log can be backdated', async ({ server, openPhone }) => {
    const client = await createClientWithLogs(server, 60);
    const phone = await openHistory(openPhone, client);
    const date = getLastDayOfPreviousMonth(server);

    await chooseLogAction(phone, /Edit workout/);
    await phone.tap(/^Date:/);
    await phone.pickValue(date);
    await phone.tap('Save workout');

    await expect
        .poll(() => listItems(client, '/logs'))
        .toContainEqual(expect.objectContaining({ title: 'Legs', date }));
});

test('an unplanned workout is logged with its exercises', async ({ server, openPhone }) => {
    const client = await createClientWithLogs(server, 60);
    const phone = await openHistory(openPhone, client);

    await phone.tap('Log a workout');
    await phone.fill('Name', 'Hotel gym');
    await phone.tap('Add an exercise');
    await phone.fill('Search exercises', 'Back squat');
    await phone.tap(/^Back squat/);
    await phone.tap('Add a set of Back squat');
    await phone.fill('Back squat set 2 reps', '3');
    await phone.tap('Save workout');

    await expect(phone.getByRole('button', /^Hotel gym/)).toBeVisible();
    await expect
        .poll(async () => (await listItems(client, '/logs')).find(log => log.title === 'Hotel gym')?.sets)
        .toMatchObject([
            { weightKg: 60, reps: 5 },
            { weightKg: 60, reps: 3 },
        ]);
});

test('a log that the server rejects can be corrected', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const phone = await openHistory(openPhone, client);
    await expect(phone.getText(/^No workouts in/)).toBeVisible();
    await phone.setAirplaneMode(true);
    await phone.tap('Log a workout');
    await phone.tap('Save workout');
    server.clock.advance(-2 * 86_400_000);
    await phone.setAirplaneMode(false);

    await phone.tap('Fix');
    await phone.tap(/^Date:/);
    const date = addDays(server.getToday(), -1);
    await phone.pickValue(date);
    await phone.tap('Save workout');

    await expect.poll(() => listItems(client, '/logs')).toMatchObject([{ date }]);
    await expect(phone.getText('Not saved')).toHaveCount(0);
});

test.describe('a log that is not stored on the phone', () => {
    const openExerciseWithOldLogs = async (server, openPhone) => {
        const client = await server.createClient();
        await logGobletSquats(server, client, [12, 14, 16]);
        const phone = await openPhone(client);
        await openExerciseLibrary(phone);
        await openExercise(phone, 'Goblet squat');
        await phone.getByRole('button', /12 kg × 10/).waitFor();
        return { client, phone };
    };

    test('loads when it is opened', async ({ server, openPhone }) => {
        const { phone } = await openExerciseWithOldLogs(server, openPhone);

        await phone.tap(/12 kg × 10/);

        await expect(phone.getText('3 sets · top 12 kg × 10')).toBeVisible();
    });

    test('loads when the connection returns', async ({ server, openPhone }) => {
        const { phone } = await openExerciseWithOldLogs(server, openPhone);
        await phone.setAirplaneMode(true);
        await phone.tap(/12 kg × 10/);
        await expect(phone.getByRole('button', 'Try again')).toBeVisible();

        await phone.setAirplaneMode(false);

        await expect(phone.getText('3 sets · top 12 kg × 10')).toBeVisible();
    });

    test('says so when it was deleted elsewhere', async ({ server, openPhone }) => {
        const { client, phone } = await openExerciseWithOldLogs(server, openPhone);
        // The deletion triggers a refetch, whose response would remove the row before the tap.
        await phone.page.route(/\/performances\?/, () => {});
        await client.delete(`/logs/${(await listItems(client, '/logs')).at(-1).id}`);

        await phone.tap(/12 kg × 10/);

        await expect(phone.getText('This workout is gone')).toBeVisible();
    });
});
