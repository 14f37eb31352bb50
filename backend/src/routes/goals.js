import { addGoal, listGoalsWithProgress, removeGoal, reviseGoal } from '../services/goals.js';

export const listGoals = async ({ context, user, query }, response) => {
    response.json(await listGoalsWithProgress(context, user, query));
};

export const createGoal = async ({ context, user, body }, response) => {
    response.status(201).json(await addGoal(context, user, body));
};

export const replaceGoal = async ({ context, user, params, body }, response) => {
    response.json(await reviseGoal(context, user, params.id, body));
};

export const deleteGoal = async ({ context, user, params }, response) => {
    await removeGoal(context, user, params.id);
    response.status(204).end();
};
