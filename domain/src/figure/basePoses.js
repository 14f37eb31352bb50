// Poses that several demonstrations share, each with the root joint that it assumes.
import { aimArm, aimLeg, aimTorso, plantFoot, plantHand } from './poses.js';

const UPRIGHT = aimTorso(-89, -91, -90, -82);
const RELAXED_ARM = aimArm(94, 82, 84);
export const HANGING_ARM = aimArm(91, 89);
// The head leans ahead of the arms, which would otherwise hide the face.
export const OVERHEAD_REACH = { torso: aimTorso(-89, -86, -86, -66), nearArm: aimArm(-93, -94) };
export const SWINGING_ARMS = { nearArm: aimArm(128, 52, 48), farArm: aimArm(58, -42, -48) };

// Root joint: ball.

export const STAND = {
    root: [12.5, -3.5],
    torso: UPRIGHT,
    nearArm: RELAXED_ARM,
    nearLeg: aimLeg(88, 92, 0),
};
export const TIPTOE = { ...STAND, nearLeg: aimLeg(90, 93, 38, 0) };
export const SQUAT = {
    ...STAND,
    torso: aimTorso(-48, -58, -84, -66),
    nearArm: aimArm(4, -1, -2),
    nearLeg: aimLeg(9, 121, 0),
};
export const HINGE = {
    ...STAND,
    torso: aimTorso(-20, -22, -36),
    nearArm: aimArm(102, 100),
    nearLeg: aimLeg(66, 94, 0),
};

/** A straight body that pivots on its toes, `inclineAngle` degrees above the horizontal. */
export const leanOnToes = (inclineAngle, footAngle = 76) => ({
    root: [0, -3.5],
    torso: aimTorso(-inclineAngle, -inclineAngle, -inclineAngle - 7),
    nearLeg: aimLeg(180 - inclineAngle, 180 - inclineAngle, footAngle, 0),
});

// Root joint: knee.

/** A body that is straight from the knees up, `inclineAngle` degrees above the horizontal. */
export const leanOnKnees = inclineAngle => ({
    root: [0, -5.7],
    torso: aimTorso(-inclineAngle, -inclineAngle, -inclineAngle - 4),
    nearLeg: aimLeg(180 - inclineAngle, 195, 80, 0),
});

// Root joint: hip.

/** Stands with the ankles at `x`. */
export const standAt = x => ({
    root: [x, -92.4],
    torso: UPRIGHT,
    nearArm: RELAXED_ARM,
    nearLeg: plantFoot(x + 12.5),
});

export const SPLIT_STANCE = {
    root: [-41, -79],
    torso: aimTorso(-82, -87, -89),
    nearArm: RELAXED_ARM,
    nearLeg: plantFoot(12.5),
    farLeg: plantFoot(-92, 58),
};
export const LUNGE = {
    ...SPLIT_STANCE,
    ...SWINGING_ARMS,
    root: [-39, -53],
    torso: aimTorso(-85, -88, -89, -80),
    farLeg: plantFoot(-92, 80),
};
export const ALL_FOURS = {
    root: [0, -48.7],
    torso: aimTorso(-12.5, -12.5, -14),
    nearArm: aimArm(90, 90, 2),
    nearLeg: aimLeg(90, 195.6, 80, 0),
};
export const HIGH_PLANK = {
    root: [81.4, -43.4],
    torso: aimTorso(-18.4, -18.4, -24),
    nearArm: plantHand(126),
    nearLeg: plantFoot(0, 76),
};

export const TABLETOP_LEG = aimLeg(-88, -2, -65);
export const SUPINE = {
    root: [0, -10],
    torso: aimTorso(-180),
    nearArm: aimArm(10, 3, 1),
    nearLeg: plantFoot(56),
};

// Root joint: shoulder.

export const BRIDGE_START = { ...SUPINE, root: [-51, -10] };
export const BRIDGE_TOP = { ...BRIDGE_START, torso: aimTorso(-207, -208, -176, -174) };
