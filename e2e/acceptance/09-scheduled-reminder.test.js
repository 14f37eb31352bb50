import {
    createClientWithPlan,
    listDeliveredReminders,
    listScheduledReminders,
    openPhoneAt,
} from '../support/devices.js';
import { expect, test } from '../support/fixtures.js';

test('a workout due in 40 minutes is reminded 30 minutes before', async ({ server, openPhone }) => {
    const client = await createClientWithPlan(server, '2026-06-10T17:20:00Z');
    const phone = await openPhoneAt({ server, openPhone }, client, '2026-06-10T17:20:00Z');
    await expect.poll(() => listScheduledReminders(phone)).not.toEqual([]);

    await phone.advanceTo('2026-06-10T17:29:00Z');
    expect(await listDeliveredReminders(phone)).toEqual([]);

    await phone.advanceTo('2026-06-10T17:30:00Z');
    expect(await listDeliveredReminders(phone)).toMatchObject([
        { title: 'Legs & Core', body: 'Starts in 30 min, at 18:00' },
    ]);
});
