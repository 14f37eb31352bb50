import { shortenBlocks } from '@matside/domain/workouts';
import { v4 as generateUuid } from 'uuid';
import { setDeviceValue } from '../deviceValues';
import { getCurrentTime } from '../time';
import { addLog } from '../training/logActions';
import { selectExerciseById, selectLastPerformance, selectWorkoutById } from '../training/selectors';
import { MUTE_KEY, selectWorkoutSession, SESSION_KEY } from './selectors';
import { advanceTime } from './sessionChanges';
import { createWorkoutSession, listPlannedSets, toLog } from './workoutSession';

const getExerciseLookups = state => ({
    getExerciseName: exerciseId => selectExerciseById(state, exerciseId)?.name ?? 'Exercise',
    getPreviousSets: exerciseId => selectLastPerformance(state, exerciseId)?.sets ?? [],
});

/** Returns the fields of a log of the scheduled workout `item`, with the sets that the player would prefill. */
export const buildPlannedLog = item => (_dispatch, getState) => {
    const { blocks = [], estMinutes } = selectWorkoutById(getState(), item.refId) ?? {};
    return {
        workoutId: item.refId,
        scheduledItemId: item.id,
        title: item.title,
        sets: listPlannedSets(createWorkoutSession({ blocks, ...getExerciseLookups(getState()) })),
        ...(estMinutes && { durationSec: estMinutes * 60 }),
    };
};

/** Replaces any workout in progress. With `shortenedToMinutes`, the blocks are trimmed to fit. */
export const startWorkoutSession =
    ({ workoutId, scheduledItemId = null, shortenedToMinutes = null }) =>
    (dispatch, getState, { services }) => {
        const state = getState();
        const { title, videoKey, blocks } = selectWorkoutById(state, workoutId);
        const getCategory = exerciseId => selectExerciseById(state, exerciseId)?.category;
        const startedAt = new Date(dispatch(getCurrentTime())).toISOString();
        const session = createWorkoutSession({
            // The id is fixed now, so finishing twice stores one log.
            log: { id: generateUuid(), workoutId, scheduledItemId, title, shortenedToMinutes, startedAt },
            videoKey,
            blocks: shortenedToMinutes ? shortenBlocks(blocks, shortenedToMinutes, getCategory) : blocks,
            ...getExerciseLookups(state),
            now: services.clock.now(),
        });
        return dispatch(setDeviceValue(SESSION_KEY, session));
    };

/** Applies a function of sessionChanges.js at the current time, and resolves when the result is persisted. */
export const changeWorkoutSession =
    (change, options) =>
    async (dispatch, getState, { services }) => {
        const session = selectWorkoutSession(getState());
        if (session) {
            const now = services.clock.now();
            const serverNow = dispatch(getCurrentTime());
            await dispatch(
                setDeviceValue(
                    SESSION_KEY,
                    change(advanceTime(session, { now }), { ...options, now, serverNow }),
                ),
            );
        }
    };

export const discardWorkoutSession =
    () =>
    async (dispatch, _getState, { services }) => {
        services.pushGateway.cancelTimerCues();
        await dispatch(setDeviceValue(SESSION_KEY, null));
    };

/** Queues the log of the sets that are done, ends the session, and resolves to the log's id. */
export const finishWorkoutSession =
    () =>
    async (dispatch, getState, { services }) => {
        const now = services.clock.now();
        const session = advanceTime(selectWorkoutSession(getState()), { now });
        const logId = await dispatch(addLog(toLog(session, now)));
        await dispatch(setDeviceValue(SESSION_KEY, null));
        return logId;
    };

export const setCuesMuted = isMuted => setDeviceValue(MUTE_KEY, isMuted);
