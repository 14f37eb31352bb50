import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '@matside/domain/dates';
import { createUnauthorizedError } from '../errors.js';
import {
    deleteSessionById,
    findUserByAccessToken,
    insertSession,
    rotateSession,
} from '../models/sessions.js';
import { generateToken, hashSecret } from './secrets.js';

export const ACCESS_TOKEN_LIFETIME_MILLISECONDS = 15 * MILLISECONDS_PER_MINUTE;
const REFRESH_TOKEN_LIFETIME_MILLISECONDS = 90 * MILLISECONDS_PER_DAY;

const generateTokenPair = now => {
    const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
    const storedTokens = {
        accessTokenHash: hashSecret(tokens.accessToken),
        accessExpiresAt: new Date(now + ACCESS_TOKEN_LIFETIME_MILLISECONDS),
        refreshTokenHash: hashSecret(tokens.refreshToken),
        refreshExpiresAt: new Date(now + REFRESH_TOKEN_LIFETIME_MILLISECONDS),
    };
    return { tokens, storedTokens };
};

export const openSession = async ({ pool, clock }, userId) => {
    const { tokens, storedTokens } = generateTokenPair(clock.now());
    await insertSession(pool, userId, storedTokens);
    return tokens;
};

export const refreshSession = async ({ pool, clock }, refreshToken) => {
    const { tokens, storedTokens } = generateTokenPair(clock.now());
    if (!(await rotateSession(pool, hashSecret(refreshToken), storedTokens, new Date(clock.now())))) {
        throw createUnauthorizedError('refreshToken is unknown, revoked or expired');
    }
    return tokens;
};

/** Returns `{ user, sessionId, accessExpiresAt }`, or throws a 401. */
export const authenticateToken = async ({ pool, clock }, accessToken) => {
    const row = await findUserByAccessToken(pool, hashSecret(accessToken), new Date(clock.now()));
    if (!row) {
        throw createUnauthorizedError('Access token is missing, unknown, revoked or expired');
    }
    const { sessionId, accessExpiresAt, ...user } = row;
    return { user, sessionId, accessExpiresAt };
};

export const closeSession = async ({ pool, realtime }, sessionId) => {
    await deleteSessionById(pool, sessionId);
    realtime.disconnectSessions([sessionId]);
};
