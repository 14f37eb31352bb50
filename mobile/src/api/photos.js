import http from './http';
import { fetchAllItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Photo'][]>} */
export const listPhotos = params => fetchAllItems('/photos', params);

/** @param {Schemas['PhotoInput']} photo */
export const createPhoto = photo => http.post('/photos', photo);

export const updatePhoto = ({ id, ...changes }) => http.put(`/photos/${id}`, changes);

export const deletePhoto = ({ id }) => http.delete(`/photos/${id}`);
