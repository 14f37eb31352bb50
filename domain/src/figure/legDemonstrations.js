import {
    ALL_FOURS,
    BRIDGE_START,
    BRIDGE_TOP,
    HANGING_ARM,
    HINGE,
    LUNGE,
    SPLIT_STANCE,
    SQUAT,
    STAND,
    standAt,
    SWINGING_ARMS,
    TIPTOE,
} from './basePoses.js';
import {
    aimArm,
    aimLeg,
    aimTorso,
    alternateSides,
    holdPose,
    passThrough,
    plantFoot,
    reachPoint,
    SEAT_Y,
} from './poses.js';

const STRIDE = passThrough({ ...SPLIT_STANCE, root: [-39, -74], farLeg: plantFoot(-92, 64) });

/** The keyframes of a lunge on each leg, from standing with the ankles at `x`. */
export const listLungePoses = x => alternateSides([holdPose(standAt(x), 0.2), STRIDE, LUNGE, STRIDE]);

const WALL_SIT = { ...standAt(0), root: [-43, -51], torso: aimTorso(-90), nearArm: aimArm(3, 0) };

const STEP_UP_START = {
    ...SWINGING_ARMS,
    root: [-3, -91.5],
    torso: aimTorso(-72, -76, -86),
    nearLeg: plantFoot(46, 0, SEAT_Y),
    farLeg: plantFoot(3),
};

const BULGARIAN_TOP = {
    ...standAt(0),
    root: [-22, -88],
    torso: aimTorso(-80, -84, -88),
    farLeg: reachPoint([-98, -46.5], 150),
};

export default {
    halfSquat: {
        rootJoint: 'ball',
        moveSeconds: 1.1,
        poses: [STAND, { ...SQUAT, torso: aimTorso(-60, -66, -84), nearLeg: aimLeg(48, 112, 0) }],
    },
    chairSquat: {
        rootJoint: 'ball',
        moveSeconds: 1.4,
        furniture: { kind: 'chair', x: -17, direction: 1 },
        poses: [
            STAND,
            holdPose({ ...SQUAT, torso: aimTorso(-54, -62, -84), nearLeg: aimLeg(7, 108, 0) }, 0.3),
        ],
    },
    bodyweightSquat: { rootJoint: 'ball', moveSeconds: 1.3, poses: [holdPose(STAND, 0.2), SQUAT] },
    wallSit: {
        moveSeconds: 1.3,
        furniture: { kind: 'wall', x: -54.5, direction: 1 },
        poses: [{ ...WALL_SIT, root: [-43, -79], nearArm: aimArm(84, 72) }, holdPose(WALL_SIT, 4)],
    },
    splitSquat: { stillIndex: 0, moveSeconds: 1.2, hasFists: true, poses: [SPLIT_STANCE, LUNGE] },
    reverseLunge: { moveSeconds: 0.7, hasFists: true, stillIndex: 2, poses: listLungePoses(0) },
    forwardLunge: { moveSeconds: 0.7, hasFists: true, stillIndex: 6, poses: listLungePoses(-104.5) },
    stepUp: {
        moveSeconds: 1.3,
        hasFists: true,
        stillIndex: 0,
        furniture: { kind: 'chair', x: 22, direction: -1 },
        poses: [
            holdPose(STEP_UP_START, 0.3),
            holdPose(
                {
                    ...standAt(0),
                    root: [32, -134.3],
                    nearLeg: STEP_UP_START.nearLeg,
                    farLeg: reachPoint([8, -54], 50),
                },
                0.2,
            ),
        ],
    },
    bulgarianSplitSquat: {
        moveSeconds: 1.3,
        hasFists: true,
        furniture: { kind: 'chair', x: -86, direction: 1 },
        poses: [
            BULGARIAN_TOP,
            { ...BULGARIAN_TOP, root: [-35, -58], torso: aimTorso(-72, -78, -86), nearArm: aimArm(70, -45) },
        ],
    },
    gluteBridge: {
        rootJoint: 'shoulder',
        moveSeconds: 1.1,
        poses: [BRIDGE_START, holdPose(BRIDGE_TOP, 0.6)],
    },
    singleLegBridge: {
        rootJoint: 'shoulder',
        moveSeconds: 1.1,
        poses: [
            { ...BRIDGE_START, farLeg: BRIDGE_START.nearLeg, nearLeg: aimLeg(-56, -54) },
            holdPose({ ...BRIDGE_TOP, farLeg: BRIDGE_START.nearLeg, nearLeg: aimLeg(-36, -34) }, 0.5),
        ],
    },
    donkeyKick: {
        moveSeconds: 0.9,
        poses: [
            ALL_FOURS,
            holdPose({ ...ALL_FOURS, farLeg: ALL_FOURS.nearLeg, nearLeg: aimLeg(180, 272, 184) }, 0.3),
        ],
    },
    goodMorning: {
        rootJoint: 'ball',
        moveSeconds: 1.4,
        poses: [
            { ...STAND, nearArm: aimArm(84, -62, -85) },
            { ...HINGE, nearArm: aimArm(145, 4, -16) },
        ],
    },
    singleLegDeadlift: {
        rootJoint: 'ball',
        moveSeconds: 1.5,
        poses: [
            { ...STAND, farLeg: aimLeg(98, 138, 52, 25) },
            holdPose(
                {
                    ...STAND,
                    torso: aimTorso(-10, -12, -20),
                    nearArm: HANGING_ARM,
                    nearLeg: aimLeg(76, 94, 0),
                    farLeg: aimLeg(170, 173, 98),
                },
                0.3,
            ),
        ],
    },
    calfRaise: { rootJoint: 'ball', moveSeconds: 0.8, poses: [holdPose(STAND, 0.2), holdPose(TIPTOE, 0.5)] },
};
