import { advanceTime } from '../../src/store/player/sessionChanges';
import { createWorkoutSession } from '../../src/store/player/workoutSession';

export const SQUAT = { exerciseId: 'squat', format: 'sets', sets: 3, reps: 10 };
export const PUSH_UP = { exerciseId: 'pushUp', format: 'sets', sets: 2, reps: 12 };
export const CLIMBER = { exerciseId: 'climber', format: 'emom', rounds: 10, reps: 20 };
export const PLANK = { exerciseId: 'plank', format: 'timed', sets: 2, seconds: 45, restSeconds: 30 };

/** Starts a session at time 0. Exercises are named by their id. */
export const buildSession = (blocks, previousSetsByExerciseId = {}) =>
    createWorkoutSession({
        log: { id: 'log', title: 'Legs & Core', startedAt: new Date(0).toISOString() },
        blocks,
        getExerciseName: exerciseId => exerciseId,
        getPreviousSets: exerciseId => previousSetsByExerciseId[exerciseId] ?? [],
        now: 0,
    });

/** Applies `change` as the store does, at `options.second` from the start. */
export const applyChange = (session, change, { second = 0, ...options } = {}) => {
    const now = second * 1000;
    return change(advanceTime(session, { now }), { ...options, now, serverNow: now });
};
