import { addDays } from '@matside/domain/dates';
import { addGoal, addMeasurement } from '../backend/tests/support/progress.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import { expect, test } from './support/fixtures.js';
import { enterWeight, openClientTab, openProgressTab } from './support/progress.js';

const openOnTab = async (openPhone, client, name) => {
    const phone = await openPhone(client);
    await openProgressTab(phone, name);
    return phone;
};

const listValues = async client => (await listItems(client, '/measurements')).map(({ value }) => value);

test.describe('measurements', () => {
    test('72,4 is stored as 72.4', async ({ server, openPhone }) => {
        const client = await server.createClient();
        const phone = await openOnTab(openPhone, client, 'Measurements');

        await enterWeight(phone, '72,4');

        await expect(phone.getByRole('button', /^Today.*72\.4 kg/)).toBeVisible();
        await expect.poll(() => listValues(client)).toEqual([72.4]);
    });

    test('135 lb stays 135 lb through an unedited save in metric', async ({ server, openPhone }) => {
        const client = await server.createClient({ units: 'imperial' });
        const phone = await openOnTab(openPhone, client, 'Measurements');
        const switchUnits = async units => {
            await getBody(client.patch('/me', { units }));
            await phone.relaunch();
            await openProgressTab(phone, 'Measurements');
        };
        await enterWeight(phone, '135');
        await expect.poll(() => listValues(client)).toHaveLength(1);

        await switchUnits('metric');
        await phone.tap(/^Today.*61\.24 kg/);
        const update = phone.page.waitForResponse(response => response.request().method() === 'PUT');
        await phone.tap('Save');
        await update;
        await switchUnits('imperial');

        await expect(phone.getByRole('button', /^Today.*135 lb/)).toBeVisible();
        expect(await listValues(client)).toEqual([135 / 2.2046]);
    });

    test('44.0 lb gets the range in pounds, and 44.1 lb is accepted', async ({ server, openPhone }) => {
        const client = await server.createClient({ units: 'imperial' });
        await addMeasurement(client, { value: 80, date: addDays(server.getToday(), -1) });
        const phone = await openOnTab(openPhone, client, 'Measurements');
        await expect(phone.getByRole('button', /^Yesterday.*176\.4 lb/)).toBeVisible();

        await enterWeight(phone, '44.0');
        await expect(phone.getText('Enter a number from 44.1 to 881.8 lb')).toBeVisible();
        await phone.fill('Weight', '44.1');
        await phone.tap('Save');

        await expect.poll(() => listValues(client)).toEqual([44.1 / 2.2046, 80]);
    });

    test('an entry made offline is pending, survives a relaunch and syncs', async ({ server, openPhone }) => {
        const client = await server.createClient();
        const phone = await openOnTab(openPhone, client, 'Measurements');
        await expect(phone.getText('No weight entries yet')).toBeVisible();
        await phone.setAirplaneMode(true);
        await enterWeight(phone, '71');
        await expect(phone.getText('Pending')).toBeVisible();

        await phone.relaunch();
        await openProgressTab(phone, 'Measurements');
        await phone.setAirplaneMode(false);

        await expect.poll(() => listValues(client)).toEqual([71]);
        await expect(phone.getText('Pending')).toBeHidden();
    });

    test('a deleted entry leaves the list', async ({ server, openPhone }) => {
        const client = await server.createClient();
        await addMeasurement(client, { date: server.getToday() });
        const phone = await openOnTab(openPhone, client, 'Measurements');

        await phone.tap(/Entered by you/);
        await phone.tap('Delete entry');
        await phone.tap('Delete it');

        await expect(phone.getText('No weight entries yet')).toBeVisible();
        await expect.poll(() => listValues(client)).toEqual([]);
    });

    test('a longer range brings in older entries', async ({ server, openPhone }) => {
        const client = await server.createClient();
        await addMeasurement(client, { value: 90, date: '2020-03-01' });
        await addMeasurement(client, { value: 70, date: server.getToday() });
        const phone = await openOnTab(openPhone, client, 'Measurements');

        await phone.tap('Range: 3 months');
        await phone.getByRole('radio', 'All time').click();

        await expect(phone.getText('20 kg since 1 Mar 2020')).toBeVisible();
    });
});

test.describe('goals', () => {
    test('a new weight goal starts from the latest entry', async ({ server, openPhone }) => {
        const client = await server.createClient();
        await addMeasurement(client, { value: 72 });
        const phone = await openOnTab(openPhone, client, 'Goals');

        await phone.tap('New goal');
        await phone.fill('Target', '66');
        await phone.tap('Save goal');

        await expect(phone.getText('6 kg to go')).toBeVisible();
        expect(await listItems(client, '/goals')).toMatchObject([{ startValue: 72, targetValue: 66 }]);
    });

    test('a steps goal shows 80 % of 10,000 at 8,000', async ({ server, openPhone }) => {
        const client = await server.createClient();
        await getBody(
            client.post('/daily-metrics', { date: server.getToday(), source: 'appleHealth', steps: 8000 }),
        );
        const phone = await openOnTab(openPhone, client, 'Goals');

        await phone.tap('New goal');
        await phone.getByRole('radio', 'Steps').click();
        await phone.fill('Steps a day', '10,000');
        await phone.tap('Save goal');

        await expect(phone.getText('80%')).toBeVisible();
    });

    test('reaching the target is celebrated once', async ({ server, openPhone }) => {
        const client = await server.createClient();
        await addGoal(client);
        const phone = await openOnTab(openPhone, client, 'Measurements');

        await enterWeight(phone, '66');
        await phone.tap('Keep going');
        await phone.relaunch();
        await openProgressTab(phone, 'Goals');

        await expect(phone.getText(/^Achieved/)).toBeVisible();
        await expect(phone.getText('Goal achieved')).toBeHidden();
    });

    test('editing the deadline in pounds keeps the stored values', async ({ server, openPhone }) => {
        const client = await server.createClient({ units: 'imperial' });
        const deadline = addDays(server.getToday(), 30);
        await addGoal(client);
        const phone = await openOnTab(openPhone, client, 'Goals');

        await phone.tap(/^Weight/);
        await phone.tap('Edit goal');
        await phone.tap(/^Deadline/);
        await phone.pickValue(deadline);
        await phone.tap('Save goal');

        await expect
            .poll(() => listItems(client, '/goals'))
            .toMatchObject([{ startValue: 72, targetValue: 66, deadline }]);
    });

    test('an abandoned goal moves to the past goals', async ({ server, openPhone }) => {
        const client = await server.createClient();
        await addGoal(client);
        const phone = await openOnTab(openPhone, client, 'Goals');

        await phone.tap(/^Weight/);
        await phone.tap(/^Abandon goal/);

        await expect(phone.getText('Abandoned')).toBeVisible();
        expect(await listItems(client, '/goals')).toMatchObject([{ status: 'abandoned' }]);
    });

    test('the coach sees a client’s goal in the coach’s units', async ({ server, openPhone }) => {
        const coach = await server.createCoach({ units: 'imperial' });
        const client = await server.createClient({ coach });
        await addGoal(client, { type: 'weight', startValue: 90, targetValue: 80 });
        const phone = await openPhone(coach);

        await openClientTab(phone, client, 'Progress');

        await expect(phone.getText('Start 198.4 lb')).toBeVisible();
    });
});
