import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DailyMetric'][]>} */
export const listDailyMetrics = params => fetchAllItems('/daily-metrics', params);
