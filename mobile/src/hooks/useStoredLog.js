import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/environment';
import { loadLog } from '../store/training/logActions';
import { selectLogById } from '../store/training/selectors';

/**
 * Returns one of the user's logs, and loads it if it is older than the stored history.
 * Without a `log`, `status` is `loading`, `missing` (deleted or rejected) or `unavailable`.
 */
const useStoredLog = logId => {
    const dispatch = useDispatch();
    const log = useSelector(state => selectLogById(state, logId));
    const isOnline = useSelector(selectIsOnline);
    const [wasStored] = useState(Boolean(log));
    const [status, setStatus] = useState(wasStored ? 'missing' : 'loading');

    const reload = useCallback(async () => {
        setStatus('loading');
        try {
            await dispatch(loadLog(logId));
            setStatus('missing');
        } catch (error) {
            setStatus(error.status === 404 ? 'missing' : 'unavailable');
        }
    }, [dispatch, logId]);

    // It runs again when the connection returns.
    useEffect(() => {
        if (!wasStored) {
            reload();
        }
    }, [wasStored, reload, isOnline]);

    return { log, status, reload };
};

export default useStoredLog;
