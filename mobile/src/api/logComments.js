import http from './http';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LogComment'][]>} */
export const listLogComments = async logId => (await http.get(`/logs/${logId}/comments`)).data.items;

/** @returns {Promise<Schemas['LogComment']>} */
export const createLogComment = async ({ logId, ...comment }) =>
    (await http.post(`/logs/${logId}/comments`, comment)).data;

export const deleteLogComment = async ({ id }) => (await http.delete(`/log-comments/${id}`)).data;
