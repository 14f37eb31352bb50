import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/** Like useSelector, but a change renders nothing until the caller's screen is focused again. */
const useFocusedSelector = selector => {
    const navigation = useNavigation();
    const store = useStore();
    const subscribe = useCallback(
        onChange => {
            const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && onChange());
            const unsubscribeFromFocus = navigation.addListener('focus', onChange);
            return () => {
                unsubscribeFromStore();
                unsubscribeFromFocus();
            };
        },
        [navigation, store],
    );
    return useSyncExternalStore(subscribe, () => selector(store.getState()));
};

export default useFocusedSelector;
