import { exerciseTable, planTable, workoutTable } from '../models/library.js';
import { addContent, EXERCISES, PLANS, WORKOUTS } from '../services/library.js';

const createListHandler =
    table =>
    async ({ context, user, query }, response) => {
        response.json(await table.listVisiblePage(context.pool, user, query));
    };

const createAddHandler =
    kind =>
    async ({ context, user, body }, response) => {
        response.status(201).json(await addContent(context, user, kind, body));
    };

export const listExercises = createListHandler(exerciseTable);
export const listWorkouts = createListHandler(workoutTable);
export const listPlans = createListHandler(planTable);

export const addExercise = createAddHandler(EXERCISES);
export const addWorkout = createAddHandler(WORKOUTS);
export const addPlan = createAddHandler(PLANS);
