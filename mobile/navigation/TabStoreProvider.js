import { useLayoutEffect } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import useStoreCopy from '../src/hooks/useStoreCopy';
import { createIdleCall } from '../src/utils/idleCall';

/**
 * Gives a tab its own copy of the store's state. The copy follows at once while the tab is focused,
 * and otherwise when the app is idle, so that hidden tabs never delay a tap.
 */
const TabStoreProvider = ({ navigation, children }) => {
    const { store, copy, updateCopy } = useStoreCopy();

    useLayoutEffect(() => {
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
    }, [navigation, store, updateCopy]);

    return <StoreProvider store={copy}>{children}</StoreProvider>;
};

export default TabStoreProvider;
