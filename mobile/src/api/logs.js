import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Log'][]>} */
export const listLogs = params => fetchAllItems('/logs', params);

/** @returns {Promise<Schemas['Log']>} */
export const getLog = async id => (await http.get(`/logs/${id}`)).data;

/** @param {Schemas['LogInput']} log */
export const createLog = log => http.post('/logs', log);

export const updateLog = ({ id, ...changes }) => http.put(`/logs/${id}`, changes);

export const deleteLog = ({ id }) => http.delete(`/logs/${id}`);
