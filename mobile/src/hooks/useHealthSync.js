import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/environment';
import { syncLinkedSources } from '../store/health/actions';
import { createSingleFlight } from '../utils/singleFlight';

/** Imports at launch, on foreground and on reconnect. The health stores refuse reads in the background. */
const useHealthSync = () => {
    const dispatch = useDispatch();
    const isOnline = useSelector(selectIsOnline);

    useEffect(() => {
        if (!isOnline) {
            return undefined;
        }
        const syncSources = createSingleFlight(() => dispatch(syncLinkedSources()));
        if (AppState.currentState !== 'background') {
            syncSources();
        }
        const subscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                syncSources();
            }
        });
        return () => subscription.remove();
    }, [dispatch, isOnline]);
};

export default useHealthSync;
