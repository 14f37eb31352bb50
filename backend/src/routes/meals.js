import { mealTable } from '../models/meals.js';
import { findNutritionTarget } from '../models/nutritionTargets.js';
import { getSubject } from '../services/access.js';
import { recordMeal, removeMeal, reviseMeal, setNutritionTarget } from '../services/meals.js';
import { listRecords } from '../services/records.js';

export const listMeals = async ({ context, user, query }, response) => {
    response.json(await listRecords(context, user, mealTable, query));
};

export const createMeal = async ({ context, user, body }, response) => {
    response.status(201).json(await recordMeal(context, user, body));
};

export const updateMeal = async ({ context, user, params, body }, response) => {
    response.json(await reviseMeal(context, user, params.id, body));
};

export const deleteMeal = async ({ context, user, params }, response) => {
    await removeMeal(context, user, params.id);
    response.status(204).end();
};

export const getNutritionTarget = async ({ context, user, query }, response) => {
    const subject = await getSubject(context.pool, user, query.userId);
    response.json(await findNutritionTarget(context.pool, subject.id));
};

export const updateNutritionTarget = async ({ context, user, body }, response) => {
    response.json(await setNutritionTarget(context, user, body));
};
