import { addHabit, checkHabitDays } from '../../backend/tests/support/nutrition.js';
import { listItems } from '../../backend/tests/support/responses.js';
import { expect, test } from '../support/fixtures.js';

test('checking a habit on the seventh day shows a streak of 7 and awards one badge', async ({
    server,
    openPhone,
}) => {
    server.clock.setTime('2026-06-10T12:00:00Z');
    const client = await server.createClient();
    await checkHabitDays(client, await addHabit(client), '2026-06-09', 6);
    const phone = await openPhone(client);
    const habitRow = phone.getByRole('checkbox', /Morning walk/);
    const getServerStreak = async () => (await listItems(client, '/habits'))[0].currentStreak;
    await expect(habitRow).toContainText('6 days');

    await habitRow.click();
    await phone.tap('Keep going');

    await expect(habitRow).toContainText('7 days');
    await expect.poll(getServerStreak).toBe(7);

    await habitRow.click();
    await expect.poll(getServerStreak).toBe(6);
    await habitRow.click();
    await expect.poll(getServerStreak).toBe(7);

    expect(await listItems(client, '/badges')).toMatchObject([{ kind: 'streak7', title: 'Morning walk' }]);
});
