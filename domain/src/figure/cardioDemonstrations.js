import { HANGING_ARM, OVERHEAD_REACH, SQUAT, STAND, standAt, SWINGING_ARMS, TIPTOE } from './basePoses.js';
import { aimArm, aimLeg, aimTorso, alternateSides, holdPose, passThrough, plantFoot } from './poses.js';

const BENT_ARM = aimArm(96, 8);
const GUARD_ARM = aimArm(62, -70);
const STANDING = standAt(0);

const liftNearLeg = nearLeg => ({ ...STANDING, nearLeg, farLeg: STANDING.nearLeg });

const FLIGHT = passThrough({
    isAirborne: true,
    root: [2, -100.5],
    torso: aimTorso(-87, -88, -89),
    nearArm: BENT_ARM,
    nearLeg: aimLeg(78, 104, 32, 18),
});

/** Running on the spot, with `liftedLeg` at the top of each stride. */
const defineRun = (liftedLeg, moveSeconds) => ({
    moveSeconds,
    hasFists: true,
    poses: alternateSides([
        FLIGHT,
        {
            ...SWINGING_ARMS,
            root: [0, -93.8],
            torso: FLIGHT.torso,
            nearLeg: liftedLeg,
            farLeg: aimLeg(80, 102, 14, 0),
        },
    ]),
});

const BOXING_STANCE = {
    root: [0, -86],
    torso: aimTorso(-86, -84, -84),
    nearArm: GUARD_ARM,
    farArm: GUARD_ARM,
    nearLeg: plantFoot(-22, 25),
    farLeg: plantFoot(38),
};
const PUNCH = { ...BOXING_STANCE, root: [3, -86], torso: aimTorso(-82, -80, -84) };
const PUNCHING_ARM = aimArm(0, -8);

const KICK_CHAMBER = passThrough({ ...liftNearLeg(aimLeg(0, 100, 45)), nearArm: GUARD_ARM });

export default {
    marchInPlace: {
        moveSeconds: 0.36,
        hasFists: true,
        poses: alternateSides([
            { ...STANDING, nearArm: BENT_ARM },
            { ...liftNearLeg(aimLeg(22, 102, 22)), ...SWINGING_ARMS },
        ]),
    },
    jogInPlace: defineRun(aimLeg(42, 134, 62), 0.2),
    buttKick: defineRun(aimLeg(92, 230, 165), 0.22),
    highKnees: defineRun(aimLeg(-6, 98, 28, 20), 0.2),
    pogoHop: {
        rootJoint: 'ball',
        moveSeconds: 0.26,
        hasFists: true,
        poses: [
            { ...STAND, nearArm: aimArm(104, 32), nearLeg: aimLeg(74, 106, 12, 0) },
            {
                ...STAND,
                isAirborne: true,
                root: [12.5, -17],
                nearArm: aimArm(98, 12),
                nearLeg: aimLeg(88, 94, 44, 34),
            },
        ],
    },
    shadowBoxing: {
        moveSeconds: 0.26,
        hasFists: true,
        stillIndex: 3,
        poses: [
            holdPose(BOXING_STANCE, 0.35),
            { ...PUNCH, farArm: PUNCHING_ARM },
            BOXING_STANCE,
            { ...PUNCH, nearArm: PUNCHING_ARM, nearLeg: plantFoot(-22, 42) },
        ],
    },
    frontKick: {
        moveSeconds: 0.32,
        hasFists: true,
        stillIndex: 2,
        poses: alternateSides([
            holdPose({ ...STANDING, nearArm: GUARD_ARM }, 0.2),
            KICK_CHAMBER,
            { ...liftNearLeg(aimLeg(-2, 5, -50)), torso: aimTorso(-101, -98, -90), nearArm: GUARD_ARM },
            KICK_CHAMBER,
        ]),
    },
    kneeDrive: {
        moveSeconds: 0.55,
        hasFists: true,
        stillIndex: 0,
        poses: [
            {
                ...liftNearLeg(plantFoot(-58, 55)),
                root: [-12, -84],
                torso: aimTorso(-62, -64, -74),
                nearArm: aimArm(-42, -50),
            },
            {
                ...liftNearLeg(aimLeg(-10, 105, 45)),
                root: [0, -91],
                torso: aimTorso(-88, -80, -84),
                nearArm: aimArm(72, -5),
            },
        ],
    },
    squatToReach: {
        rootJoint: 'ball',
        moveSeconds: 0.9,
        poses: [
            { ...SQUAT, nearArm: aimArm(72, 66) },
            { ...TIPTOE, ...OVERHEAD_REACH },
        ],
    },
    suitcaseMarch: {
        moveSeconds: 0.7,
        equipment: 'kettlebell',
        stillIndex: 3,
        poses: alternateSides([STANDING, liftNearLeg(aimLeg(4, 96, 12))]).map(pose => ({
            ...pose,

            nearArm: HANGING_ARM,
            farArm: HANGING_ARM,
        })),
    },
};
