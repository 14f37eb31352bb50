// The vocabulary of the demonstrations. A pose is `{ root, torso, nearArm, farArm, nearLeg, farLeg }`,
// where a far limb defaults to the near one. A limb is given by its angles, or by a target that it reaches.
// A pose in which nothing touches a surface has `isAirborne`.

const BALL_HEIGHT = 3.5;
const WRIST_HEIGHT = 3;
const RELAXED_ANKLE_ANGLE = -65;
const NECK_LEAN_ANGLE = 5;

export const SEAT_Y = -42;

export const aimTorso = (
    lumbarAngle,
    chestAngle = lumbarAngle,
    headAngle = chestAngle,
    neckAngle = (chestAngle + headAngle) / 2 + NECK_LEAN_ANGLE,
) => ({ lumbarAngle, chestAngle, neckAngle, headAngle });

export const aimArm = (upperArmAngle, forearmAngle, handAngle = forearmAngle) => ({
    angles: [upperArmAngle, forearmAngle],
    endAngle: handAngle,
    toeBend: 0,
});

export const aimLeg = (
    thighAngle,
    shinAngle,
    footAngle = shinAngle + RELAXED_ANKLE_ANGLE,
    toeAngle = footAngle,
) => ({ angles: [thighAngle, shinAngle], endAngle: footAngle, toeBend: toeAngle - footAngle });

/** Puts the wrist, or the ball of the foot, at `target`. `endAngle` is the hand's or the foot's. */
export const reachPoint = (target, endAngle) => ({ target, endAngle, toeBend: 0 });

export const plantHand = (x, surfaceY = 0) => reachPoint([x, surfaceY - WRIST_HEIGHT], 2);

/** The ball of the foot rests at `x` with the toes flat; `footAngle` raises the heel. */
export const plantFoot = (x, footAngle = 0, surfaceY = 0) => ({
    target: [x, surfaceY - BALL_HEIGHT],
    endAngle: footAngle,
    toeBend: -footAngle,
    isStep: true,
});

export const addFarLimbs = pose => ({ farArm: pose.nearArm, farLeg: pose.nearLeg, ...pose });

export const swapSides = pose => {
    const { nearArm, farArm, nearLeg, farLeg } = addFarLimbs(pose);
    return { ...pose, nearArm: farArm, farArm: nearArm, nearLeg: farLeg, farLeg: nearLeg };
};

/** Returns `poses`, followed by the same movement on the other side. */
export const alternateSides = poses => [...poses, ...poses.map(swapSides)];

/** Marks a keyframe that the movement passes through without slowing down. */
export const passThrough = pose => ({ ...pose, isPassing: true });

/** Sets the seconds that the figure holds `pose` before it moves on. */
export const holdPose = (pose, holdSeconds) => ({ ...pose, holdSeconds });
