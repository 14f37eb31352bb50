import { describe, expect, test } from 'vitest';
import {
    countSets,
    estimateMinutes,
    getRestSeconds,
    groupBlockIndexes,
    shortenBlocks,
} from '../src/workouts.js';

const CATEGORIES = {
    squat: 'strength',
    lunge: 'strength',
    jacks: 'cardio',
    climber: 'cardio',
    plank: 'core',
};
const getCategory = exerciseId => CATEGORIES[exerciseId];

const SQUAT = { exerciseId: 'squat', format: 'sets', sets: 4, reps: 10 };
const LUNGE = { exerciseId: 'lunge', format: 'sets', sets: 3, reps: 12, perSide: true };
const CLIMBER = { exerciseId: 'climber', format: 'emom', rounds: 10, reps: 20 };
const PLANK = { exerciseId: 'plank', format: 'timed', sets: 3, seconds: 45 };
const WARM_UP = { exerciseId: 'jacks', format: 'timed', sets: 1, seconds: 60, isWarmUp: true };
const BLOCKS = [WARM_UP, SQUAT, LUNGE, CLIMBER, PLANK];

describe('estimateMinutes', () => {
    test('an EMOM takes a minute a round, plus the time to set up', () => {
        expect(estimateMinutes([CLIMBER])).toBe(11);
    });

    test('a timed block takes its work and its rest', () => {
        expect(estimateMinutes([{ ...PLANK, sets: 4, seconds: 40, restSeconds: 30 }])).toBe(5);
    });

    test('work per side counts twice', () => {
        const block = { ...PLANK, sets: 5, seconds: 60, restSeconds: 0 };

        expect(estimateMinutes([{ ...block, perSide: true }]) - estimateMinutes([block])).toBe(5);
    });
});

describe('getRestSeconds', () => {
    test('a rest of 0 is kept', () => {
        expect(getRestSeconds({ ...SQUAT, restSeconds: 0 })).toBe(0);
    });

    test('a circuit rests less by default than straight sets', () => {
        expect([getRestSeconds({ ...SQUAT, circuitId: 'a' }), getRestSeconds(SQUAT)]).toEqual([15, 60]);
    });
});

test('only adjacent blocks with one circuitId form a group', () => {
    const blocks = ['a', 'a', null, null, 'a'].map(circuitId => ({ ...SQUAT, circuitId }));

    expect(groupBlockIndexes(blocks)).toEqual([[0, 1], [2], [3], [4]]);
});

describe('shortenBlocks', () => {
    test.each([10, 15, 20])('fits %i minutes and uses most of them', minutes => {
        const estimate = estimateMinutes(shortenBlocks(BLOCKS, minutes, getCategory));

        expect(estimate).toBeLessThanOrEqual(minutes);
        expect(estimate).toBeGreaterThanOrEqual(minutes - 2);
    });

    test('a workout that fits is unchanged', () => {
        expect(shortenBlocks([SQUAT], 20, getCategory)).toEqual([SQUAT]);
    });

    test('sets and rounds go before any exercise does', () => {
        expect(shortenBlocks(BLOCKS, 10, getCategory)).toHaveLength(BLOCKS.length);
    });

    test('the warm-up, strength, cardio and core each keep a set, even past the limit', () => {
        const blocks = shortenBlocks(BLOCKS, 1, getCategory);

        expect(blocks.map(block => [block.exerciseId, countSets(block)])).toEqual([
            ['jacks', 1],
            ['squat', 1],
            ['climber', 1],
            ['plank', 1],
        ]);
    });

    test('the blocks of a circuit lose rounds together', () => {
        const circuit = [SQUAT, PLANK].map(block => ({ ...block, sets: 10, circuitId: 'a' }));

        expect(shortenBlocks(circuit, 10, getCategory).map(countSets)).toEqual([5, 5]);
    });
});
