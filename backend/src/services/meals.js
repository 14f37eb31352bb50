import { validateMeal, validateNutritionTarget } from '@matside/domain/nutrition';
import { assertFound, assertValid } from '../errors.js';
import { mealTable } from '../models/meals.js';
import { saveNutritionTarget } from '../models/nutritionTargets.js';
import { getOwnRecord, getSubject } from './access.js';
import { getToday, insertOnce, notifyParticipants } from './records.js';

const prepareMeal = (context, user, input, storedDate) => {
    assertValid(validateMeal(input, { today: getToday(context, user, input.timezone), storedDate }), input);
    return { ...input, userId: user.id, name: input.name.trim(), portion: input.portion?.trim() };
};

export const recordMeal = async (context, user, input) => {
    const fields = { ...prepareMeal(context, user, input), createdAt: new Date(context.clock.now()) };
    const { record } = await insertOnce(context.pool, mealTable, fields);
    notifyParticipants(context, user, user);
    return record;
};

export const reviseMeal = async (context, user, id, input) => {
    const storedMeal = await getOwnRecord(context.pool, user, mealTable, id);
    const changes = prepareMeal(context, user, input, storedMeal.date);
    const meal = await mealTable.update(context.pool, storedMeal, changes);
    notifyParticipants(context, user, user);
    return assertFound(meal, 'Meal', id);
};

export const removeMeal = async (context, user, id) => {
    await mealTable.remove(context.pool, { id, userId: user.id });
    notifyParticipants(context, user, user);
};

export const setNutritionTarget = async (context, caller, input) => {
    const user = await getSubject(context.pool, caller, input.userId);
    assertValid(validateNutritionTarget(input), input);
    const target = await saveNutritionTarget(context.pool, { ...input, userId: user.id });
    notifyParticipants(context, caller, user);
    return target;
};
