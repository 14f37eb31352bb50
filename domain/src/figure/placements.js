// A placement is `{ part, isFar, x, y, angle, stretch }`: where one part of artwork.js is drawn in a frame.
import { BAND_LENGTH } from './artwork.js';
import { addPoints, getAngle, getDistance, offsetPoint } from './geometry.js';

// A far limb is drawn a little up and to the right, so that it shows behind the near one.
const FAR_MIDDLE_OFFSET = [2.2, -0.6];
const FAR_END_OFFSET = [4.5, -1.2];

const WRIST_TO_GRIP = 5;
const ANKLE_TO_ARCH = [7, 7];

const placePart = (part, [x, y], angle, stretch = 1) => ({ part, x, y, angle, stretch, isFar: false });

const markFar = placements => placements.map(placement => ({ ...placement, isFar: true }));

const projectFarLimb = limb => {
    const middle = addPoints(limb.middle, FAR_MIDDLE_OFFSET);
    const end = addPoints(limb.end, FAR_END_OFFSET);
    return {
        ...limb,
        middle,
        end,
        contact: addPoints(limb.contact, FAR_END_OFFSET),
        upperAngle: getAngle(limb.base, middle),
        lowerAngle: getAngle(middle, end),
    };
};

const placeLeg = leg => [
    placePart('shin', leg.middle, leg.lowerAngle),
    placePart('thigh', leg.base, leg.upperAngle),
    placePart('toe', leg.contact, leg.toeAngle),
    placePart('foot', leg.end, leg.endAngle),
];

const placeArm = (arm, hasFists) => [
    placePart('upperArm', arm.base, arm.upperAngle),
    placePart('forearm', arm.middle, arm.lowerAngle),
    placePart(hasFists ? 'fist' : 'hand', arm.end, arm.endAngle),
];

const getGrip = arm => offsetPoint(arm.end, arm.endAngle, WRIST_TO_GRIP);

const placeBand = (arm, leg) => {
    const arch = offsetPoint(leg.end, leg.endAngle, ...ANKLE_TO_ARCH);
    const grip = getGrip(arm);
    return placePart('band', arch, getAngle(arch, grip), getDistance(arch, grip) / BAND_LENGTH);
};

// Each returns its placements by layer: `far`, `betweenLegs`, `underNearArm` or `overNearArm`.
const EQUIPMENT_LAYERS = {
    dumbbells: ({ nearArm, farArm }) => ({
        far: [placePart('dumbbell', getGrip(farArm), farArm.endAngle)],
        underNearArm: [placePart('dumbbell', getGrip(nearArm), nearArm.endAngle)],
    }),
    dumbbellEnds: ({ nearArm }) => ({ overNearArm: [placePart('dumbbellEnd', getGrip(nearArm), 0)] }),
    kettlebell: ({ nearArm }) => ({ underNearArm: [placePart('kettlebell', getGrip(nearArm), 0)] }),
    swingingKettlebell: ({ nearArm }) => ({
        betweenLegs: [placePart('kettlebell', getGrip(nearArm), nearArm.endAngle - 90)],
    }),
    band: ({ nearArm, farArm, nearLeg, farLeg }) => ({
        far: [placeBand(farArm, farLeg)],
        underNearArm: [placeBand(nearArm, nearLeg)],
    }),
};

/** Returns the placements of `skeleton` from back to front. Every frame of a demonstration has the same parts. */
export const listPlacements = (skeleton, { equipment, hasFists = Boolean(equipment) }) => {
    const farArm = projectFarLimb(skeleton.farArm);
    const farLeg = projectFarLimb(skeleton.farLeg);
    const {
        far = [],
        betweenLegs = [],
        underNearArm = [],
        overNearArm = [],
    } = equipment ? EQUIPMENT_LAYERS[equipment]({ ...skeleton, farArm, farLeg }) : {};
    return [
        ...markFar([...far, ...placeArm(farArm, hasFists), ...placeLeg(farLeg)]),
        placePart('neck', skeleton.neckBase, skeleton.neckAngle),
        placePart('lumbar', skeleton.hip, skeleton.lumbarAngle),
        placePart('chest', skeleton.waist, skeleton.chestAngle),
        ...betweenLegs,
        ...placeLeg(skeleton.nearLeg),
        placePart('head', skeleton.head, skeleton.headAngle + 90),
        ...underNearArm,
        ...placeArm(skeleton.nearArm, hasFists),
        ...overNearArm,
    ];
};
