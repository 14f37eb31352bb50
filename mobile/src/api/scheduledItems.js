import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ScheduledItem'][]>} */
export const listScheduledItems = params => fetchAllItems('/scheduled-items', params);

/** @param {Schemas['ActivityInput']} activity */
export const createActivity = async activity => (await http.post('/scheduled-items', activity)).data;

export const updateScheduledItem = ({ id, ...changes }) => http.put(`/scheduled-items/${id}`, changes);

export const skipScheduledItem = ({ id }) => http.post(`/scheduled-items/${id}/skip`);

export const deleteScheduledItem = ({ id }) => http.delete(`/scheduled-items/${id}`);
