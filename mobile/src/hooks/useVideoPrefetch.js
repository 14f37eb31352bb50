import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { selectIsOnline } from '../store/environment';
import { selectUpcomingVideoKeys, updateVideoCache } from '../store/media/videoCache';
import { createSingleFlight } from '../utils/singleFlight';

// One updater per store, so that the update after a sign-out follows a download that is in progress.
const updatersByStore = new WeakMap();

const getUpdater = store => {
    if (!updatersByStore.has(store)) {
        // A video that fails to download is streamed instead, and tried again on the next update.
        const updateCache = () => store.dispatch(updateVideoCache()).catch(() => {});
        updatersByStore.set(store, createSingleFlight(updateCache));
    }
    return updatersByStore.get(store);
};

/** Keeps the next 7 days' videos on the phone, and removes them when the user signs out. */
const useVideoPrefetch = () => {
    const updateCache = getUpdater(useStore());
    const videoKeys = useSelector(selectUpcomingVideoKeys, shallowEqual);
    const isOnline = useSelector(selectIsOnline);

    useEffect(() => {
        updateCache();
    }, [updateCache, videoKeys, isOnline]);

    useEffect(() => {
        const subscription = AppState.addEventListener(
            'change',
            state => state === 'active' && updateCache(),
        );
        return () => {
            subscription.remove();
            updateCache();
        };
    }, [updateCache]);
};

export default useVideoPrefetch;
