import {
    HIGH_PLANK,
    LUNGE,
    OVERHEAD_REACH,
    SPLIT_STANCE,
    SQUAT,
    STAND,
    standAt,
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
    swapSides,
} from './poses.js';

const TAKE_OFF = passThrough({ ...TIPTOE, nearArm: aimArm(20, -5), nearLeg: aimLeg(80, 100, 30, 0) });

const SPLIT_TAKE_OFF = passThrough({ ...LUNGE, root: [-41, -78], farLeg: SPLIT_STANCE.farLeg });
const SPLIT_FLIGHT = passThrough({
    ...SPLIT_STANCE,
    isAirborne: true,
    root: [-40, -110],
    nearArm: aimArm(92, 5),
    nearLeg: reachPoint([-38, -22], 40),
    farLeg: reachPoint([-38, -22], 40),
});

// The hips are a little higher than in a held plank, so that a knee can pass under them.
const RAISED_PLANK = { ...HIGH_PLANK, root: [79, -49.5], torso: aimTorso(-14, -9.5, -16) };

const CLIMBER_PLANK = { ...HIGH_PLANK, root: [76.4, -54.5], torso: aimTorso(-8, -3, -12) };

const BURPEE_STAND = standAt(71.5);
const CROUCH = { ...HIGH_PLANK, root: [66, -61], torso: aimTorso(-3, 6.5, -10), nearLeg: plantFoot(84, 52) };
const ONE_FOOT_BACK = {
    ...HIGH_PLANK,
    root: [74, -57],
    torso: aimTorso(-4, -1, -14),
    farLeg: plantFoot(84, 70),
};
const FEET_IN_FLIGHT = passThrough({
    ...HIGH_PLANK,
    root: [75, -68],
    torso: aimTorso(7, 12, 0),
    nearLeg: reachPoint([38, -20], 72),
});
const BURPEE_TAKE_OFF = passThrough({
    ...BURPEE_STAND,
    root: [71, -94],
    torso: aimTorso(-78, -80, -86),
    nearArm: aimArm(35, 20),
    nearLeg: plantFoot(84, 30),
});

export default {
    squatJump: {
        rootJoint: 'ball',
        moveSeconds: 0.3,
        stillIndex: 2,
        poses: [
            holdPose({ ...SQUAT, nearArm: aimArm(140, 128), nearLeg: aimLeg(25, 118, 0) }, 0.35),
            TAKE_OFF,
            {
                ...STAND,
                isAirborne: true,
                root: [12.5, -26],
                nearArm: aimArm(-22, -52),
                nearLeg: aimLeg(88, 96, 52, 44),
            },
            TAKE_OFF,
        ],
    },
    splitJump: {
        moveSeconds: 0.22,
        hasFists: true,
        poses: alternateSides([
            holdPose(LUNGE, 0.25),
            SPLIT_TAKE_OFF,
            SPLIT_FLIGHT,
            swapSides(SPLIT_TAKE_OFF),
        ]),
    },
    mountainClimber: {
        moveSeconds: 0.32,
        stillIndex: 0,
        poses: alternateSides([
            { ...CLIMBER_PLANK, nearLeg: aimLeg(38, 172, 96, 70), farLeg: CLIMBER_PLANK.nearLeg },
            CLIMBER_PLANK,
        ]),
    },
    stepBackBurpee: {
        moveSeconds: 0.65,
        stillIndex: 2,
        poses: [
            holdPose(BURPEE_STAND, 0.3),
            CROUCH,
            ONE_FOOT_BACK,
            holdPose(RAISED_PLANK, 0.4),
            ONE_FOOT_BACK,
            CROUCH,
        ],
    },
    burpee: {
        moveSeconds: 0.32,
        stillIndex: 0,
        poses: [
            holdPose(CROUCH, 0.1),
            FEET_IN_FLIGHT,
            holdPose(HIGH_PLANK, 0.3),
            FEET_IN_FLIGHT,
            holdPose(CROUCH, 0.1),
            BURPEE_TAKE_OFF,
            {
                ...BURPEE_STAND,
                ...OVERHEAD_REACH,
                isAirborne: true,
                root: [74, -116],
                nearLeg: reachPoint([80, -20], 50),
            },
            BURPEE_TAKE_OFF,
        ],
    },
};
