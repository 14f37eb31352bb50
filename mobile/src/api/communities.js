import http from './http';
import { fetchPage } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Community'][]>} */
export const listCommunities = async () => (await http.get('/communities')).data.items;

/** @param {Schemas['CommunityInput']} community */
export const createCommunity = community => http.post('/communities', community);

export const updateCommunity = ({ id, ...changes }) => http.put(`/communities/${id}`, changes);

export const deleteCommunity = id => http.delete(`/communities/${id}`);

export const joinCommunity = id => http.put(`/communities/${id}/membership`);

export const leaveCommunity = id => http.delete(`/communities/${id}/membership`);

/** @returns {Promise<Schemas['BlockedMember'][]>} */
export const listBlockedMembers = async () => (await fetchPage('/blocked-members')).items;

export const blockMember = userId => http.put(`/blocked-members/${userId}`);

export const unblockMember = userId => http.delete(`/blocked-members/${userId}`);
