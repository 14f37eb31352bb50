import { exerciseTable, planTable, workoutTable } from '../models/library.js';
import { addContent, EXERCISES, PLANS, WORKOUTS } from '../services/library.js';
import {
    archiveContent,
    changeExercise,
    changePlan,
    changeWorkout,
    countPlanClients,
} from '../services/libraryEdits.js';
import { customizePlan, describeEnrollmentPlan } from '../services/planCopies.js';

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

const createUpdateHandler =
    changeRecord =>
    async ({ context, user, params, body }, response) => {
        response.json(await changeRecord(context, user, params.id, body));
    };

const createArchiveHandler =
    kind =>
    async ({ context, user, params }, response) => {
        await archiveContent(context, user, kind, params.id);
        response.status(204).end();
    };

export const listExercises = createListHandler(exerciseTable);
export const listWorkouts = createListHandler(workoutTable);
export const listPlans = createListHandler(planTable);

export const createLibraryExercise = createAddHandler(EXERCISES);
export const createLibraryWorkout = createAddHandler(WORKOUTS);
export const createLibraryPlan = createAddHandler(PLANS);

export const updateLibraryExercise = createUpdateHandler(changeExercise);
export const updateLibraryWorkout = createUpdateHandler(changeWorkout);
export const updateLibraryPlan = createUpdateHandler(changePlan);
export const updateEnrollmentPlan = createUpdateHandler(customizePlan);

export const archiveLibraryExercise = createArchiveHandler(EXERCISES);
export const archiveLibraryWorkout = createArchiveHandler(WORKOUTS);
export const archiveLibraryPlan = createArchiveHandler(PLANS);

export const getPlanUsage = async ({ context, user, params }, response) => {
    response.json({ clientCount: await countPlanClients(context, user, params.id) });
};

export const getEnrollmentPlan = async ({ context, user, params }, response) => {
    response.json(await describeEnrollmentPlan(context, user, params.id));
};
