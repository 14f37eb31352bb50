import { describe, expect, test } from 'vitest';
import {
    changeBlockFormat,
    createBlock,
    moveBlock,
    removeBlock,
    toggleCircuitLink,
} from '../src/blockEditing.js';
import { validateBlock } from '../src/library.js';

/** "squat:A push:A plank" is a circuit of two blocks, then one block. */
const parseBlocks = text =>
    text.split(' ').map(entry => {
        const [exerciseId, circuitId = null] = entry.split(':');
        return { exerciseId, circuitId };
    });

const formatBlocks = blocks =>
    blocks
        .map(({ exerciseId, circuitId }) => (circuitId ? `${exerciseId}:${circuitId}` : exerciseId))
        .join(' ');

test.each([
    ['joins two blocks', 'squat push plank', 0, 'squat:A push:A plank'],
    ['merges two circuits', 'squat:A push:A row:B plank:B', 1, 'squat:A push:A row:A plank:A'],
    ['splits a circuit', 'squat:A push:A row:A plank:A', 1, 'squat:A push:A row:B plank:B'],
    ['does nothing on the last block', 'squat push', 1, 'squat push'],
])('toggling a link %s', (_name, blocks, index, expected) => {
    expect(formatBlocks(toggleCircuitLink(parseBlocks(blocks), index))).toBe(expected);
});

test.each([
    ['within its circuit stays in it', 'squat:A push:A plank', 0, 1, 'push:A squat:A plank'],
    ['into a circuit joins it', 'squat:A push:A plank', 2, 1, 'squat:A plank:A push:A'],
    ['away from its circuit leaves it', 'squat:A push:A row:A plank', 0, 3, 'push:A row:A plank squat'],
    ['next to a circuit stays outside', 'squat:A push:A plank', 2, 0, 'plank squat:A push:A'],
])('a block moved %s', (_name, blocks, fromIndex, toIndex, expected) => {
    expect(formatBlocks(moveBlock(parseBlocks(blocks), fromIndex, toIndex))).toBe(expected);
});

test('a circuit ends when one block is left', () => {
    expect(formatBlocks(removeBlock(parseBlocks('squat:A push:A plank'), 0))).toBe('push plank');
});

describe('changing the format', () => {
    const FORMATS = ['sets', 'timed', 'emom'];
    const block = createBlock({ id: 'squat', isTimed: false });

    test.each(FORMATS.flatMap(from => FORMATS.map(to => [from, to])))(
        'from %s to %s is valid',
        (from, to) => {
            expect(validateBlock(changeBlockFormat(changeBlockFormat(block, from), to), 'metric')).toEqual(
                {},
            );
        },
    );

    test('to timed keeps the sets and drops the reps', () => {
        expect(changeBlockFormat({ ...block, sets: 5 }, 'timed')).toMatchObject({ sets: 5, reps: null });
    });
});
