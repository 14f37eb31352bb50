import { ALL_FOURS, HIGH_PLANK, leanOnKnees, leanOnToes } from './basePoses.js';
import { solveTwoBones } from './geometry.js';
import {
    addFarLimbs,
    aimArm,
    aimLeg,
    aimTorso,
    alternateSides,
    holdPose,
    passThrough,
    plantFoot,
    plantHand,
} from './poses.js';
import { solveSkeleton } from './skeleton.js';

const PLANTED_ALL_FOURS = { ...ALL_FOURS, nearArm: plantHand(49), nearLeg: plantFoot(-42.4, 80) };

const FOREARM_PLANK = {
    root: [135.4, -35],
    torso: aimTorso(-7.8, -7.8, -12),
    nearArm: aimArm(90, 1, 0),
    nearLeg: plantFoot(0, 76),
};
const STRAIGHT_LEG_PLANK = { ...FOREARM_PLANK, nearLeg: aimLeg(172.2, 172.2, 76, 0) };

const TORSO_AND_ARM_LENGTHS = [51, 56.8];

/** A high plank whose legs are raised to `inclineAngle`, with the torso at the angle that keeps the arms straight. */
const pikeHips = (inclineAngle, footAngle) => {
    const pose = { ...leanOnToes(inclineAngle, footAngle), nearArm: HIGH_PLANK.nearArm };
    const { hip } = solveSkeleton(addFarLimbs(pose), 'ball');
    const [torsoAngle] = solveTwoBones(hip, pose.nearArm.target, TORSO_AND_ARM_LENGTHS, 1);
    return { ...pose, torso: aimTorso(torsoAngle) };
};

const PIKE_PATH = [pikeHips(30, 64), pikeHips(39, 54), pikeHips(45, 46)].map(passThrough);

export default {
    catCow: {
        moveSeconds: 1.6,
        poses: [
            holdPose({ ...PLANTED_ALL_FOURS, torso: aimTorso(2, -24.5, -48) }, 0.5),
            holdPose({ ...PLANTED_ALL_FOURS, torso: aimTorso(-35, 5, 48) }, 0.5),
        ],
    },
    birdDog: {
        moveSeconds: 1.1,
        stillIndex: 3,
        poses: alternateSides([
            ALL_FOURS,
            holdPose(
                {
                    ...ALL_FOURS,
                    nearArm: aimArm(-4, -6),
                    farArm: ALL_FOURS.nearArm,
                    farLeg: aimLeg(180, 184, 110, 85),
                },
                0.8,
            ),
        ]),
    },
    bearHold: {
        moveSeconds: 0.8,
        poses: [
            holdPose({ ...PLANTED_ALL_FOURS, root: [0, -48.8] }, 0.4),
            holdPose({ ...PLANTED_ALL_FOURS, root: [-1, -58], torso: aimTorso(-2, -2, -6) }, 4),
        ],
    },
    kneePlank: {
        rootJoint: 'knee',
        moveSeconds: 1.1,
        hasFists: true,
        poses: [
            { ...leanOnKnees(33), torso: aimTorso(-6.5, -6.5, -14), nearArm: plantHand(115.3) },
            holdPose({ ...leanOnKnees(18.2), nearArm: plantHand(115.3) }, 4),
        ],
    },
    highPlank: {
        moveSeconds: 1,
        poses: [
            holdPose({ ...HIGH_PLANK, root: [71.5, -37.5], torso: aimTorso(-25, -25, -26) }, 0.3),
            holdPose(HIGH_PLANK, 4),
        ],
    },
    plank: {
        rootJoint: 'shoulder',
        moveSeconds: 0.9,
        hasFists: true,
        poses: [
            holdPose({ ...FOREARM_PLANK, torso: aimTorso(-12, -16, -16), nearLeg: plantFoot(0, 93) }, 0.3),
            holdPose(FOREARM_PLANK, 5),
        ],
    },
    plankLegLift: {
        rootJoint: 'shoulder',
        moveSeconds: 0.8,
        hasFists: true,
        poses: alternateSides([
            STRAIGHT_LEG_PLANK,
            holdPose(
                { ...STRAIGHT_LEG_PLANK, nearLeg: aimLeg(192, 193, 118), farLeg: STRAIGHT_LEG_PLANK.nearLeg },
                0.4,
            ),
        ]),
    },
    plankToPike: {
        rootJoint: 'ball',
        moveSeconds: 0.38,
        stillIndex: 3,
        poses: [
            holdPose(pikeHips(18.4, 76), 0.4),
            ...PIKE_PATH,
            holdPose(pikeHips(48.2, 40), 0.6),
            ...[...PIKE_PATH].reverse(),
        ],
    },
};
