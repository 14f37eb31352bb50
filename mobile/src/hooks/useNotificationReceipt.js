import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useMarkNotificationsReadMutation } from '../store/coaching/notificationQueries';
import { selectUnreadNotificationCount } from '../store/coaching/selectors';

/** Marks the notifications about `subjectId` as read while the screen shows that record. */
const useNotificationReceipt = subjectId => {
    const isFocused = useIsFocused();
    const unreadCount = useSelector(selectUnreadNotificationCount);
    const [markNotificationsRead] = useMarkNotificationsReadMutation();

    useEffect(() => {
        if (subjectId && isFocused && unreadCount > 0) {
            markNotificationsRead(subjectId);
        }
    }, [subjectId, isFocused, unreadCount, markNotificationsRead]);
};

export default useNotificationReceipt;
