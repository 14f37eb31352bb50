import {
    BRIDGE_START,
    BRIDGE_TOP,
    HANGING_ARM,
    HINGE,
    leanOnToes,
    OVERHEAD_REACH,
    SQUAT,
    STAND,
    SUPINE,
} from './basePoses.js';
import { listLungePoses } from './legDemonstrations.js';
import { aimArm, aimLeg, aimTorso, alternateSides, holdPose, passThrough, reachPoint } from './poses.js';

const UPRIGHT_SQUAT = { ...SQUAT, torso: aimTorso(-55, -66, -86, -70) };
const RACK = { ...STAND, nearArm: aimArm(62, -80, -88) };
const RACK_SQUAT = { ...UPRIGHT_SQUAT, nearArm: aimArm(58, -82, -88) };
const PRESS = { ...STAND, ...OVERHEAD_REACH };
const LOCKOUT = holdPose({ ...STAND, nearArm: aimArm(80, 76) }, 0.3);
const BENT_OVER = { ...HINGE, torso: aimTorso(-30, -32, -42), nearLeg: aimLeg(64, 98, 0) };
const SWING_MIDPOINT = passThrough({
    ...STAND,
    torso: aimTorso(-72, -74, -84),
    nearArm: aimArm(84, 82),
    nearLeg: aimLeg(78, 96, 0),
});

const GRIPPED_ON_FLOOR = reachPoint([126, -10], 90);
const DUMBBELL_PLANK = { ...leanOnToes(21.6), nearArm: GRIPPED_ON_FLOOR, farArm: GRIPPED_ON_FLOOR };

const defineStandingLift = (equipment, poses, fields) => ({
    rootJoint: 'ball',
    moveSeconds: 1.3,
    equipment,
    poses,
    ...fields,
});

export default {
    gobletSquat: defineStandingLift('kettlebell', [
        holdPose({ ...STAND, nearArm: aimArm(88, -56, -55) }, 0.2),
        { ...UPRIGHT_SQUAT, nearArm: aimArm(76, -62, -55) },
    ]),
    dumbbellSquat: defineStandingLift('dumbbells', [holdPose(RACK, 0.2), RACK_SQUAT]),
    dumbbellLunge: {
        moveSeconds: 0.75,
        equipment: 'dumbbells',
        stillIndex: 2,
        poses: listLungePoses(0).map(pose => ({ ...pose, nearArm: HANGING_ARM, farArm: HANGING_ARM })),
    },
    bandDeadlift: defineStandingLift('band', [LOCKOUT, { ...HINGE, nearLeg: aimLeg(56, 100, 0) }]),
    kettlebellDeadlift: defineStandingLift('swingingKettlebell', [
        LOCKOUT,
        {
            ...HINGE,
            torso: aimTorso(-16, -15, -30),
            nearArm: aimArm(98, 96, 90),
            nearLeg: aimLeg(38, 104, 0),
        },
    ]),
    romanianDeadlift: defineStandingLift('dumbbellEnds', [LOCKOUT, { ...HINGE, nearArm: aimArm(108, 106) }]),
    weightedBridge: {
        rootJoint: 'shoulder',
        moveSeconds: 1.1,
        equipment: 'dumbbellEnds',
        poses: [
            { ...BRIDGE_START, nearArm: reachPoint([-3, -24], -35) },
            holdPose({ ...BRIDGE_TOP, nearArm: reachPoint([-14.5, -44], -60) }, 0.6),
        ],
    },
    bentOverRow: defineStandingLift(
        'dumbbells',
        [{ ...BENT_OVER, nearArm: HANGING_ARM }, holdPose({ ...BENT_OVER, nearArm: aimArm(186, 90) }, 0.3)],
        { moveSeconds: 1 },
    ),
    plankRow: {
        rootJoint: 'ball',
        moveSeconds: 0.9,
        equipment: 'dumbbells',
        poses: alternateSides([
            holdPose(DUMBBELL_PLANK, 0.2),
            holdPose({ ...DUMBBELL_PLANK, nearArm: reachPoint([103, -48], 85) }, 0.2),
        ]),
    },
    overheadPress: defineStandingLift('dumbbells', [holdPose(RACK, 0.2), holdPose(PRESS, 0.2)]),
    floorPress: {
        moveSeconds: 1.1,
        equipment: 'dumbbells',
        poses: [
            holdPose({ ...SUPINE, nearArm: aimArm(9, -90) }, 0.2),
            holdPose({ ...SUPINE, nearArm: aimArm(-84, -90) }, 0.2),
        ],
    },
    bicepsCurl: defineStandingLift('dumbbellEnds', [
        STAND,
        holdPose({ ...STAND, nearArm: aimArm(84, -48) }, 0.3),
    ]),
    tricepsKickback: defineStandingLift(
        'dumbbells',
        [
            { ...BENT_OVER, nearArm: aimArm(172, 88) },
            holdPose({ ...BENT_OVER, nearArm: aimArm(176, 174) }, 0.4),
        ],
        { moveSeconds: 0.9 },
    ),
    kettlebellSwing: defineStandingLift(
        'swingingKettlebell',
        [
            {
                ...HINGE,
                torso: aimTorso(-25, -26, -42),
                nearArm: aimArm(130, 130, 138),
                nearLeg: aimLeg(58, 98, 0),
            },
            SWING_MIDPOINT,
            { ...STAND, torso: aimTorso(-92, -94, -90), nearArm: aimArm(10, 6) },
            SWING_MIDPOINT,
        ],
        { moveSeconds: 0.42, stillIndex: 2 },
    ),
    thruster: defineStandingLift('dumbbells', [RACK_SQUAT, passThrough(RACK), PRESS, passThrough(RACK)], {
        moveSeconds: 0.7,
        stillIndex: 2,
    }),
};
