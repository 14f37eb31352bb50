import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

const reduceCopy = (state, action) => action.state ?? state;

const createStoreCopy = store => {
    const copy = createStore(reduceCopy, store.getState());
    const updateCopy = () => {
        if (copy.getState() !== store.getState()) {
            copy.dispatch({ type: 'stateCopied', state: store.getState() });
        }
    };
    return { store, copy: { ...copy, dispatch: store.dispatch }, updateCopy };
};

/**
 * Returns `{ store, copy, updateCopy }`. `copy` is for a Provider: it dispatches to `store`,
 * and has the state that `store` had at the last `updateCopy()`.
 */
const useStoreCopy = () => {
    const store = useStore();
    return useMemo(() => createStoreCopy(store), [store]);
};

export default useStoreCopy;
