import { expect, test } from 'vitest';
import { standAt } from '../src/figure/basePoses.js';
import { getDistance, offsetPoint, solveTwoBones } from '../src/figure/geometry.js';
import { holdPose, plantFoot } from '../src/figure/poses.js';
import { createTimeline } from '../src/figure/timeline.js';

const STANDING = standAt(0);
const CROUCHING = { ...STANDING, root: [0, -60] };

test.each([1, -1])('two bones that bend in direction %i end at the target', bendDirection => {
    const [upperAngle, lowerAngle] = solveTwoBones([0, 0], [20, 50], [43, 42], bendDirection);

    const end = offsetPoint(offsetPoint([0, 0], upperAngle, 43), lowerAngle, 42);
    expect(getDistance(end, [20, 50])).toBeCloseTo(0);
});

test('two bones point straight at a target that is out of reach', () => {
    expect(solveTwoBones([0, 0], [0, 200], [43, 42], 1)).toEqual([90, 90]);
});

test('a loop lasts for its moves and its holds', () => {
    const { duration } = createTimeline({ moveSeconds: 1, poses: [STANDING, holdPose(CROUCHING, 3)] });

    expect(duration).toBe(5);
});

test('the figure stays in a held pose', () => {
    const { getSkeleton } = createTimeline({ moveSeconds: 1, poses: [STANDING, holdPose(CROUCHING, 3)] });

    expect(getSkeleton(3.9).hip).toEqual([0, -60]);
});

test('a foot leaves the mat to take a step', () => {
    const poses = [CROUCHING, { ...CROUCHING, nearLeg: plantFoot(50) }];

    const [, y] = createTimeline({ moveSeconds: 1, poses }).getSkeleton(0.5).nearLeg.contact;
    expect(y).toBeLessThan(-10);
});
