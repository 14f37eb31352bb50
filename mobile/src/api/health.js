import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DailyMetric'][]>} */
export const listDailyMetrics = params => fetchAllItems('/daily-metrics', params);

/**
 * @param {Schemas['HealthImportInput']} batch
 * @returns {Promise<Schemas['HealthImportResults']>}
 */
export const createHealthImport = async batch => (await http.post('/health-imports', batch)).data;

/** @param {Schemas['DeviceLinkInput']} link */
export const saveDeviceLink = link => http.post('/device-links', link);
