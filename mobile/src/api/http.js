import axios from 'axios';
import { RequestError, toRequestError } from './errors';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

/** The one axios instance. A request with `isPublic: true` carries no token. */
const http = axios.create({
    timeout: REQUEST_TIMEOUT_MILLISECONDS,
    transitional: { clarifyTimeoutError: true },
});

let options = null;

// `{ tokens, pendingRefresh }`, or null while signed out.
let session = null;

export const configureHttp = ({ apiUrl, tokenStore, onSessionExpired }) => {
    http.defaults.baseURL = apiUrl;
    options = { tokenStore, onSessionExpired };
    session = null;
};

/** `tokens` is `{ accessToken, refreshToken, userId }`, or null to sign out. */
export const setSessionTokens = tokens => {
    session = tokens && { tokens, pendingRefresh: null };
};

export const getAccessToken = () => session?.tokens.accessToken;

const requestNewTokens = async refreshedSession => {
    const { refreshToken } = refreshedSession.tokens;
    try {
        const response = await http.post('/auth/refresh', { refreshToken }, { isPublic: true });
        refreshedSession.tokens = { ...refreshedSession.tokens, ...response.data };
        if (session === refreshedSession) {
            await options.tokenStore.save(refreshedSession.tokens);
        }
    } catch (error) {
        if (error.status === 401 && session === refreshedSession) {
            await options.onSessionExpired();
        }
        throw error;
    } finally {
        refreshedSession.pendingRefresh = null;
    }
};

/** Replaces `rejectedAccessToken`. Concurrent callers share one request, and only its 401 signs out. */
export const refreshAccessToken = async rejectedAccessToken => {
    if (session && session.tokens.accessToken === rejectedAccessToken) {
        session.pendingRefresh ??= requestNewTokens(session);
        await session.pendingRefresh;
    }
};

http.interceptors.request.use(
    config => {
        if (!config.isPublic) {
            config.userId = session?.tokens.userId;
            config.accessToken = getAccessToken();
            config.headers.Authorization = `Bearer ${config.accessToken}`;
        }
        return config;
    },
    null,
    { synchronous: true },
);

http.interceptors.response.use(null, async axiosError => {
    const { config, response } = axiosError;
    // A request is never repeated with the tokens of a user who signed in after it was sent.
    const isSameUser = () => Boolean(session) && session.tokens.userId === config.userId;
    if (response?.status !== 401 || config.isPublic || config.isRepeat || !isSameUser()) {
        throw toRequestError(axiosError);
    }
    await refreshAccessToken(config.accessToken);
    if (!isSameUser()) {
        throw new RequestError({ status: 401, code: 'unauthorized', message: 'Please sign in again.' });
    }
    return http.request({ ...config, isRepeat: true });
});

export default http;
