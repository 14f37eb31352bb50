import { registerAccount, signIn } from '../services/accounts.js';
import { redeemResetCode, requestResetCode } from '../services/passwordResets.js';
import { closeSession, refreshSession } from '../services/sessions.js';

export const createAccount = async ({ context, body, ip }, response) => {
    response.status(201).json(await registerAccount(context, body, ip));
};

export const startSession = async ({ context, body, ip }, response) => {
    response.json(await signIn(context, body, ip));
};

export const endSession = async ({ context, sessionId }, response) => {
    await closeSession(context, sessionId);
    response.status(204).end();
};

export const refreshTokens = async ({ context, body }, response) => {
    response.json(await refreshSession(context, body.refreshToken));
};

export const requestPasswordReset = async ({ context, body }, response) => {
    await requestResetCode(context, body);
    response.status(204).end();
};

export const confirmPasswordReset = async ({ context, body }, response) => {
    await redeemResetCode(context, body);
    response.status(204).end();
};
