import { createSelector } from '@reduxjs/toolkit';
import { getCoverExerciseId } from '../../utils/trainingFormat';
import { selectWriteById, selectWrites } from '../writeQueue';
import { selectBadges, selectEnrollmentById, selectScheduledItemById, selectWorkoutById } from './selectors';

const NO_BADGES = [];

const selectBestBadgesByLogId = createSelector([selectBadges], badges => {
    const badgesByLogId = {};
    const bestBadges = badges.filter(({ kind }) => kind === 'personalBest');
    // The server's order differs from that of the phone's estimate, and a sync must not reorder them.
    for (const badge of bestBadges.sort((first, second) => (first.title < second.title ? -1 : 1))) {
        badgesByLogId[badge.logId] = [...(badgesByLogId[badge.logId] ?? []), badge];
    }
    return badgesByLogId;
});

export const selectLogBadges = (state, logId) => selectBestBadgesByLogId(state)[logId] ?? NO_BADGES;

export const selectLogCoverExerciseId = (state, log) =>
    getCoverExerciseId(selectWorkoutById(state, log.workoutId)) ?? log.sets[0]?.exerciseId;

/** Returns the enrollment whose scheduled workout the log completed, if it is still stored. */
export const selectLogEnrollment = (state, log) =>
    selectEnrollmentById(state, selectScheduledItemById(state, log.scheduledItemId)?.enrollmentId);

/** Returns the unsent edits of a log that were queued after its rejected write. */
export const selectLaterEdits = (state, failedWrite) =>
    selectWrites(state).filter(
        ({ type, payload, sequence, status }) =>
            type === 'updateLog' &&
            status !== 'acknowledged' &&
            payload.id === failedWrite.payload.id &&
            sequence > failedWrite.sequence,
    );

/** Returns the log of a rejected write, as the user last edited it. */
export const selectRejectedLog = (state, failedWriteId) => {
    const failedWrite = selectWriteById(state, failedWriteId);
    return failedWrite && (selectLaterEdits(state, failedWrite).at(-1) ?? failedWrite).payload;
};
