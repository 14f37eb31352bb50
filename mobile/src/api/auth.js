import http from './http';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PUBLIC = { isPublic: true };

/** @param {Schemas['Credentials']} credentials */
export const createAccount = async credentials =>
    (await http.post('/auth/accounts', credentials, PUBLIC)).data;

/** @returns {Promise<Schemas['Session']>} */
export const startSession = async credentials => (await http.post('/auth/session', credentials, PUBLIC)).data;

export const endSession = () => http.delete('/auth/session');

export const requestPasswordReset = email => http.post('/auth/password-resets', { email }, PUBLIC);

export const confirmPasswordReset = ({ email, code, password }) =>
    http.post('/auth/password-resets/confirm', { email, code, password }, PUBLIC);
