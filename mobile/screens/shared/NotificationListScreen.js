import { useSelector } from 'react-redux';
import QueryList from '../../components/coaching/QueryList';
import NotificationRow from '../../components/notifications/NotificationRow';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import useRefetchOnReturn from '../../src/hooks/useRefetchOnReturn';
import useMinuteClock from '../../src/hooks/useMinuteClock';
import useRequestAction from '../../src/hooks/useRequestAction';
import { selectUser } from '../../src/store/account/selectors';
import {
    useMarkNotificationsReadMutation,
    useNotificationsInfiniteQuery,
} from '../../src/store/coaching/notificationQueries';
import { selectUnreadNotificationCount } from '../../src/store/coaching/selectors';

const EMPTY_MESSAGES = {
    client: 'New plans, comments and replies from your coach show up here.',
    coach: 'Check-ins, comments and new bests from your clients show up here.',
};

const NotificationListScreen = () => {
    const query = useRefetchOnReturn(useNotificationsInfiniteQuery());
    const [markNotificationsRead] = useMarkNotificationsReadMutation();
    const runAction = useRequestAction();
    const now = useMinuteClock();
    const role = useSelector(state => selectUser(state)?.role);
    const unreadCount = useSelector(selectUnreadNotificationCount);

    const handleReadAll = () => runAction({ sendRequest: () => markNotificationsRead().unwrap() });

    return (
        <Screen>
            <StackHeader title="Notifications" />
            <QueryList
                query={query}
                header={
                    unreadCount > 0 &&
                    query.currentData && (
                        <SectionHeader
                            title={`${unreadCount} unread`}
                            action={{ label: 'Mark all as read', onPress: handleReadAll }}
                        />
                    )
                }
                emptyState={{
                    icon: 'notifications-outline',
                    title: 'Nothing new',
                    message: EMPTY_MESSAGES[role],
                }}
                renderRow={notification => (
                    <NotificationRow notification={notification} now={now} onRead={markNotificationsRead} />
                )}
            />
        </Screen>
    );
};

export default NotificationListScreen;
