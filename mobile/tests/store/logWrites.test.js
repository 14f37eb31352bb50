import { synchronize } from '../../src/store/sync';
import { addLog, changeLog, correctLog, removeLog } from '../../src/store/training/logActions';
import { selectRejectedLog } from '../../src/store/training/logSelectors';
import {
    selectBadges,
    selectLastPerformance,
    selectLogById,
    selectPersonalBests,
} from '../../src/store/training/selectors';
import { selectFailedWrites } from '../../src/store/writeQueue';
import { setUpFakeApi } from '../support/fakeApi';
import { createSignedInServices, launchStore } from '../support/phone';

const api = setUpFakeApi();

const STORED_BEST = {
    exerciseId: 'squat',
    weightKg: 60,
    achievedAt: '2026-01-05T18:00:00.000Z',
    logId: 'older-than-the-snapshot',
    previous: null,
};
const personalBests = [
    { ...STORED_BEST, metric: 'maxWeight', value: 60 },
    { ...STORED_BEST, metric: 'maxReps', value: 5 },
];

let services;
let store;

beforeEach(async () => {
    services = await createSignedInServices(api, { collections: { personalBests } });
    store = await launchStore(services);
    services.networkMonitor.setOnline(false);
});

const buildSets = (weightKg, exerciseId = 'squat') => [
    { exerciseId, exerciseName: 'Squat', reps: 5, weightKg },
];

const queueLog = async (sets, date = '2026-06-10') => {
    const fields = { title: 'Legs', startedAt: `${date}T18:00:00.000Z`, durationSec: 600, sets };
    const id = await store.dispatch(addLog(fields));
    return selectLogById(store.getState(), id);
};

const getAchievements = (exerciseId = 'squat') => ({
    bestWeight: selectPersonalBests(store.getState()).find(
        best => best.exerciseId === exerciseId && best.metric === 'maxWeight',
    )?.value,
    badgeValues: selectBadges(store.getState()).map(badge => badge.value),
});

describe('bests while offline', () => {
    test('a heavier log sets the best and earns its badge', async () => {
        await queueLog(buildSets(65));

        expect(getAchievements()).toEqual({ bestWeight: 65, badgeValues: [65] });
    });

    test('the first log of an exercise is a baseline', async () => {
        await queueLog(buildSets(20, 'row'));

        expect(getAchievements('row')).toEqual({ bestWeight: 20, badgeValues: [] });
    });

    test('deleting a mistaken 650 kg restores the best and removes the badge', async () => {
        await store.dispatch(removeLog(await queueLog(buildSets(650))));

        expect(getAchievements()).toEqual({ bestWeight: 60, badgeValues: [] });
    });

    test('deleting a mistaken log awards the badge that it had hidden', async () => {
        const mistakenLog = await queueLog(buildSets(650));
        await queueLog(buildSets(65), '2026-06-12');

        await store.dispatch(removeLog(mistakenLog));

        expect(getAchievements()).toEqual({ bestWeight: 65, badgeValues: [65] });
    });

    test('correcting a weight corrects the best and the badge', async () => {
        await store.dispatch(changeLog({ ...(await queueLog(buildSets(650))), sets: buildSets(65) }));

        expect(getAchievements()).toEqual({ bestWeight: 65, badgeValues: [65] });
    });

    test('adding a note to a log that was since beaten keeps its badge', async () => {
        const log = await queueLog(buildSets(65));
        await queueLog(buildSets(70), '2026-06-12');

        await store.dispatch(changeLog({ ...log, note: 'Felt light' }));

        expect(getAchievements()).toEqual({ bestWeight: 70, badgeValues: [65, 70] });
    });

    test('a backdated log does not become the last performance', async () => {
        const latestLog = await queueLog(buildSets(50), '2026-06-12');
        await queueLog(buildSets(40), '2026-06-01');

        expect(selectLastPerformance(store.getState(), 'squat').logId).toBe(latestLog.id);
    });
});

test('correcting a rejected log keeps its later edits, which do not undo the correction', async () => {
    await store.dispatch(changeLog({ ...(await queueLog(buildSets(650))), effort: 8 }));
    await api.stubResponse('POST', '/logs', { status: 400, body: { message: 'Too heavy' }, times: 1 });
    services.networkMonitor.setOnline(true);
    await store.dispatch(synchronize());
    const [{ id: failedWriteId }] = selectFailedWrites(store.getState());

    const rejectedLog = selectRejectedLog(store.getState(), failedWriteId);
    await store.dispatch(correctLog({ ...rejectedLog, sets: buildSets(65) }, failedWriteId));
    await store.dispatch(synchronize());

    expect((await api.getState()).collections.logs).toMatchObject([{ effort: 8, sets: [{ weightKg: 65 }] }]);
});
