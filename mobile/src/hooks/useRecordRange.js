import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/environment';
import { loadRange } from '../store/snapshot';

/**
 * Loads the user's records dated `from` to `to` into `collection`; the screen reads them with selectors.
 * `status` is `loading`, `loaded` or `unavailable` (offline or failed: only stored records show).
 */
const useRecordRange = (collection, { from, to, isSkipped = false }) => {
    const dispatch = useDispatch();
    const isOnline = useSelector(selectIsOnline);
    const rangeKey = `${from}/${to}`;
    const [statuses, setStatuses] = useState({});

    const reload = useCallback(async () => {
        if (isOnline && !isSkipped) {
            const status = await dispatch(loadRange(collection, { from, to })).then(
                () => 'loaded',
                () => 'unavailable',
            );
            setStatuses(previous => ({ ...previous, [rangeKey]: status }));
        }
    }, [dispatch, collection, from, to, rangeKey, isOnline, isSkipped]);

    useEffect(() => {
        reload();
    }, [reload]);

    const initialStatus = isOnline ? 'loading' : 'unavailable';
    return { status: isSkipped ? 'loaded' : (statuses[rangeKey] ?? initialStatus), reload };
};

export default useRecordRange;
