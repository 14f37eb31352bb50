import { addDays } from '@matside/domain/dates';
import { addHabit, checkHabitDays } from '../../backend/tests/support/nutrition.js';
import { test } from './fixtures.js';

test('habits', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await phone.getByRole('checkbox', /^Stretch/).scrollIntoViewIfNeeded();
    await capture(phone, 'today-habits');
    await phone.tap('See all habits');
    await capture(phone, 'habits');
    await phone.tap(/^Stretch for 10 minutes/);
    await capture(phone, 'habit-detail');
    await phone.tap('Edit');
    await capture(phone, 'habit-edit');
});

test('habit states', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createClient());
    await phone.tap('See all habits');
    await capture(phone, 'habits-empty');
    await phone.setAirplaneMode(true);
    await phone.tap('Add a habit');
    await phone.tap('Save');
    await capture(phone, 'habit-form-error');
    await phone.getByRole('radio', 'Drink a glass of water').click();
    await phone.tap('Save');
    await phone.getByRole('checkbox', 'Drink a glass of water').click();
    await capture(phone, 'habits-offline');
    await phone.tap(/^Drink a glass of water/);
    await phone.getByRole('checkbox', /: 1 of 8$/).click();
    await capture(phone, 'habit-count');
    await phone.tap('Done');
    await phone.tap('Archive habit');
    await capture(phone, 'habits-archived');
    await phone.tap(/^Drink a glass of water/);
    await phone.getByRole('button', 'Delete habit').scrollIntoViewIfNeeded();
    await capture(phone, 'habit-detail-archived');
    await phone.tap('Delete habit');
    await capture(phone, 'habit-delete');
});

test('a long name, and a new streak badge', async ({ server, openPhone, capture }) => {
    const client = await server.createClient();
    const title = 'Walk around the park for twenty minutes after lunch, whatever the weather';
    const habit = await addHabit(client, { title, reminderTime: '13:00' });
    await checkHabitDays(client, habit, addDays(server.getToday(), -1), 6);
    const phone = await openPhone(client);
    await phone.tap('See all habits');
    await capture(phone, 'habits-long');
    await phone.getByRole('checkbox', title).click();
    await capture(phone, 'badge-celebration');
});

test('an earlier month of a habit', async ({ demoUsers, captureRequestStates }) => {
    await captureRequestStates(demoUsers.nora, 'habit-month', {
        urlPattern: '**/habit-checks?*',
        openScreen: async phone => {
            await phone.tap('See all habits');
            await phone.tap(/^Stretch for 10 minutes/);
            await phone.tap('Previous month');
            await phone.tap('Previous month');
            await phone.getByRole('button', 'Archive habit').scrollIntoViewIfNeeded();
        },
    });
});
