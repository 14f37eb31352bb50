import { createSelector } from '@reduxjs/toolkit';
import { createCollectionSelectors } from '../records';
import {
    badges,
    enrollments,
    exercises,
    lastPerformances,
    logs,
    personalBests,
    plans,
    scheduledItems,
    workouts,
} from './collections';

export const {
    selectAll: selectExercises,
    selectById: selectExerciseById,
    selectEntities: selectExercisesById,
} = createCollectionSelectors(exercises);

export const {
    selectAll: selectWorkouts,
    selectById: selectWorkoutById,
    selectEntities: selectWorkoutsById,
} = createCollectionSelectors(workouts);

export const { selectAll: selectPlans, selectById: selectPlanById } = createCollectionSelectors(plans);
export const { selectAll: selectEnrollments, selectById: selectEnrollmentById } =
    createCollectionSelectors(enrollments);
export const { selectAll: selectLogs, selectById: selectLogById } = createCollectionSelectors(logs);
export const { selectAll: selectBadges } = createCollectionSelectors(badges);
export const { selectAll: selectPersonalBests } = createCollectionSelectors(personalBests);
export const { selectById: selectLastPerformance } = createCollectionSelectors(lastPerformances);

const itemSelectors = createCollectionSelectors(scheduledItems);

export const selectScheduledItemById = itemSelectors.selectById;

const getSortKey = item => `${item.date} ${item.time}`;

/** Earliest first. The pending items of a paused plan are left out: they have no date until it resumes. */
export const selectSchedule = createSelector(
    [itemSelectors.selectAll, selectEnrollments],
    (items, allEnrollments) => {
        const pausedIds = allEnrollments
            .filter(enrollment => enrollment.status === 'paused')
            .map(({ id }) => id);
        return items
            .filter(item => item.status !== 'pending' || !pausedIds.includes(item.enrollmentId))
            .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    },
);
