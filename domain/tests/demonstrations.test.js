import { describe, expect, test } from 'vitest';
import { ALL_FOURS, STAND, standAt } from '../src/figure/basePoses.js';
import { DEMONSTRATIONS } from '../src/figure/demonstrations.js';
import { PALETTES } from '../src/figure/palettes.js';
import { aimLeg } from '../src/figure/poses.js';
import { createAnimatedScene, createStillScene } from '../src/figure/scenes.js';
import {
    findCollisionFaults,
    findJointFaults,
    findSlideFaults,
    findSupportFaults,
} from './support/poseFaults.js';

describe.each([...DEMONSTRATIONS])('%s', (_key, demonstration) => {
    test('passes through neither the mat nor the furniture', () => {
        expect(findCollisionFaults(demonstration)).toEqual([]);
    });

    test('keeps supporting hands and feet planted', () => {
        expect(findSlideFaults(demonstration)).toEqual([]);
    });

    test('floats only in a jump', () => {
        expect(findSupportFaults(demonstration)).toEqual([]);
    });

    test('keeps every joint in its range', () => {
        expect(findJointFaults(demonstration)).toEqual([]);
    });

    test('ends its loop where it starts', () => {
        for (const { samples } of createAnimatedScene(demonstration).tracks) {
            const [first, last] = [samples[0], samples.at(-1)];
            expect(Math.hypot(last.x - first.x, last.y - first.y)).toBeCloseTo(0);
        }
    });

    test('uses only colours that every palette has', () => {
        const colorNames = createStillScene(demonstration).shapes.map(shape => shape.colorName);

        for (const palette of Object.values(PALETTES)) {
            expect(colorNames.filter(name => !palette[name])).toEqual([]);
        }
    });
});

describe('an invalid pose is reported', () => {
    const defineLoop = (poses, rootJoint) => ({ poses, rootJoint, moveSeconds: 1 });

    test('a knee under the mat', () => {
        const faults = findCollisionFaults(defineLoop([ALL_FOURS, { ...ALL_FOURS, root: [0, -40] }]));

        expect(faults).toContainEqual(
            expect.stringMatching(/^nearLeg knee is .* inside a surface after poses\[0]/),
        );
    });

    test('a foot that is pulled off the mat', () => {
        const faults = findSlideFaults(defineLoop([standAt(0), { ...standAt(0), root: [0, -100] }]));

        expect(faults).toContainEqual(expect.stringMatching(/^nearLeg slides/));
    });

    test('a body that floats', () => {
        const faults = findSupportFaults(defineLoop([STAND, { ...STAND, root: [12.5, -20] }], 'ball'));

        expect(faults).toEqual(['poses[1] touches no surface']);
    });

    test('a knee that bends backward', () => {
        const faults = findJointFaults(
            defineLoop([STAND, { ...STAND, nearLeg: aimLeg(100, 80, 0) }], 'ball'),
        );

        expect(faults).toContainEqual(expect.stringMatching(/^nearLeg knee bends -/));
    });
});
