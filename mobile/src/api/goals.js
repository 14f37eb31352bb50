import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Goal'][]>} */
export const listGoals = params => fetchAllItems('/goals', params);

/** @param {Schemas['GoalInput']} goal */
export const createGoal = goal => http.post('/goals', goal);

export const replaceGoal = ({ id, ...changes }) => http.put(`/goals/${id}`, changes);

export const deleteGoal = ({ id }) => http.delete(`/goals/${id}`);
