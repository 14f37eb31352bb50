// Each `find…Faults` function returns descriptions of what is physically wrong in a demonstration.
import { getDistance, offsetPoint, unwrapAngle } from '../../src/figure/geometry.js';
import { listPlacements } from '../../src/figure/placements.js';
import { SEAT_Y } from '../../src/figure/poses.js';
import { LIMBS } from '../../src/figure/skeleton.js';
import { createTimeline } from '../../src/figure/timeline.js';

const FRAMES_PER_MOVE = 24;
// In figure units, about a centimetre each.
const SURFACE_TOLERANCE = 1;
const SLIDE_TOLERANCE = 0.75;
const SEAT = { depth: 44, thickness: 5 };

/** Returns `{ from, to, frames }` for each move between two keyframes. */
const listMoves = demonstration => {
    const { keyframes, getSkeleton } = createTimeline(demonstration);
    return keyframes.map((from, index) => ({
        from,
        to: keyframes[(index + 1) % keyframes.length],
        frames: Array.from({ length: FRAMES_PER_MOVE }, (_, frameIndex) =>
            getSkeleton(from.departureTime + (demonstration.moveSeconds * frameIndex) / FRAMES_PER_MOVE),
        ),
    }));
};

/** Returns the first fault of each name that `findFrameFaults` reports as `[name, description]`. */
const collectFaults = (demonstration, findFrameFaults) => {
    const faultsByName = new Map();
    listMoves(demonstration).forEach((move, moveIndex) => {
        for (const [name, description] of move.frames.flatMap(frame => findFrameFaults(frame, move))) {
            if (!faultsByName.has(name)) {
                faultsByName.set(name, `${name} ${description} after poses[${moveIndex}]`);
            }
        }
    });
    return [...faultsByName.values()];
};

const WEIGHT_RADII = { kettlebell: 7.8, dumbbell: 5, dumbbellEnd: 7 };
const HANDLE_TO_BELL = 16.3;

const listWeightCircles = (skeleton, equipment) =>
    listPlacements(skeleton, { equipment })
        .filter(({ part }) => WEIGHT_RADII[part])
        .map(({ part, x, y, angle }) => [
            part,
            offsetPoint([x, y], angle, 0, part === 'kettlebell' ? HANDLE_TO_BELL : 0),
            WEIGHT_RADII[part],
        ]);

/** Approximates the body with circles: `[name, centre, radius]`. */
const listBodyCircles = (skeleton, { equipment, hasFists = Boolean(equipment) }) => [
    ...listWeightCircles(skeleton, equipment),
    ['hip', skeleton.hip, 10],
    ['waist', skeleton.waist, 8.6],
    ['shoulder', skeleton.shoulder, 9],
    ['head', offsetPoint(skeleton.head, skeleton.headAngle, 8.5), 10],
    ...['nearArm', 'farArm'].flatMap(name => {
        const { middle, end, endAngle } = skeleton[name];
        return [
            [`${name} elbow`, middle, 3.8],
            [`${name} wrist`, end, 2.5],
            [`${name} fingers`, offsetPoint(end, endAngle, hasFists ? 6 : 13), hasFists ? 3.6 : 1.7],
        ];
    }),
    ...['nearLeg', 'farLeg'].flatMap(name => {
        const { middle, end, contact, endAngle, toeAngle } = skeleton[name];
        return [
            [`${name} knee`, middle, 5.7],
            [`${name} heel`, offsetPoint(end, endAngle, -4, 5.5), 2],
            [`${name} ball`, contact, 3.5],
            [`${name} toes`, offsetPoint(contact, toeAngle, 6, 1.5), 2],
        ];
    }),
];

const getFurnitureDistance = ([x, y], furniture) => {
    const distanceInFront = (x - furniture.x) * furniture.direction;
    if (furniture.kind === 'wall') {
        return distanceInFront;
    }
    return Math.hypot(
        Math.max(distanceInFront, 0, -SEAT.depth - distanceInFront),
        Math.max(SEAT_Y - y, 0, y - SEAT_Y - SEAT.thickness),
    );
};

/** The distance from `point` to the mat, the seat or the wall, whichever is nearest. */
const getSurfaceDistance = (point, { furniture }) =>
    Math.min(-point[1], furniture ? getFurnitureDistance(point, furniture) : Infinity);

export const findCollisionFaults = demonstration =>
    collectFaults(demonstration, frame =>
        listBodyCircles(frame, demonstration)
            .map(([name, centre, radius]) => [name, radius - getSurfaceDistance(centre, demonstration)])
            .filter(([, depth]) => !(depth <= SURFACE_TOLERANCE))
            .map(([name, depth]) => [name, `is ${depth.toFixed(1)} inside a surface`]),
    );

/** Something touches a surface in every keyframe that is not airborne. */
export const findSupportFaults = demonstration =>
    listMoves(demonstration).flatMap(({ from }, index) => {
        const isSupported = listBodyCircles(from.skeleton, demonstration).some(
            ([, centre, radius]) => getSurfaceDistance(centre, demonstration) - radius <= SURFACE_TOLERANCE,
        );
        return isSupported || from.pose.isAirborne ? [] : [`poses[${index}] touches no surface`];
    });

const MAX_CONTACT_HEIGHT = 4.5;
const MIN_STEP_LENGTH = 20;

/** A hand or foot on a surface at both ends of a move stays where it is, unless it takes a step. */
export const findSlideFaults = demonstration =>
    collectFaults(demonstration, (frame, { from, to }) =>
        Object.keys(LIMBS).flatMap(name => {
            const [start, end] = [from, to].map(
                ({ pose, skeleton }) => pose[name].target ?? skeleton[name].contact,
            );
            const isPlanted =
                [start, end].every(point => getSurfaceDistance(point, demonstration) <= MAX_CONTACT_HEIGHT) &&
                getDistance(start, end) < MIN_STEP_LENGTH;
            const distance = getDistance(start, frame[name].contact);
            return isPlanted && distance > SLIDE_TOLERANCE ? [[name, `slides ${distance.toFixed(1)}`]] : [];
        }),
    );

/** Returns `[name, angle, min, max]` in degrees from the neutral standing position; flexion is positive. */
const listJointAngles = skeleton => [
    ['spine', skeleton.chestAngle - skeleton.lumbarAngle, -30, 45],
    ['neck', skeleton.neckAngle - skeleton.chestAngle, -35, 50],
    ['head', skeleton.headAngle - skeleton.neckAngle, -30, 30],
    ...['nearArm', 'farArm'].flatMap(name => {
        const { upperAngle, lowerAngle, endAngle } = skeleton[name];
        return [
            [`${name} shoulder`, skeleton.chestAngle + 180 - upperAngle, -80, 190],
            [`${name} elbow`, upperAngle - lowerAngle, 0, 155],
            [`${name} wrist`, endAngle - lowerAngle, -100, 70],
        ];
    }),
    ...['nearLeg', 'farLeg'].flatMap(name => {
        const { upperAngle, lowerAngle, endAngle, toeAngle } = skeleton[name];
        return [
            [`${name} hip`, skeleton.lumbarAngle + 180 - upperAngle, -40, 160],
            [`${name} knee`, lowerAngle - upperAngle, 0, 150],
            [`${name} ankle`, lowerAngle - 90 - endAngle, -70, 40],
            [`${name} toes`, endAngle - toeAngle, 0, 95],
        ];
    }),
];

const ANGLE_TOLERANCE = 0.01;

export const findJointFaults = demonstration =>
    collectFaults(demonstration, frame =>
        listJointAngles(frame).flatMap(([name, angle, min, max]) => {
            const bend = unwrapAngle(angle, (min + max) / 2);
            const isInRange = bend >= min - ANGLE_TOLERANCE && bend <= max + ANGLE_TOLERANCE;
            return isInRange ? [] : [[name, `bends ${bend.toFixed(0)}°, outside ${min}° to ${max}°`]];
        }),
    );
