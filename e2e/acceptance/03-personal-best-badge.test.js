import { listItems } from '../../backend/tests/support/responses.js';
import { expect, test } from '../support/fixtures.js';
import { openPlayer, scheduleWorkout, SQUAT, waitForWorkoutLog } from '../support/player.js';

test('a 65 kg squat after a best of 60 kg becomes the best and earns a badge', async ({
    server,
    openPhone,
}) => {
    const client = await scheduleWorkout(server, [{ ...SQUAT, sets: 1 }], {
        previousSet: { weightKg: 60, reps: 5 },
    });
    const phone = await openPlayer(openPhone, client);

    await phone.fill('Set 1 weight', '65');
    await phone.tap('Log set 1');
    await phone.tap('Finish workout');

    await expect(phone.getText('New personal best')).toBeVisible();
    await expect(phone.getByRole('heading', '65 kg Back squat')).toBeVisible();
    await expect(phone.getText('5 kg more than your last best')).toBeVisible();
    const log = await waitForWorkoutLog(client);
    expect(await listItems(client, '/personal-bests')).toContainEqual(
        expect.objectContaining({ metric: 'maxWeight', value: 65 }),
    );
    expect(await listItems(client, '/badges')).toMatchObject([{ kind: 'personalBest', logId: log.id }]);
});
