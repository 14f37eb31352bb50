import { getDistance, interpolate, interpolatePoint, unwrapAngle } from './geometry.js';
import { addFarLimbs } from './poses.js';
import { LIMBS, solveSkeleton } from './skeleton.js';

const STEP_HEIGHT = 9;
const PASSING_SPEED = 1.2;

/** A cubic Hermite curve that starts and ends at rest, except at a passing keyframe. */
const ease = (fraction, from, to) => {
    const remainder = 1 - fraction;
    const startSpeed = from.isPassing ? PASSING_SPEED : 0;
    const endSpeed = to.isPassing ? PASSING_SPEED : 0;
    return (
        fraction ** 2 * (1 + 2 * remainder) +
        fraction * remainder * (startSpeed * remainder - endSpeed * fraction)
    );
};

// A limb swings by its angles when both keyframes give angles. Otherwise its contact travels in a line,
// which keeps a planted hand or foot in place, or in an arc when a foot steps to another position.
const interpolateLimb = (from, to, name, fraction) => {
    const [fromLimb, toLimb] = [from.pose[name], to.pose[name]];
    const endPose = {
        endAngle: interpolate(fromLimb.endAngle, toLimb.endAngle, fraction),
        toeBend: interpolate(fromLimb.toeBend, toLimb.toeBend, fraction),
    };
    if (fromLimb.angles && toLimb.angles) {
        return { ...endPose, angles: interpolatePoint(fromLimb.angles, toLimb.angles, fraction) };
    }
    const [x, y] = interpolatePoint(from.skeleton[name].contact, to.skeleton[name].contact, fraction);
    const isStep = fromLimb.isStep && toLimb.isStep && getDistance(fromLimb.target, toLimb.target) > 0;
    return { ...endPose, target: [x, isStep ? y - STEP_HEIGHT * Math.sin(Math.PI * fraction) : y] };
};

const interpolatePose = (from, to, fraction) => ({
    root: interpolatePoint(from.pose.root, to.pose.root, fraction),
    torso: Object.fromEntries(
        Object.entries(from.pose.torso).map(([name, angle]) => [
            name,
            interpolate(angle, unwrapAngle(to.pose.torso[name], angle), fraction),
        ]),
    ),
    ...Object.fromEntries(Object.keys(LIMBS).map(name => [name, interpolateLimb(from, to, name, fraction)])),
});

/**
 * Lays the poses of a demonstration out in time; the last one leads back to the first.
 * `getSkeleton(time)` takes the seconds since the start of the loop.
 */
export const createTimeline = ({ poses, moveSeconds, rootJoint = 'hip', stillIndex = 1 }) => {
    let duration = 0;
    const keyframes = poses.map(addFarLimbs).map(pose => {
        const startTime = duration;
        const departureTime = startTime + (pose.holdSeconds ?? 0);
        duration = departureTime + moveSeconds;
        return { pose, skeleton: solveSkeleton(pose, rootJoint), startTime, departureTime };
    });

    const getSkeleton = time => {
        const index = keyframes.filter(({ startTime }) => startTime <= time).length - 1;
        const [from, to] = [keyframes[index], keyframes[(index + 1) % keyframes.length]];
        const fraction = Math.max(0, (time - from.departureTime) / moveSeconds);
        return solveSkeleton(interpolatePose(from, to, ease(fraction, from.pose, to.pose)), rootJoint);
    };

    return { duration, keyframes, stillTime: keyframes[stillIndex].startTime, getSkeleton };
};
