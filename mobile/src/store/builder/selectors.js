import { createSelector } from '@reduxjs/toolkit';
import { selectUserId } from '../session';
import {
    selectExerciseById,
    selectExercises,
    selectPlanById,
    selectPlans,
    selectWorkoutById,
    selectWorkouts,
} from '../training/selectors';

const LIST_SELECTORS = { exercises: selectExercises, workouts: selectWorkouts, plans: selectPlans };
const RECORD_SELECTORS = {
    exercises: selectExerciseById,
    workouts: selectWorkoutById,
    plans: selectPlanById,
};

export const selectContentById = (state, kind, id) => RECORD_SELECTORS[kind](state, id);

export const getContentTitle = record => record.title ?? record.name;

const compareTitles = (first, second) =>
    getContentTitle(first).toLowerCase() < getContentTitle(second).toLowerCase() ? -1 : 1;

/** The records of `kind` by scope, each sorted by title. A copy customized for one client is in none. */
export const selectContentByScope = createSelector(
    [(state, kind) => LIST_SELECTORS[kind](state), selectUserId],
    (records, userId) => {
        const sortedRecords = records.filter(record => !record.customizedForUserId).sort(compareTitles);
        const ownRecords = sortedRecords.filter(record => record.ownerCoachId === userId);
        return {
            own: ownRecords.filter(record => !record.isArchived),
            builtIn: sortedRecords.filter(record => record.isBuiltIn && !record.isArchived),
            archived: ownRecords.filter(record => record.isArchived),
        };
    },
);

/** The muscles that the library's exercises name. */
export const selectMuscleNames = createSelector([selectExercises], exercises =>
    [...new Set(exercises.flatMap(exercise => exercise.muscles ?? []))].sort(),
);
