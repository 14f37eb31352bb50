import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Habit'][]>} */
export const listHabits = params => fetchAllItems('/habits', params);

/** @param {Schemas['HabitInput']} habit */
export const createHabit = habit => http.post('/habits', habit);

export const updateHabit = async ({ id, changes }) => (await http.put(`/habits/${id}`, changes)).data;

export const deleteHabit = ({ id }) => http.delete(`/habits/${id}`);

/**
 * @param {Schemas['HabitAssignments']} assignments
 * @returns {Promise<Schemas['Habit'][]>}
 */
export const createHabitAssignments = async assignments =>
    (await http.post('/habit-assignments', assignments)).data.items;

/** @returns {Promise<Schemas['HabitCheck'][]>} */
export const listHabitChecks = params => fetchAllItems('/habit-checks', params);

/** @param {Schemas['HabitCheckInput']} check */
export const setHabitCheck = check => http.post('/habit-checks', check);
