import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Exercise'][]>} */
export const listExercises = () => fetchAllItems('/exercises');

/** @returns {Promise<Schemas['Workout'][]>} */
export const listWorkouts = () => fetchAllItems('/workouts');

/** @returns {Promise<Schemas['Plan'][]>} */
export const listPlans = () => fetchAllItems('/plans');
