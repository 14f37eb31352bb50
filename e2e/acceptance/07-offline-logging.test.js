import { listItems } from '../../backend/tests/support/responses.js';
import { expect, test } from '../support/fixtures.js';
import { logSets, scheduleWorkout, SQUAT } from '../support/player.js';

test('a workout finished in airplane mode is pending, and syncs once online', async ({
    server,
    openPhone,
}) => {
    const client = await scheduleWorkout(server, [SQUAT]);
    const phone = await openPhone(client);
    await expect(phone.getByRole('button', 'Start workout')).toBeVisible();
    await phone.setAirplaneMode(true);

    await phone.tap('Start workout');
    await logSets(phone, [1, 2, 3]);
    await phone.tap('Finish workout');
    await phone.tap('Done');

    await expect(phone.getByRole('button', /Legs & Core.*Pending/)).toBeVisible();
    expect(await listItems(client, '/logs')).toEqual([]);

    await phone.setAirplaneMode(false);

    await expect(phone.getText('Pending')).toHaveCount(0);
    expect(await listItems(client, '/logs')).toMatchObject([
        { title: 'Legs & Core', sets: [{ reps: 5 }, { reps: 5 }, { reps: 5 }] },
    ]);
});
