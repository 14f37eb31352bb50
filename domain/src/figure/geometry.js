// A point is `[x, y]`, with y growing downward. An angle is in degrees: 0 points right, 90 down.

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the point `along` units from `origin` in the direction `angle`, and `across` units clockwise of it. */
export const offsetPoint = ([x, y], angle, along, across = 0) => {
    const cosine = Math.cos(angle * RADIANS_PER_DEGREE);
    const sine = Math.sin(angle * RADIANS_PER_DEGREE);
    return [x + along * cosine - across * sine, y + along * sine + across * cosine];
};

export const addPoints = (first, second) => [first[0] + second[0], first[1] + second[1]];

export const subtractPoints = (first, second) => [first[0] - second[0], first[1] - second[1]];

export const getDistance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const getAngle = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS_PER_DEGREE;

/** Returns the angle equivalent to `angle` that is within 180 degrees of `referenceAngle`. */
export const unwrapAngle = (angle, referenceAngle) =>
    angle - 360 * Math.round((angle - referenceAngle) / 360);

export const interpolate = (from, to, fraction) => from + (to - from) * fraction;

export const interpolatePoint = (from, to, fraction) => [
    interpolate(from[0], to[0], fraction),
    interpolate(from[1], to[1], fraction),
];

/**
 * Two-bone inverse kinematics: returns the angles of two bones that lead from `base` to `target`.
 * `bendDirection` is 1 when the second bone turns clockwise from the first, and -1 otherwise.
 * Bones that cannot reach `target` point straight at it.
 */
export const solveTwoBones = (base, target, [upperLength, lowerLength], bendDirection) => {
    const distance = getDistance(base, target);
    const getDeviation = (adjacentLength, oppositeLength) => {
        const cosine =
            (adjacentLength ** 2 + distance ** 2 - oppositeLength ** 2) / (2 * adjacentLength * distance);
        return Math.acos(Math.max(-1, Math.min(1, cosine))) / RADIANS_PER_DEGREE;
    };
    const direction = getAngle(base, target);
    return [
        direction - bendDirection * getDeviation(upperLength, lowerLength),
        direction + bendDirection * getDeviation(lowerLength, upperLength),
    ];
};
