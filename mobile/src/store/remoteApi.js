import { createApi } from '@reduxjs/toolkit/query/react';
import { sessionOpened } from './session';
import { limitCacheLength, saveEntries } from './storage';

const CACHE_LIFETIME_SECONDS = 3600;
const MAX_PERSISTED_QUERY_COUNT = 30;
const PERSIST_DEBOUNCE_MILLISECONDS = 1000;

/**
 * Caches other people's data. A feature adds endpoints with `injectEndpoints`; an endpoint's `query`
 * returns a function that calls src/api/, as in `query: id => () => getLog(id)`.
 */
export const remoteApi = createApi({
    reducerPath: 'remote',
    baseQuery: sendRequest =>
        sendRequest().then(
            data => ({ data: data ?? null }),
            ({ status, code, message, errors, isRetryable }) => ({
                error: { status, code, message, errors, isRetryable },
            }),
        ),
    endpoints: () => ({}),
    keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
    extractRehydrationInfo: action =>
        sessionOpened.match(action)
            ? { queries: action.payload.queries, mutations: {}, provided: { tags: {}, keys: {} } }
            : undefined,
});

/** A result that the server has since refused (403, 404) is not kept. */
const listPersistableQueries = queries =>
    Object.entries(queries)
        .filter(([, query]) => query.data !== undefined && (!query.error || query.error.isRetryable))
        .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
        .slice(0, MAX_PERSISTED_QUERY_COUNT)
        .map(([key, query]) => [key, { ...query, status: 'fulfilled', error: undefined }]);

/** Persists the latest results, so that they show after an offline launch. Returns the function that stops. */
export const persistQueries = (store, keyValueStore) => {
    let knownQueries;
    let timer;
    const saveQueries = () => {
        const { remote, session } = store.getState();
        if (session.userId) {
            const latest = Object.fromEntries(limitCacheLength(listPersistableQueries(remote.queries)));
            saveEntries(keyValueStore, session.userId, 'queries', { latest });
        }
    };
    const unsubscribe = store.subscribe(() => {
        if (store.getState().remote.queries !== knownQueries) {
            knownQueries = store.getState().remote.queries;
            clearTimeout(timer);
            timer = setTimeout(saveQueries, PERSIST_DEBOUNCE_MILLISECONDS);
        }
    });
    return () => {
        unsubscribe();
        clearTimeout(timer);
    };
};
