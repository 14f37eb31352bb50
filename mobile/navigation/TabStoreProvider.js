import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import { useLayoutEffect, useMemo, useState } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';
import { createIdleCall } from '../src/utils/idleCall';

const reduceCopy = (state, action) => action.state ?? state;

/**
 * Gives a tab its own copy of the store's state, and the store's `dispatch`. The copy follows at once while
 * the tab is focused, and otherwise when the app is idle, so that hidden tabs never delay a tap.
 */
const TabStoreProvider = ({ navigation, children }) => {
    const store = useStore();
    const [copy] = useState(() => createStore(reduceCopy, store.getState()));
    const tabStore = useMemo(() => ({ ...copy, dispatch: store.dispatch }), [copy, store]);

    useLayoutEffect(() => {
        const updateCopy = () => {
            if (copy.getState() !== store.getState()) {
                copy.dispatch({ type: 'stateCopied', state: store.getState() });
            }
        };
        const idleUpdate = createIdleCall(updateCopy);
        const unsubscribeFromStore = store.subscribe(() =>
            navigation.isFocused() ? updateCopy() : idleUpdate.request(),
        );
        const unsubscribeFromFocus = navigation.addListener('focus', updateCopy);
        updateCopy();
        return () => {
            unsubscribeFromStore();
            unsubscribeFromFocus();
            idleUpdate.cancel();
        };
    }, [copy, navigation, store]);

    return <StoreProvider store={tabStore}>{children}</StoreProvider>;
};

export default TabStoreProvider;
