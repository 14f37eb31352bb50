import { selectDeviceValue } from '../deviceValues';
import { getActiveSetIndex, getGroup, getSet, listUpcomingSteps } from './steps';

export const SESSION_KEY = 'workoutSession';
export const MUTE_KEY = 'areCuesMuted';

export const selectWorkoutSession = state => selectDeviceValue(state, SESSION_KEY) ?? null;

export const selectAreCuesMuted = state => selectDeviceValue(state, MUTE_KEY) ?? false;

export const selectTimer = state => selectWorkoutSession(state)?.timer ?? null;

// The selectors below require a session.

export const selectBlockIndex = state => selectWorkoutSession(state).blockIndex;

export const selectBlock = (state, blockIndex = selectBlockIndex(state)) =>
    selectWorkoutSession(state).blocks[blockIndex];

export const selectSet = (state, step) => getSet(selectWorkoutSession(state), step);

export const selectActiveSetIndex = (state, blockIndex) => getActiveSetIndex(selectBlock(state, blockIndex));

export const selectIsInCircuit = state =>
    getGroup(selectWorkoutSession(state), selectBlockIndex(state)).length > 1;

/** True once every set is done or skipped. */
export const selectIsComplete = state => listUpcomingSteps(selectWorkoutSession(state)).length === 0;

export const selectNextExerciseName = state => {
    const session = selectWorkoutSession(state);
    const step = listUpcomingSteps(session).find(({ blockIndex }) => blockIndex !== session.blockIndex);
    return step ? session.blocks[step.blockIndex].exerciseName : null;
};
