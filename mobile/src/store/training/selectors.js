import { addDays } from '@matside/domain/dates';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../environment';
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

// The server's job marks an item missed 24 hours after it is due, which an offline phone does not learn.
const markOverdue = (item, yesterday) =>
    item.status === 'pending' && item.date < yesterday ? { ...item, status: 'missed' } : item;

/** Earliest first. The pending items of a paused plan are left out: they have no date until it resumes. */
export const selectSchedule = createSelector(
    [itemSelectors.selectAll, selectEnrollments, selectToday],
    (items, allEnrollments, today) => {
        const yesterday = addDays(today, -1);
        const pausedIds = allEnrollments
            .filter(enrollment => enrollment.status === 'paused')
            .map(({ id }) => id);
        return items
            .filter(item => item.status !== 'pending' || !pausedIds.includes(item.enrollmentId))
            .map(item => markOverdue(item, yesterday))
            .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    },
);
