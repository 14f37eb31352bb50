import { importHealth } from '../backend/tests/support/health.js';
import { listItems } from '../backend/tests/support/responses.js';
import { callFake, connectSource, openDevices, openPhoneAt, sendToForeground } from './support/devices.js';
import { expect, test } from './support/fixtures.js';

const NOW = '2026-06-10T17:00:00Z';

const openDevicesScreen = async fixtures => {
    const client = await fixtures.server.createClient();
    const phone = await openPhoneAt(fixtures, client, NOW);
    await openDevices(phone);
    return { client, phone };
};

test('denied access leaves the source unlinked and says why', async ({ server, openPhone }) => {
    const { client, phone } = await openDevicesScreen({ server, openPhone });
    await callFake(phone, 'healthSource', 'setAccess', 'denied');

    await phone.tap('Connect Watch and activity');

    await expect(phone.getText('Access to Apple Health wasn’t allowed, so nothing is linked.')).toBeVisible();
    expect(await listItems(client, '/device-links')).toEqual([]);
});

test('connecting imports 30 days', async ({ server, openPhone }) => {
    const { client, phone } = await openDevicesScreen({ server, openPhone });

    await connectSource(phone, 'Watch and activity');

    expect(await listItems(client, '/daily-metrics')).toHaveLength(30);
});

test('a weight out of range is skipped, and the body fat beside it is imported', async ({
    server,
    openPhone,
}) => {
    const { phone } = await openDevicesScreen({ server, openPhone });
    const startTime = Date.parse('2026-06-10T07:00:00Z');
    await callFake(phone, 'healthSource', 'setSamples', {
        body: [
            { type: 'weight', startTime, value: 700 },
            { type: 'bodyFat', startTime, value: 0.215 },
        ],
    });

    await phone.tap('Connect Body measurements');

    await expect(phone.getText('Synced. Skipped 1 value out of range.')).toBeVisible();
    await expect(phone.getText('21.5 %')).toBeVisible();
});

test('returning to the app imports new steps', async ({ server, openPhone }) => {
    const { phone } = await openDevicesScreen({ server, openPhone });
    await connectSource(phone, 'Watch and activity');
    await callFake(phone, 'healthSource', 'setSamples', {
        steps: [{ startTime: Date.parse('2026-06-10'), count: 12_345 }],
    });

    await sendToForeground(phone);

    await expect(phone.getText('12,345').last()).toBeVisible();
});

test('a source connected offline imports on reconnect', async ({ server, openPhone }) => {
    const { client, phone } = await openDevicesScreen({ server, openPhone });
    await expect(phone.getText('Available')).toBeVisible();
    await phone.setAirplaneMode(true);
    await connectSource(phone, 'Nutrition');

    await phone.setAirplaneMode(false);

    await expect.poll(() => listItems(client, '/meals')).toHaveLength(30);
});

test('disconnecting revokes the link and keeps what was imported', async ({ server, openPhone }) => {
    const { client, phone } = await openDevicesScreen({ server, openPhone });
    await connectSource(phone, 'Nutrition');
    await phone.tap('Disconnect Nutrition');

    await phone.tap('Disconnect');

    await expect.poll(() => listItems(client, '/device-links')).toMatchObject([{ status: 'revoked' }]);
    expect(await listItems(client, '/meals')).toHaveLength(30);
});

test('a coach sees a client’s steps with their source', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const phone = await openPhoneAt({ server, openPhone }, coach, NOW);
    await importHealth(client, { provider: 'healthConnect', metrics: [{ date: '2026-06-10', steps: 8000 }] });

    await phone.tap(/^Nora/);
    await phone.openTab('Progress');

    await expect(phone.getText('8,000 steps')).toBeVisible();
    await expect(phone.getText('Daily average · from Health Connect')).toBeVisible();
});
