import { v4 as generateUuid } from 'uuid';
import { selectTimezone } from '../environment';
import { getCurrentTime } from '../time';
import { queueWrite } from '../writeActions';

/** Queues a new meal, which `validateMeal` has accepted, and resolves to it. */
export const addMeal = (fields, options) => async (dispatch, getState) => {
    const meal = {
        id: generateUuid(),
        source: 'manual',
        createdAt: new Date(dispatch(getCurrentTime())).toISOString(),
        ...fields,
        timezone: selectTimezone(getState()),
    };
    await dispatch(queueWrite('createMeal', meal, options));
    return meal;
};

/** Logs each of `foods`, which may be earlier meals, and resolves to the new meals. */
export const logFoods =
    (foods, { date, mealType }) =>
    async dispatch => {
        const addedMeals = [];
        for (const { name, portion, kcal, proteinG, carbsG, fatG } of foods) {
            const fields = { date, mealType, name, portion, kcal, proteinG, carbsG, fatG };
            addedMeals.push(await dispatch(addMeal(fields)));
        }
        return addedMeals;
    };

/** `meal` is the whole changed meal. */
export const changeMeal = (meal, options) => (dispatch, getState) =>
    dispatch(queueWrite('updateMeal', { ...meal, timezone: selectTimezone(getState()) }, options));

export const removeMeals = removedMeals => async dispatch => {
    for (const { id, name } of removedMeals) {
        await dispatch(queueWrite('deleteMeal', { id, name }));
    }
};

/** Undoes a delete. The server never accepts a deleted id again, so the meal gets a new one. */
export const restoreMeal = meal => addMeal({ ...meal, id: generateUuid() });

export const changeNutritionTarget = target => queueWrite('setNutritionTarget', target);
