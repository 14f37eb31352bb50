// The figure faces right when it stands, and the top of the mat is y = 0.
import { offsetPoint, solveTwoBones, subtractPoints } from './geometry.js';

const LENGTHS = { lumbar: 23, waistToShoulder: 28, waistToNeck: 30, neck: 13 };

// A limb's contact is the joint that rests on a surface: the wrist, or the ball of the foot.
const ARM = { base: 'shoulder', boneLengths: [31, 26], bendDirection: -1, contactOffset: [0, 0] };
const LEG = { base: 'hip', boneLengths: [43, 42], bendDirection: 1, contactOffset: [12.5, 4] };

export const LIMBS = { nearArm: ARM, farArm: ARM, nearLeg: LEG, farLeg: LEG };

const solveBoneAngles = ({ boneLengths, bendDirection, contactOffset }, base, { target, endAngle }) => {
    const end = subtractPoints(target, offsetPoint([0, 0], endAngle, ...contactOffset));
    return solveTwoBones(base, end, boneLengths, bendDirection);
};

/** `middle` is the elbow or knee, and `end` the wrist or ankle. `endAngle` is the hand's or foot's. */
const solveLimb = (limb, base, limbPose) => {
    const [upperAngle, lowerAngle] = limbPose.angles ?? solveBoneAngles(limb, base, limbPose);
    const { endAngle, toeBend } = limbPose;
    const middle = offsetPoint(base, upperAngle, limb.boneLengths[0]);
    const end = offsetPoint(middle, lowerAngle, limb.boneLengths[1]);
    const contact = offsetPoint(end, endAngle, ...limb.contactOffset);
    return { base, middle, end, contact, upperAngle, lowerAngle, endAngle, toeAngle: endAngle + toeBend };
};

const solveTorso = (hip, { lumbarAngle, chestAngle, neckAngle }) => {
    const waist = offsetPoint(hip, lumbarAngle, LENGTHS.lumbar);
    const neckBase = offsetPoint(waist, chestAngle, LENGTHS.waistToNeck);
    return {
        hip,
        waist,
        shoulder: offsetPoint(waist, chestAngle, LENGTHS.waistToShoulder),
        neckBase,
        head: offsetPoint(neckBase, neckAngle, LENGTHS.neck),
    };
};

// The position of each possible root joint relative to the hip. The last two need a near leg given by angles.
const ROOT_OFFSETS = {
    hip: () => [0, 0],
    shoulder: pose => solveTorso([0, 0], pose.torso).shoulder,
    knee: pose => solveLimb(LEG, [0, 0], pose.nearLeg).middle,
    ball: pose => solveLimb(LEG, [0, 0], pose.nearLeg).contact,
};

/** Returns the joint positions and segment angles of `pose`, whose `root` is the position of `rootJoint`. */
export const solveSkeleton = (pose, rootJoint) => {
    const joints = solveTorso(subtractPoints(pose.root, ROOT_OFFSETS[rootJoint](pose)), pose.torso);
    const limbs = Object.entries(LIMBS).map(([name, limb]) => [
        name,
        solveLimb(limb, joints[limb.base], pose[name]),
    ]);
    return { ...pose.torso, ...joints, ...Object.fromEntries(limbs) };
};
