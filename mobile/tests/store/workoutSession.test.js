import {
    addSet,
    changeSet,
    completeSet,
    openBlock,
    reopenSet,
    resumeSession,
    skipBlock,
    suspendSession,
    swapExercise,
} from '../../src/store/player/sessionChanges';
import { getActiveSetIndex } from '../../src/store/player/steps';
import { toLog } from '../../src/store/player/workoutSession';
import { applyChange, buildSession, PUSH_UP, SQUAT } from '../support/workoutSession';

const FIRST_STEP = { blockIndex: 0, setIndex: 0 };

const logActiveSet = session => {
    const { blocks, blockIndex } = session;
    return applyChange(session, completeSet, {
        step: { blockIndex, setIndex: getActiveSetIndex(blocks[blockIndex]) },
    });
};

const logActiveSets = (session, count) => Array.from({ length: count }).reduce(logActiveSet, session);

const typeWeight = (session, setIndex, weightKg) =>
    applyChange(session, changeSet, {
        step: { blockIndex: 0, setIndex },
        values: { reps: 10, weightKg, seconds: null },
    });

const listWeights = (session, blockIndex = 0) => session.blocks[blockIndex].sets.map(set => set.weightKg);

describe('prefilled values', () => {
    const previousSets = { squat: [14, 16].map(weightKg => ({ weightKg, reps: 8 })) };

    test('the coach’s targets come first', () => {
        const session = buildSession([{ ...SQUAT, weightKg: 20 }], previousSets);

        expect(session.blocks[0].sets[0]).toMatchObject({ reps: 10, weightKg: 20 });
    });

    test('without a target weight, each set repeats the last performance', () => {
        expect(listWeights(buildSession([SQUAT], previousSets))).toEqual([14, 16, 16]);
    });

    test('a second block of one exercise continues through the last performance', () => {
        const block = { ...SQUAT, sets: 1 };

        expect(listWeights(buildSession([block, block], previousSets), 1)).toEqual([16]);
    });

    test('a typed weight carries over to later sets that have none of their own', () => {
        const session = typeWeight(typeWeight(buildSession([SQUAT]), 2, 24), 0, 18);

        expect(listWeights(logActiveSet(session))).toEqual([18, 18, 24]);
    });
});

describe('order', () => {
    test('the last set of a block opens the next block', () => {
        expect(logActiveSets(buildSession([SQUAT, PUSH_UP]), 3).blockIndex).toBe(1);
    });

    test('a circuit alternates set by set until its longest block is done', () => {
        const session = buildSession([SQUAT, PUSH_UP].map(block => ({ ...block, circuitId: 'a' })));

        expect([0, 1, 2, 3, 4].map(count => logActiveSets(session, count).blockIndex)).toEqual([
            0, 1, 0, 1, 0,
        ]);
    });

    test('a block that was passed over comes back at the end', () => {
        const session = applyChange(buildSession([SQUAT, PUSH_UP]), openBlock, { blockIndex: 1 });

        expect(logActiveSets(session, 2).blockIndex).toBe(0);
    });

    test('a skipped block does not come back', () => {
        const session = applyChange(buildSession([SQUAT, PUSH_UP]), skipBlock);

        expect(logActiveSets(session, 2).blockIndex).toBe(1);
    });
});

describe('changes', () => {
    test('an added set repeats the last one', () => {
        const session = applyChange(typeWeight(buildSession([SQUAT]), 2, 24), addSet);

        expect(listWeights(session)).toEqual([null, null, 24, 24]);
    });

    test('an undone set leaves the log', () => {
        const session = applyChange(logActiveSet(buildSession([SQUAT])), reopenSet, { step: FIRST_STEP });

        expect(toLog(session, 0).sets).toEqual([]);
    });

    test('a swap leaves the sets that are done with their exercise', () => {
        const swap = { exercise: { id: 'lunge', name: 'Lunge' }, previousSets: [] };
        const session = applyChange(logActiveSet(buildSession([SQUAT])), swapExercise, swap);

        expect(session.blocks[0].sets.map(set => set.exerciseId)).toEqual(['squat', 'lunge', 'lunge']);
    });

    test('a swap to a hold makes the block timed', () => {
        const swap = { exercise: { id: 'wallSit', name: 'Wall sit', isTimed: true }, previousSets: [] };

        expect(applyChange(buildSession([SQUAT]), swapExercise, swap).blocks[0]).toMatchObject({
            format: 'timed',
            target: { reps: null, seconds: 30 },
        });
    });
});

describe('the log', () => {
    test('holds the sets that are done, with their names and targets', () => {
        expect(toLog(logActiveSet(buildSession([SQUAT])), 0).sets).toEqual([
            {
                exerciseId: 'squat',
                exerciseName: 'squat',
                blockIndex: 0,
                reps: 10,
                weightKg: null,
                seconds: null,
                target: { reps: 10, weightKg: null, seconds: null },
            },
        ]);
    });

    test('leaves out the time away from the player', () => {
        const suspended = applyChange(buildSession([SQUAT]), suspendSession, { second: 100 });
        const resumed = applyChange(suspended, resumeSession, { second: 700 });

        expect(toLog(resumed, 720_000).durationSec).toBe(120);
    });

    test('starts anew when a workout with no set done is resumed the next day', () => {
        const suspended = applyChange(buildSession([SQUAT]), suspendSession, { second: 100 });
        const resumed = applyChange(suspended, resumeSession, { second: 86_400 });

        expect(toLog(resumed, 86_420_000)).toMatchObject({
            startedAt: '1970-01-02T00:00:00.000Z',
            durationSec: 20,
        });
    });

    test('leaves out a night during which the app was terminated', () => {
        const session = applyChange(buildSession([SQUAT]), completeSet, { step: FIRST_STEP, second: 100 });

        expect(toLog(session, 30 * 3_600_000).durationSec).toBe(100);
    });
});
