import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { createIdleCall } from '../utils/idleCall';

/**
 * Like useSelector, but a change is selected and rendered after the frame that confirms it.
 * It is for totals, charts and background work. `selector` must return the same value for the same state.
 */
const useIdleSelector = selector => {
    const store = useStore();
    const subscribe = useCallback(
        onChange => {
            const idleCall = createIdleCall(onChange);
            const unsubscribe = store.subscribe(idleCall.request);
            return () => {
                unsubscribe();
                idleCall.cancel();
            };
        },
        [store],
    );
    return useSyncExternalStore(subscribe, () => selector(store.getState()));
};

export default useIdleSelector;
