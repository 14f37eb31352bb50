import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectUnreadNotificationCount } from '../store/coaching/selectors';

/** Returns `query`, and refetches it when the user returns to the screen or a notification arrives on it. */
const useLiveQuery = query => {
    const { refetch, isUninitialized } = query;
    const isFocused = useIsFocused();
    const unreadCount = useSelector(selectUnreadNotificationCount);
    const previousRef = useRef({ isFocused, unreadCount });

    useEffect(() => {
        const previous = previousRef.current;
        previousRef.current = { isFocused, unreadCount };
        if (isFocused && !isUninitialized && (!previous.isFocused || unreadCount > previous.unreadCount)) {
            refetch();
        }
    }, [isFocused, unreadCount, isUninitialized, refetch]);

    return query;
};

export default useLiveQuery;
