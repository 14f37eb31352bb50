import http from './http';
import { fetchPage } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ClientSummary'][]>} */
export const listClients = async () => (await http.get('/clients')).data.items;

/** @returns {Promise<Schemas['ClientDetail']>} */
export const getClient = async id => (await http.get(`/clients/${id}`)).data;

/** @returns {Promise<Schemas['LogSummaryPage']>} */
export const listClientLogs = (clientId, params) => fetchPage(`/clients/${clientId}/logs`, params);

export const updateClientNote = async ({ clientId, text }) =>
    (await http.put(`/clients/${clientId}/note`, { text })).data;

export const disconnectClient = async id => (await http.delete(`/clients/${id}`)).data;

/**
 * @param {Schemas['PlanAssignmentInput']} assignment
 * @returns {Promise<Schemas['PlanAssignmentResult']>}
 */
export const createPlanAssignments = async assignment =>
    (await http.post('/plan-assignments', assignment)).data;
