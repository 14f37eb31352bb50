import { leanOnKnees, leanOnToes, STAND } from './basePoses.js';
import { aimArm, aimLeg, aimTorso, holdPose, plantFoot, plantHand, reachPoint, SEAT_Y } from './poses.js';

/** A push-up from `top` to `bottom`, with the hands at `nearArm` throughout. */
const definePushUp = (nearArm, top, bottom, fields) => ({
    rootJoint: 'ball',
    moveSeconds: 1.1,
    poses: [holdPose({ ...top, nearArm }, 0.2), { ...bottom, nearArm }],
    ...fields,
});

const leanFromSeat = inclineAngle => ({ ...leanOnToes(inclineAngle, 84), root: [0, SEAT_Y - 3.5] });

const DIP_TOP = {
    root: [14, -48.6],
    torso: aimTorso(-97, -95, -90),
    nearArm: plantHand(-7, SEAT_Y),
    nearLeg: plantFoot(82),
};

const PRONE = {
    root: [0, -10],
    torso: aimTorso(-2, -2, 0, -2),
    nearArm: aimArm(13, 3, 0),
    nearLeg: aimLeg(176, 179, 158),
};

const SEATED = { root: [0, -11], torso: aimTorso(-84, -86, -90), nearLeg: aimLeg(-6, 10, -72) };

export default {
    wallPushUp: definePushUp(reachPoint([75, -126], -88), leanOnToes(76, 0), leanOnToes(66, 0), {
        furniture: { kind: 'wall', x: 78, direction: -1 },
    }),
    kneePushUp: definePushUp(plantHand(79), leanOnKnees(35), leanOnKnees(12), {
        rootJoint: 'knee',
        stillIndex: 0,
    }),
    inclinePushUp: definePushUp(plantHand(120, SEAT_Y), leanOnToes(37.8, 58), leanOnToes(25, 58), {
        furniture: { kind: 'chair', x: 117, direction: -1 },
        stillIndex: 0,
    }),
    pushUp: definePushUp(plantHand(125), leanOnToes(18.4), leanOnToes(3.5)),
    pikePushUp: definePushUp(
        plantHand(92),
        { ...leanOnToes(63.5, 42), torso: aimTorso(54, 54, 50) },
        { ...leanOnToes(43, 58), torso: aimTorso(42, 42, 38) },
    ),
    declinePushUp: definePushUp(plantHand(127), leanFromSeat(0), leanFromSeat(-11), {
        furniture: { kind: 'chair', x: 14, direction: 1 },
        stillIndex: 0,
    }),
    chairDip: {
        moveSeconds: 1.1,
        furniture: { kind: 'chair', x: 0, direction: 1 },
        poses: [holdPose(DIP_TOP, 0.2), { ...DIP_TOP, root: [14, -27], torso: aimTorso(-92, -88, -88) }],
    },
    superman: {
        moveSeconds: 1,
        poses: [
            holdPose(PRONE, 0.3),
            holdPose(
                {
                    ...PRONE,
                    torso: aimTorso(-10, -26, -32),
                    nearArm: aimArm(4, -6),
                    nearLeg: aimLeg(191, 193, 168),
                },
                1,
            ),
        ],
    },
    seatedBandRow: {
        moveSeconds: 1.1,
        equipment: 'band',
        poses: [
            { ...SEATED, nearArm: aimArm(34, 26) },
            holdPose({ ...SEATED, torso: aimTorso(-92, -94, -90), nearArm: aimArm(128, 16) }, 0.4),
        ],
    },
    bandCurl: {
        rootJoint: 'ball',
        moveSeconds: 1.1,
        equipment: 'band',
        poses: [STAND, holdPose({ ...STAND, nearArm: aimArm(84, -45) }, 0.3)],
    },
};
