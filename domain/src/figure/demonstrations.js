import abs from './absDemonstrations.js';
import cardio from './cardioDemonstrations.js';
import conditioning from './conditioningDemonstrations.js';
import legs from './legDemonstrations.js';
import planks from './plankDemonstrations.js';
import upperBody from './upperBodyDemonstrations.js';
import weights from './weightDemonstrations.js';

/**
 * @typedef {object} Demonstration
 * @property {object[]} poses The keyframes of the loop; see poses.js.
 * @property {number} moveSeconds The time from one keyframe to the next.
 * @property {'hip' | 'shoulder' | 'knee' | 'ball'} [rootJoint] The joint at each pose's `root`. Default: hip.
 * @property {number} [stillIndex] The keyframe that lists draw. Default: 1.
 * @property {'dumbbells' | 'dumbbellEnds' | 'kettlebell' | 'swingingKettlebell' | 'band'} [equipment]
 * @property {boolean} [hasFists] Implied by `equipment`.
 * @property {{ kind: 'chair' | 'wall', x: number, direction: 1 | -1 }} [furniture] `x` is its front, and
 *     `direction` is 1 when it faces right.
 */

/** @type {Map<string, Demonstration>} By an exercise's `demonstrationKey`. */
export const DEMONSTRATIONS = new Map(
    Object.entries({ ...legs, ...upperBody, ...weights, ...cardio, ...conditioning, ...planks, ...abs }),
);
