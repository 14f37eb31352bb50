import { expect, test } from './support/fixtures.js';
import {
    EMOM,
    freezeClock,
    listCueNames,
    openPlayer,
    scheduleWorkout,
    SQUAT,
    waitForWorkoutLog,
} from './support/player.js';

const setVisibility = ({ page }, visibilityState) =>
    page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);

const listNotificationTitles = ({ page }) =>
    page.evaluate(() => window.fakeServices.pushGateway.listTimerCues().map(cue => cue.title));

const openFrozenPlayer = async (server, openPhone, blocks) => {
    const client = await scheduleWorkout(server, blocks);
    const phone = await openPlayer(openPhone, client);
    return { client, phone, advanceClock: await freezeClock(phone) };
};

test('an EMOM in the background from 2:10 for 200 s returns in round 6 with no replayed cue', async ({
    server,
    openPhone,
}) => {
    const { phone, advanceClock } = await openFrozenPlayer(server, openPhone, [EMOM]);
    await phone.tap('Start timer');
    await advanceClock(130);
    await expect(phone.getText('7:50 left of 10:00')).toBeVisible();
    const cueNamesBefore = await listCueNames(phone);

    await setVisibility(phone, 'hidden');
    await advanceClock(200);
    await setVisibility(phone, 'visible');

    await expect(phone.getText('Round 6 of 10')).toBeVisible();
    await expect(phone.getText('4:30 left of 10:00')).toBeVisible();
    expect(await listCueNames(phone)).toEqual(cueNamesBefore);
});

test('the remaining cues are notifications only while the screen is locked', async ({
    server,
    openPhone,
}) => {
    const { phone } = await openFrozenPlayer(server, openPhone, [{ ...EMOM, rounds: 3 }]);
    await phone.tap('Start timer');

    await setVisibility(phone, 'hidden');
    expect(await listNotificationTitles(phone)).toEqual(['Round 2 of 3', 'Round 3 of 3', 'Time!']);

    await setVisibility(phone, 'visible');
    expect(await listNotificationTitles(phone)).toEqual([]);
});

test('a rest ends with a cue', async ({ server, openPhone }) => {
    const { phone, advanceClock } = await openFrozenPlayer(server, openPhone, [
        { ...SQUAT, restSeconds: 45 },
    ]);
    await phone.tap('Log set 1');
    await expect(phone.page.getByRole('timer')).toHaveText('0:45');

    await advanceClock(45);

    await expect(phone.getText('Rest before set 2')).toBeHidden();
    expect(await listCueNames(phone)).toEqual(['start']);
});

test('muting silences the next cue', async ({ server, openPhone }) => {
    const { phone } = await openFrozenPlayer(server, openPhone, [EMOM]);

    await phone.tap('Mute');
    await phone.tap('Start timer');

    expect(await phone.page.evaluate(() => window.fakeServices.cuePlayer.playedCues)).toEqual([
        { name: 'start', isMuted: true },
    ]);
});

test('a timed set that ends early is logged with the seconds held', async ({ server, openPhone }) => {
    const plank = { name: 'Plank', format: 'timed', sets: 1, seconds: 45 };
    const { client, phone, advanceClock } = await openFrozenPlayer(server, openPhone, [plank]);
    await phone.tap('Start timer');
    await advanceClock(5 + 30);

    await phone.tap('End set now');
    await phone.tap('Finish workout');

    expect((await waitForWorkoutLog(client)).sets).toMatchObject([{ seconds: 30, target: { seconds: 45 } }]);
});
