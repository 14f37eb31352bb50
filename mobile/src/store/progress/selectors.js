import { createSelector } from '@reduxjs/toolkit';
import { createCollectionSelectors } from '../records';
import { goals, measurements, photos } from './collections';

export const { selectAll: selectMeasurements, selectById: selectMeasurementById } =
    createCollectionSelectors(measurements);
export const { selectAll: selectPhotos, selectById: selectPhotoById } = createCollectionSelectors(photos);

const { selectAll: selectUnorderedGoals } = createCollectionSelectors(goals);

/** Newest first, as stored: without progress. */
export const selectStoredGoals = createSelector([selectUnorderedGoals], allGoals =>
    [...allGoals].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1)),
);

/** The target of the newest steps goal that is not abandoned, or null without one. */
export const selectStepTarget = state =>
    selectStoredGoals(state).find(goal => goal.type === 'steps' && goal.status !== 'abandoned')
        ?.targetValue ?? null;
