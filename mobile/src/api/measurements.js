import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Measurement'][]>} */
export const listMeasurements = params => fetchAllItems('/measurements', params);

/** @param {Schemas['MeasurementInput']} measurement */
export const createMeasurement = measurement => http.post('/measurements', measurement);

export const updateMeasurement = ({ id, ...changes }) => http.put(`/measurements/${id}`, changes);

export const deleteMeasurement = ({ id }) => http.delete(`/measurements/${id}`);
