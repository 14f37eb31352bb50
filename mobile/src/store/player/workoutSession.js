// The workout in progress is one JSON value. Its blocks hold their sets in the shape that a log stores,
// so a session needs nothing from the library once it has started.
import { DURATION_SECONDS_RANGE } from '@matside/domain/logs';
import { countSets, getRestSeconds } from '@matside/domain/workouts';

// A longer time without input is a break, and is left out of the duration.
const MAX_IDLE_MILLISECONDS = 90 * 60_000;

const getTarget = ({ format, reps = null, seconds = null, weightKg = null }) => {
    const isTimed = format === 'timed' || (format === 'emom' && !reps && Boolean(seconds));
    return { reps: isTimed ? null : reps, weightKg, seconds: isTimed ? seconds : null };
};

/** Prefills a set with its target. Where the target leaves a value open, the last performance supplies it. */
export const createSet = ({ exerciseId, exerciseName, target }, previousSets, previousIndex) => {
    const previous = previousSets[previousIndex] ?? null;
    const nearestPrevious = previous ?? previousSets.at(-1);
    return {
        exerciseId,
        exerciseName,
        target,
        previous,
        reps: target.seconds ? null : (target.reps ?? nearestPrevious?.reps ?? null),
        weightKg: target.weightKg ?? nearestPrevious?.weightKg ?? null,
        seconds: target.seconds,
        hasEditedWeight: false,
        isDone: false,
    };
};

const createBlock = (block, { exerciseName, previousSets, firstPreviousIndex }) => {
    const exercise = { exerciseId: block.exerciseId, exerciseName, target: getTarget(block) };
    return {
        ...exercise,
        format: block.format,
        perSide: Boolean(block.perSide),
        isWarmUp: Boolean(block.isWarmUp),
        notes: block.notes ?? null,
        circuitId: block.circuitId ?? null,
        restSeconds: getRestSeconds(block),
        isSkipped: false,
        sets: Array.from({ length: countSets(block) }, (_, index) =>
            createSet(exercise, previousSets, firstPreviousIndex + index),
        ),
    };
};

/**
 * @param {object} options
 * @param {object} options.log The fields of the log that are known at the start, including its `id`.
 * @param {object[]} options.blocks The workout's blocks, shortened if the user is short on time.
 * @param {(exerciseId) => string} options.getExerciseName
 * @param {(exerciseId) => object[]} options.getPreviousSets
 */
export const createWorkoutSession = ({
    log,
    videoKey = null,
    blocks,
    getExerciseName,
    getPreviousSets,
    now,
}) => {
    // An exercise can be in several blocks, such as the warm-up and the main work.
    const setCountsByExerciseId = {};
    const sessionBlocks = blocks.map(block => {
        const firstPreviousIndex = setCountsByExerciseId[block.exerciseId] ?? 0;
        setCountsByExerciseId[block.exerciseId] = firstPreviousIndex + countSets(block);
        return createBlock(block, {
            exerciseName: getExerciseName(block.exerciseId),
            previousSets: getPreviousSets(block.exerciseId),
            firstPreviousIndex,
        });
    });
    return {
        log,
        videoKey,
        blocks: sessionBlocks,
        blockIndex: 0,
        timer: null,
        stopwatch: { elapsedMilliseconds: 0, runningSince: now },
    };
};

export const readStopwatch = ({ elapsedMilliseconds, runningSince }, now) => {
    const runningMilliseconds = runningSince === null ? 0 : Math.max(0, now - runningSince);
    return elapsedMilliseconds + (runningMilliseconds > MAX_IDLE_MILLISECONDS ? 0 : runningMilliseconds);
};

const listLogSets = (blocks, isIncluded) =>
    blocks.flatMap((block, blockIndex) =>
        block.sets
            .filter(isIncluded)
            .map(({ exerciseId, exerciseName, reps, weightKg, seconds, target }) => ({
                exerciseId,
                exerciseName,
                blockIndex,
                reps: reps ?? 0,
                weightKg,
                seconds,
                target,
            })),
    );

/** Every set, done or not, in the shape that a log stores. */
export const listPlannedSets = session => listLogSets(session.blocks, () => true);

export const toLog = (session, now) => ({
    ...session.log,
    durationSec: Math.min(
        DURATION_SECONDS_RANGE.max,
        Math.floor(readStopwatch(session.stopwatch, now) / 1000),
    ),
    sets: listLogSets(session.blocks, set => set.isDone),
});
