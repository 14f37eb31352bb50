import { fetchAllItems, fetchPage } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Badge'][]>} */
export const listBadges = params => fetchAllItems('/badges', params);

/** @returns {Promise<Schemas['PersonalBest'][]>} */
export const listPersonalBests = params => fetchAllItems('/personal-bests', params);

/** @returns {Promise<Schemas['PerformancePage']>} */
export const listPerformances = params => fetchPage('/performances', params);
