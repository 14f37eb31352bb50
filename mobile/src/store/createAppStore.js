import { configureStore } from '@reduxjs/toolkit';
import deviceValues from './deviceValues';
import environment from './environment';
import records from './records';
import { remoteApi } from './remoteApi';
import session from './session';
import { createSync } from './sync';
import { refreshToday } from './time';
import writeQueue from './writeQueue';

/** Thunks receive `{ services, sync, store }` as their third argument. */
export const createAppStore = services => {
    const extraArgument = { services };
    const store = configureStore({
        reducer: { session, environment, records, writeQueue, deviceValues, remote: remoteApi.reducer },
        middleware: getDefaultMiddleware =>
            // The development checks walk the whole state on every action.
            getDefaultMiddleware({
                thunk: { extraArgument },
                immutableCheck: false,
                serializableCheck: false,
            }).concat(remoteApi.middleware),
    });
    Object.assign(extraArgument, { store, sync: createSync(store) });
    store.dispatch(refreshToday());
    return store;
};
