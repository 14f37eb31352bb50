import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { synchronize } from '../store/sync';

/** Returns the `refreshing` and `onRefresh` props of a list. A pull syncs, and also runs `loadMore`. */
const useRefresh = loadMore => {
    const dispatch = useDispatch();
    const [refreshing, setRefreshing] = useState(false);

    const onRefresh = async () => {
        setRefreshing(true);
        await Promise.allSettled([dispatch(synchronize()), loadMore?.()]);
        setRefreshing(false);
    };

    return { refreshing, onRefresh };
};

export default useRefresh;
