import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Meal'][]>} */
export const listMeals = params => fetchAllItems('/meals', params);

/** @param {Schemas['MealInput']} meal */
export const createMeal = meal => http.post('/meals', meal);

export const updateMeal = ({ id, ...changes }) => http.put(`/meals/${id}`, changes);

export const deleteMeal = ({ id }) => http.delete(`/meals/${id}`);

/** @returns {Promise<Schemas['NutritionTarget']>} */
export const getNutritionTarget = async userId =>
    (await http.get('/nutrition-target', { params: { userId } })).data;

/** @param {Schemas['NutritionTarget']} target */
export const updateNutritionTarget = async target => (await http.put('/nutrition-target', target)).data;

/** @returns {Promise<Schemas['Food'][]>} */
export const searchFoods = async query => (await http.get('/foods', { params: { query } })).data.items;
