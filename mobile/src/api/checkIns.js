import http from './http';
import { fetchAllItems, fetchPage } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CheckIn'][]>} */
export const listCheckIns = params => fetchAllItems('/check-ins', params);

/** @returns {Promise<Schemas['CheckInPage']>} */
export const listCheckInPage = params => fetchPage('/check-ins', params);

/** @returns {Promise<Schemas['CheckIn'][]>} */
export const listUnreviewedCheckIns = async () => (await http.get('/unreviewed-check-ins')).data.items;

/** @param {Schemas['CheckInInput']} checkIn */
export const createCheckIn = checkIn => http.post('/check-ins', checkIn);

/** @returns {Promise<Schemas['CheckIn']>} */
export const saveCheckInReview = async ({ id, text }) =>
    (await http.put(`/check-ins/${id}/review`, { text })).data;
