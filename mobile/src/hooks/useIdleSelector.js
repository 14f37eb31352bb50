import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { subscribeWhenIdle } from '../utils/idleCall';

/**
 * Like useSelector, but a change is selected and rendered after the frame that confirms it.
 * It is for totals, charts and background work. `selector` must return the same value for the same state.
 */
const useIdleSelector = selector => {
    const store = useStore();
    const subscribe = useCallback(onChange => subscribeWhenIdle([store.subscribe], onChange), [store]);
    return useSyncExternalStore(subscribe, () => selector(store.getState()));
};

export default useIdleSelector;
