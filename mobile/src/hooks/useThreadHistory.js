import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadOlderMessages, refetchMessages, trimHistory } from '../store/chat/actions';
import { getContiguousEnd, hasOlderMessages } from '../store/chat/history';
import { selectHistory } from '../store/chat/selectors';
import { selectIsOnline } from '../store/environment';
import { selectUserId } from '../store/session';
import useIsSocketConnected from './useIsSocketConnected';

/** Keeps the history of an open thread complete: it refetches on opening, on reconnecting and on a gap. */
const useThreadHistory = thread => {
    const dispatch = useDispatch();
    const userId = useSelector(selectUserId);
    const isOnline = useSelector(selectIsOnline);
    const isConnected = useIsSocketConnected();
    const { messages } = useSelector(state => selectHistory(state, thread.id));
    const [hasRefetchFailed, setHasRefetchFailed] = useState(false);
    const [olderStatus, setOlderStatus] = useState('idle');

    const refetch = useCallback(() => {
        setHasRefetchFailed(false);
        dispatch(refetchMessages(thread.id)).catch(() => setHasRefetchFailed(true));
    }, [dispatch, thread.id]);

    useEffect(() => {
        if (isOnline) {
            refetch();
        }
    }, [refetch, isOnline, isConnected]);

    const lastNumber = thread.lastMessage?.sequenceNumber ?? 0;
    const isIncomplete = getContiguousEnd(messages) < lastNumber;
    const hasGap = isIncomplete && messages.length > 0;
    useEffect(() => {
        if (hasGap) {
            refetch();
        }
    }, [refetch, hasGap, lastNumber]);

    useEffect(() => {
        return () => {
            dispatch(trimHistory(thread.id, userId));
        };
    }, [dispatch, thread.id, userId]);

    const loadOlder = async () => {
        if (hasOlderMessages(messages) && olderStatus !== 'loading') {
            setOlderStatus('loading');
            await dispatch(loadOlderMessages(thread.id)).then(
                () => setOlderStatus('idle'),
                () => setOlderStatus('failed'),
            );
        }
    };

    return {
        isIncomplete,
        hasFailed: isIncomplete && (hasRefetchFailed || !isOnline),
        refetch,
        /** `idle`, `loading` or `failed`. */
        olderStatus,
        loadOlder,
    };
};

export default useThreadHistory;
