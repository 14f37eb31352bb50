import { indexExercises, summarizePlan } from '@matside/domain/librarySearch';
import { PLAN_LEVELS } from '@matside/domain/library';
import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../account/selectors';
import { selectExercises, selectExercisesById, selectPlans, selectWorkoutsById } from '../training/selectors';

export const selectExerciseIndex = createSelector([selectExercises], indexExercises);

const comparePlans = (first, second) =>
    Number(first.isBuiltIn) - Number(second.isBuiltIn) ||
    PLAN_LEVELS.indexOf(first.level) - PLAN_LEVELS.indexOf(second.level) ||
    first.weeks - second.weeks ||
    (first.title < second.title ? -1 : 1);

/** The plans that the coach has published, then the built-in ones; the easiest of each come first. */
export const selectBrowsablePlanSummaries = createSelector(
    [selectPlans, selectWorkoutsById, selectExercisesById, state => selectUser(state)?.coachId],
    (plans, workoutsById, exercisesById, coachId) =>
        plans
            .filter(plan => !plan.isArchived)
            .filter(plan => plan.isBuiltIn || (plan.isPublished && coachId && plan.ownerCoachId === coachId))
            .sort(comparePlans)
            .map(plan => summarizePlan(plan, workoutsById, exercisesById)),
);
