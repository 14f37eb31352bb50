import { AppState } from 'react-native';
import { configureHttp } from '../api/http';
import { environmentChanged, selectIsOnline } from './environment';
import { persistQueries, remoteApi } from './remoteApi';
import { selectUserId } from './session';
import { expireSession, restoreSession } from './sessionActions';
import { refreshToday } from './time';
import { adoptStoredWrites } from './writeActions';

const DATE_CHECK_INTERVAL_MILLISECONDS = 10_000;

const handleForeground =
    () =>
    async (dispatch, getState, { sync }) => {
        dispatch(refreshToday());
        if (selectUserId(getState())) {
            dispatch(remoteApi.internalActions.onFocus());
            await dispatch(adoptStoredWrites());
            await sync.synchronize();
        }
    };

const handleNetworkChange =
    isOnline =>
    (dispatch, getState, { sync }) => {
        if (isOnline !== selectIsOnline(getState())) {
            dispatch(environmentChanged({ isOnline }));
            dispatch(isOnline ? remoteApi.internalActions.onOnline() : remoteApi.internalActions.onOffline());
            sync.synchronize();
        }
    };

/** Connects the store to the phone and restores the session. Returns the function that disconnects it. */
export const startApp =
    () =>
    (dispatch, _getState, { services, sync, store }) => {
        const { apiUrl, tokenStore, networkMonitor, keyValueStore } = services;
        configureHttp({ apiUrl, tokenStore, onSessionExpired: () => dispatch(expireSession()) });
        sync.start();

        const stopNetworkMonitor = networkMonitor.subscribe(isOnline =>
            dispatch(handleNetworkChange(isOnline)),
        );
        const stopPersistingQueries = persistQueries(store, keyValueStore);
        const dateTimer = setInterval(() => dispatch(refreshToday()), DATE_CHECK_INTERVAL_MILLISECONDS);
        const appStateSubscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                dispatch(handleForeground());
            }
        });
        dispatch(restoreSession());

        return () => {
            sync.stop();
            stopNetworkMonitor();
            stopPersistingQueries();
            dispatch(remoteApi.util.resetApiState());
            clearInterval(dateTimer);
            appStateSubscription.remove();
        };
    };
