import { countWeekWorkouts, evaluateGoal } from '@matside/domain/goals';
import { findLatestMeasurement, MEASUREMENT_TYPES } from '@matside/domain/measurements';
import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../account/selectors';
import { selectDeviceValue } from '../deviceValues';
import { selectToday } from '../environment';
import { selectStepCount } from '../health/selectors';
import { createCollectionSelectors } from '../records';
import { selectLogs } from '../training/selectors';
import { goals, measurements, photos } from './collections';

export const { selectAll: selectMeasurements, selectById: selectMeasurementById } =
    createCollectionSelectors(measurements);

/** The current measurement of each type that has one. */
export const selectLatestMeasurements = createSelector([selectMeasurements], allMeasurements =>
    MEASUREMENT_TYPES.map(type => findLatestMeasurement(allMeasurements, type)).filter(Boolean),
);

export const selectLatestMeasurement = (state, type) =>
    selectLatestMeasurements(state).find(measurement => measurement.type === type);

export const selectShownMeasurementType = state => selectDeviceValue(state, 'measurementType') ?? 'weight';

export const selectShownPose = state => selectDeviceValue(state, 'photoPose') ?? 'front';

const { selectAll: selectStoredGoals } = createCollectionSelectors(goals);

const selectWorkoutCount = createSelector([selectLogs, selectToday], countWeekWorkouts);

const selectReadings = createSelector(
    [
        selectToday,
        selectLatestMeasurements,
        state => selectStepCount(state, selectToday(state)),
        selectWorkoutCount,
    ],
    (today, latestMeasurements, stepCount, workoutCount) => ({
        today,
        latestMeasurements,
        stepCount,
        workoutCount,
    }),
);

/** Newest first, with progress that includes the queued writes. */
export const selectGoals = createSelector([selectStoredGoals, selectReadings], (storedGoals, readings) =>
    storedGoals
        .map(goal => evaluateGoal(goal, readings))
        .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1)),
);

export const selectGoalById = (state, id) => selectGoals(state).find(goal => goal.id === id);

/** The target of the newest steps goal that is not abandoned, or null without one. */
export const selectStepTarget = state =>
    selectGoals(state).find(goal => goal.type === 'steps' && goal.status !== 'abandoned')?.targetValue ??
    null;

const { selectAll: selectStoredPhotos } = createCollectionSelectors(photos);

/** A stored photo that was shared with a former coach is private, whatever it last said. */
export const selectPhotos = createSelector(
    [selectStoredPhotos, state => selectUser(state)?.coachConnectionId],
    (storedPhotos, connectionId) =>
        storedPhotos.map(photo => ({
            ...photo,
            sharedWithCoach: photo.sharedWithCoach && photo.coachConnectionId === connectionId,
        })),
);

export const selectPhotoById = (state, id) => selectPhotos(state).find(photo => photo.id === id);
