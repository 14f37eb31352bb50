import { addHabit } from '../backend/tests/support/nutrition.js';
import { listItems } from '../backend/tests/support/responses.js';
import { listSchedule } from '../backend/tests/support/training.js';
import {
    callFake,
    createClientWithPlan,
    listDeliveredReminders,
    listScheduledReminders,
    openPhoneAt,
    sendToForeground,
} from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import { logSets } from './support/player.js';

const NOW = '2026-06-10T16:00:00Z';
const FIRST_REMINDER_TIME = '2026-06-10T17:30:00.000Z';

const listTimes = async phone =>
    (await listScheduledReminders(phone)).map(({ timestamp }) => new Date(timestamp).toISOString());

const openPhoneWithPlan = async (fixtures, planFields) => {
    const client = await createClientWithPlan(fixtures.server, NOW, planFields);
    const phone = await openPhoneAt(fixtures, client, NOW);
    await expect.poll(() => listTimes(phone)).toContain(FIRST_REMINDER_TIME);
    return { client, phone };
};

const deliverReminder = async (phone, time) => {
    await phone.advanceTo(time);
    return (await listDeliveredReminders(phone))[0];
};

test('a plan of 52 weeks × 3 days has 156 items and at most 50 triggers, earliest first', async ({
    server,
    openPhone,
}) => {
    const { client, phone } = await openPhoneWithPlan({ server, openPhone }, { weeks: 52 });

    const items = await listSchedule(client);
    const times = await listTimes(phone);

    expect(items).toHaveLength(156);
    expect(times.length).toBeLessThanOrEqual(50);
    expect(times).toEqual(items.slice(0, times.length).map(item => `${item.date}T17:30:00.000Z`));
});

test('the window is refilled on foreground', async ({ server, openPhone }) => {
    const { phone } = await openPhoneWithPlan({ server, openPhone }, { weeks: 52 });
    await phone.advanceTo('2026-08-05T16:00:00Z');

    await sendToForeground(phone);

    await expect.poll(() => listTimes(phone)).toContain('2026-08-05T17:30:00.000Z');
});

test('finishing offline at 16:00 cancels the 17:30 trigger before any sync', async ({
    server,
    openPhone,
}) => {
    const { client, phone } = await openPhoneWithPlan({ server, openPhone });
    await phone.setAirplaneMode(true);

    await phone.tap('Start workout');
    await logSets(phone, [1, 2, 3]);
    await phone.tap('Finish workout');

    await expect.poll(() => listTimes(phone)).not.toContain(FIRST_REMINDER_TIME);
    expect(await listItems(client, '/logs')).toEqual([]);
});

test('tapping a reminder opens its workout', async ({ server, openPhone }) => {
    const { phone } = await openPhoneWithPlan({ server, openPhone });
    const reminder = await deliverReminder(phone, FIRST_REMINDER_TIME);

    await callFake(phone, 'pushGateway', 'press', reminder.id);

    await expect(phone.getText('Back squat')).toBeVisible();
});

test('Done on a habit reminder checks the habit', async ({ server, openPhone }) => {
    const client = await server.createClient();
    await addHabit(client, { reminderTime: '17:30' });
    const phone = await openPhoneAt({ server, openPhone }, client, NOW);
    await expect.poll(() => listTimes(phone)).toContain(FIRST_REMINDER_TIME);
    const reminder = await deliverReminder(phone, FIRST_REMINDER_TIME);

    await callFake(phone, 'pushGateway', 'pressDone', reminder.id);

    await expect
        .poll(() => listItems(client, '/habit-checks'))
        .toMatchObject([{ date: '2026-06-10', count: 1 }]);
});

test('a lead time chosen in Settings moves the reminder', async ({ server, openPhone }) => {
    const { phone } = await openPhoneWithPlan({ server, openPhone });
    await phone.tap('Settings');
    await phone.tap(/^Remind me/);

    await phone.getByRole('radio', '1 h before').click();

    await expect.poll(async () => (await listTimes(phone))[0]).toBe('2026-06-10T17:00:00.000Z');
});

test('signing out leaves no reminder', async ({ server, openPhone }) => {
    const { phone } = await openPhoneWithPlan({ server, openPhone });
    await phone.tap('Settings');
    await phone.tap('Sign out');
    await expect(phone.getText('Sign out?')).toBeVisible();

    await phone.tap('Sign out');

    await expect.poll(() => listTimes(phone)).toEqual([]);
});

test('Today shows a banner for as long as notifications are denied', async ({ server, openPhone }) => {
    const { phone } = await openPhoneWithPlan({ server, openPhone });
    const banner = phone.getText(/^Notifications are off/);

    await callFake(phone, 'pushGateway', 'setPermission', { status: 'denied' });
    await sendToForeground(phone);
    await expect(banner).toBeVisible();

    await callFake(phone, 'pushGateway', 'setPermission', { status: 'granted' });
    await sendToForeground(phone);
    await expect(banner).toBeHidden();
});
