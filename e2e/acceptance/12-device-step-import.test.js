import { addGoal } from '../../backend/tests/support/progress.js';
import { listItems } from '../../backend/tests/support/responses.js';
import { callFake, connectSource, openDevices, openPhoneAt } from '../support/devices.js';
import { expect, test } from '../support/fixtures.js';
import { openProgressTab } from '../support/progress.js';

test('syncing 8,000 steps stores them and updates the step goal', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const phone = await openPhoneAt({ server, openPhone }, client, '2026-06-10T17:00:00Z');
    await addGoal(client, { type: 'steps', targetValue: 10_000 });
    await openDevices(phone);
    await callFake(phone, 'healthSource', 'setSamples', {});
    await connectSource(phone, 'Watch and activity');
    await callFake(phone, 'healthSource', 'setSamples', {
        steps: [{ startTime: Date.parse('2026-06-10'), count: 8000 }],
    });

    await phone.tap('Sync Watch and activity');

    await expect(phone.getText('8,000').last()).toBeVisible();
    expect(await listItems(client, '/daily-metrics')).toMatchObject([{ date: '2026-06-10', steps: 8000 }]);
    await phone.relaunch();
    await openProgressTab(phone, 'Goals');
    await expect(phone.getText('80%')).toBeVisible();
});
