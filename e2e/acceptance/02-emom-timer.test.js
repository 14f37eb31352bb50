import { expect, test } from '../support/fixtures.js';
import { EMOM, freezeClock, listCueNames, openPlayer, scheduleWorkout } from '../support/player.js';

test('an EMOM of 10 rounds lasts 10:00 and sounds a cue at each minute', async ({ server, openPhone }) => {
    const phone = await openPlayer(openPhone, await scheduleWorkout(server, [EMOM]));
    const advanceClock = await freezeClock(phone);

    await phone.tap('Start timer');
    await expect(phone.getText('10:00 left of 10:00')).toBeVisible();
    for (let round = 1; round <= 10; round++) {
        await advanceClock(59);
        await expect(phone.getText(`${10 - round}:01 left of 10:00`)).toBeVisible();
        await expect(phone.getText(`Round ${round} of 10`)).toBeVisible();
        expect(await listCueNames(phone)).toHaveLength(round);
        await advanceClock(1);
        await expect.poll(() => listCueNames(phone)).toHaveLength(round + 1);
    }

    await expect(phone.getByRole('button', 'Finish workout')).toBeVisible();
    expect(await listCueNames(phone)).toEqual(['start', ...Array(9).fill('interval'), 'finish']);
});
