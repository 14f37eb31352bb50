import http from './http';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Snapshot']>} */
export const getSnapshot = async () => (await http.get('/snapshot')).data;

/** @param {Schemas['ProfileChanges']} changes */
export const patchProfile = async changes => (await http.patch('/me', changes)).data;

/** @param {Schemas['Onboarding']} profile */
export const completeOnboarding = async profile => (await http.post('/me/onboarding', profile)).data;

export const changePassword = passwords => http.put('/me/password', passwords);

export const deleteAccount = () => http.delete('/me');

/** @returns {Promise<Schemas['ExportLink']>} */
export const createExport = async () => (await http.post('/me/exports')).data;

export const redeemInvite = async inviteCode => (await http.post('/me/invite', { inviteCode })).data;

export const lookUpCoach = async connectCode => (await http.post('/coach-lookups', { connectCode })).data;

export const connectCoach = async connectCode => (await http.put('/me/coach', { connectCode })).data;

export const disconnectCoach = () => http.delete('/me/coach');

export const regenerateConnectCode = async () => (await http.post('/me/connect-code')).data;
