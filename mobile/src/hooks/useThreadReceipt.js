import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { markThreadRead } from '../store/chat/actions';
import { getContiguousEnd } from '../store/chat/history';
import { selectHistory } from '../store/chat/selectors';
import useIsSocketConnected from './useIsSocketConnected';

const subscribeToAppState = onChange => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
};

const isInForeground = () => AppState.currentState !== 'background';

/** Marks the messages of a thread read while the user can see them. */
const useThreadReceipt = thread => {
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const isForeground = useSyncExternalStore(subscribeToAppState, isInForeground);
    const isConnected = useIsSocketConnected();
    const shownNumber = useSelector(state => getContiguousEnd(selectHistory(state, thread.id).messages));
    const isDue = isFocused && isForeground && isConnected && thread.unreadCount > 0 && shownNumber > 0;

    useEffect(() => {
        if (isDue) {
            // A receipt that is lost is sent again after the reconnect, or with the next message.
            dispatch(markThreadRead(thread.id, shownNumber)).catch(() => {});
        }
    }, [dispatch, isDue, thread.id, shownNumber]);
};

export default useThreadReceipt;
