import { listItems } from '../../backend/tests/support/responses.js';
import { addLog } from '../../backend/tests/support/training.js';
import { freezeClock, logSets, scheduleWorkout, SQUAT } from '../support/player.js';
import { test } from './fixtures.js';

const scheduleLegsAndCore = async server => {
    const coach = await server.createCoach();
    const exercises = await listItems(coach, '/exercises?limit=200');
    const getId = name => exercises.find(exercise => exercise.name === name).id;
    const blocks = [
        { exerciseId: getId('Goblet squat'), format: 'sets', sets: 4, reps: 10 },
        {
            exerciseId: getId('Reverse lunge'),
            format: 'sets',
            sets: 1,
            reps: 12,
            perSide: true,
            circuitId: 'a',
            notes: 'Slow on the way down. Hold a chair if your knee wobbles.',
        },
        { exerciseId: getId('Glute bridge'), format: 'sets', sets: 1, reps: 15, circuitId: 'a' },
        { exerciseId: getId('Mountain climber'), format: 'emom', rounds: 10, reps: 20 },
        { exerciseId: getId('Plank'), format: 'timed', sets: 3, seconds: 45 },
    ];
    const client = await scheduleWorkout(server, blocks, { coach });
    await addLog(client, {
        startedAt: new Date(Date.now() - 3 * 86_400_000).toISOString(),
        sets: [14, 16, 18, 18].map(weightKg => ({ exerciseId: blocks[0].exerciseId, weightKg, reps: 10 })),
    });
    return client;
};

test('a whole workout', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await scheduleLegsAndCore(server));
    await phone.tap(/^Today at/i);
    await capture(phone, 'workout-preview');
    await phone.openTab('15 min');
    await capture(phone, 'workout-preview-shortened');
    await phone.openTab('Full');
    await phone.setAirplaneMode(true);
    const advanceClock = await freezeClock(phone);
    await phone.tap('Start workout');
    await capture(phone, 'player-start');
    await advanceClock(234);
    await logSets(phone, [1, 2]);
    await advanceClock(18);
    await capture(phone, 'player-sets');
    await phone.fill('Set 3 weight', '2000');
    await capture(phone, 'player-set-error');
    await phone.fill('Set 3 weight', '20');
    await phone.tap('Swap');
    await capture(phone, 'player-swap');
    await phone.tap('Back');
    await logSets(phone, [3, 4]);
    await capture(phone, 'player-circuit');
    await phone.tap('All exercises');
    await capture(phone, 'player-all-exercises');
    await phone.tap('Close');
    await logSets(phone, [1, 1]);
    await advanceClock(15);
    await capture(phone, 'player-emom-ready');
    await phone.tap('Edit rounds');
    await capture(phone, 'player-edit-rounds');
    await phone.tap('Close');
    await phone.tap('Start timer');
    await advanceClock(202);
    await capture(phone, 'player-emom');
    await advanceClock(398);
    await phone.getByRole('heading', 'Plank').waitFor();
    await phone.tap('Start timer');
    await advanceClock(17);
    await capture(phone, 'player-timed');
    await advanceClock(40);
    await capture(phone, 'player-timed-rest');
    await advanceClock(143);
    await capture(phone, 'player-complete');
    await phone.tap('Finish workout');
    await capture(phone, 'summary-pending');
    await phone.setAirplaneMode(false);
    await phone.tap(/How did it feel/);
    await phone.getByRole('radio', 'Effort 7').click();
    await capture(phone, 'summary-effort');
    await phone.tap('Save');
    await capture(phone, 'summary');
});

test('leaving early', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await scheduleWorkout(server, [SQUAT]));
    await phone.tap('Start workout');
    await phone.tap('Log set 1');
    await phone.tap('Leave workout');
    await capture(phone, 'player-leave');
    await phone.tap(/Finish later/);
    await capture(phone, 'today-resume');
    await phone.tap('Discard');
    await capture(phone, 'player-discard');
    await phone.tap('Keep it');
    await phone.tap('Resume');
    await phone.tap('Finish');
    await capture(phone, 'player-finish-early');
    await phone.tap('Finish and save');
    await capture(phone, 'summary-no-best');
    await phone.tap('Done');
    await capture(phone, 'today-done');
});
