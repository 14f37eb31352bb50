import { createAccount, endSession, startSession } from '../api/auth';
import { setSessionTokens } from '../api/http';
import { receiveRecords } from './records';
import { remoteApi } from './remoteApi';
import { selectUserId, sessionClosed, sessionOpened } from './session';
import { clearSection, clearUserData, loadEntries } from './storage';
import { loadWrites } from './storedWrites';
import { synchronize } from './sync';
import { refreshToday } from './time';
import { removeWrites } from './writeActions';
import { selectWrites } from './writeQueue';

/** Records with an unreadable entry are discarded whole, and the next snapshot replaces them. */
const loadUserData = async (keyValueStore, userId) => {
    const [records, deviceValues, queries, writes] = await Promise.all([
        loadEntries(keyValueStore, userId, 'records').catch(() => ({ isCorrupt: true })),
        loadEntries(keyValueStore, userId, 'deviceValues'),
        loadEntries(keyValueStore, userId, 'queries'),
        loadWrites(keyValueStore, userId),
    ]);
    if (records.isCorrupt) {
        await clearSection(keyValueStore, userId, 'records');
    }
    return {
        records: records.isCorrupt ? {} : records.values,
        deviceValues: deviceValues.values,
        queries: queries.values.latest ?? {},
        writes,
    };
};

const openSession =
    (tokens, user) =>
    async (dispatch, _getState, { services }) => {
        const userData = await loadUserData(services.keyValueStore, tokens.userId);
        setSessionTokens(tokens);
        dispatch(sessionOpened({ userId: tokens.userId, ...userData }));
        dispatch(refreshToday());
        if (user) {
            await dispatch(receiveRecords({ user }));
        }
        dispatch(synchronize());
    };

/** Enters the app from stored data, with no request. */
export const restoreSession =
    () =>
    async (dispatch, _getState, { services }) => {
        // A keystore that cannot be read, as after a restore to another phone, means signing in again.
        const tokens = await services.tokenStore.load().catch(() => null);
        await dispatch(tokens ? openSession(tokens) : sessionClosed({ hasExpired: false }));
    };

export const signIn =
    credentials =>
    async (dispatch, _getState, { services }) => {
        const { user, accessToken, refreshToken } = await startSession(credentials);
        const tokens = { accessToken, refreshToken, userId: user.id };
        await services.tokenStore.save(tokens);
        await dispatch(openSession(tokens, user));
    };

/** A retry finds the account that an interrupted attempt created, so a taken email with its password signs in. */
export const signUp = credentials => async dispatch => {
    const conflict = await createAccount(credentials).then(
        () => null,
        error => (error.code === 'email_taken' ? error : Promise.reject(error)),
    );
    try {
        await dispatch(signIn(credentials));
    } catch (error) {
        throw conflict && !error.isRetryable ? conflict : error;
    }
};

const closeSession =
    hasExpired =>
    async (dispatch, _getState, { services }) => {
        setSessionTokens(null);
        dispatch(sessionClosed({ hasExpired }));
        dispatch(remoteApi.util.resetApiState());
        await services.tokenStore.clear();
    };

/** Keeps the user's stored data, so that queued writes are sent after the next sign-in. */
export const expireSession = () => closeSession(true);

/** Removes the user's data from the phone, with any writes that were not sent. */
export const signOut =
    () =>
    async (dispatch, getState, { services }) => {
        const userId = selectUserId(getState());
        await dispatch(removeWrites(selectWrites(getState())));
        // Signing out works offline; the server's session then ends when its refresh token expires.
        endSession().catch(() => {});
        await dispatch(closeSession(false));
        await clearUserData(services.keyValueStore, userId);
    };
