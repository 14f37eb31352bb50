import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { synchronize } from '../store/sync';

/** Returns the `refreshing` and `onRefresh` props of a RefreshControl. A pull syncs, and also runs `refetch`. */
const useRefresh = refetch => {
    const dispatch = useDispatch();
    const [refreshing, setRefreshing] = useState(false);

    const onRefresh = async () => {
        setRefreshing(true);
        await Promise.allSettled([dispatch(synchronize()), refetch?.()]);
        setRefreshing(false);
    };

    return { refreshing, onRefresh };
};

export default useRefresh;
