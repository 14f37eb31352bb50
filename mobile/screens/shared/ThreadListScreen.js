import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import NoThreadsState from '../../components/chat/NoThreadsState';
import ThreadRow from '../../components/chat/ThreadRow';
import ThreadToolbar from '../../components/chat/ThreadToolbar';
import CardSegment from '../../components/coaching/CardSegment';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PageLoader from '../../components/PageLoader';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SnapshotContent from '../../components/SnapshotContent';
import StackHeader from '../../components/StackHeader';
import TopBar from '../../components/TopBar';
import useOlderThreads from '../../src/hooks/useOlderThreads';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import { selectThreads } from '../../src/store/chat/selectors';
import { selectIsOnline } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { matchesSearch } from '../../src/utils/clientFormat';

const NO_FILTER = { search: '', isUnreadOnly: false };

const NO_SEARCH_RESULT = {
    icon: 'search-outline',
    title: 'No one by that name',
    message: 'Check the spelling.',
};

const NO_UNREAD_THREAD = {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: 'You’re all caught up',
    message: 'You’ve read every message.',
};

const matchesFilter = (thread, { search, isUnreadOnly }) =>
    matchesSearch(thread.partnerName, search) && (!isUnreadOnly || thread.unreadCount > 0);

/** A tab for a coach, and a pushed screen for a client. */
const ThreadListScreen = () => {
    const isCoach = useSelector(selectUser)?.role === 'coach';
    const isOnline = useSelector(selectIsOnline);
    const threads = useSelector(selectThreads, shallowEqual);
    const olderThreads = useOlderThreads();
    const refresh = useRefresh();
    const [filter, setFilter] = useState(NO_FILTER);
    const shownThreads = threads.filter(thread => matchesFilter(thread, filter));
    const hasToolbar = isCoach && threads.length > 1;

    const renderThread = ({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === shownThreads.length - 1}>
            <ThreadRow thread={item} />
        </CardSegment>
    );

    return (
        <Screen>
            {isCoach ? <TopBar title="Messages" /> : <StackHeader title="Messages" />}
            <ScreenList
                refresh={refresh}
                data={shownThreads}
                renderItem={renderThread}
                contentStyle={styles.content}
                ListHeaderComponentStyle={(hasToolbar || !isOnline) && styles.header}
                ListHeaderComponent={
                    <>
                        <OfflineBanner message="Messages send when you’re back." />
                        {hasToolbar && (
                            <ThreadToolbar threads={threads} filter={filter} onChange={setFilter} />
                        )}
                    </>
                }
                ListEmptyComponent={
                    <SnapshotContent>
                        {threads.length > 0 ? (
                            <EmptyState
                                {...(filter.search ? NO_SEARCH_RESULT : NO_UNREAD_THREAD)}
                                action={{
                                    label: 'Show all',
                                    variant: 'secondary',
                                    onPress: () => setFilter(NO_FILTER),
                                }}
                            />
                        ) : (
                            <NoThreadsState isCoach={isCoach} />
                        )}
                    </SnapshotContent>
                }
                ListFooterComponentStyle={styles.footer}
                ListFooterComponent={
                    <PageLoader
                        isLoading={olderThreads.isLoading}
                        errorMessage={olderThreads.isError && 'We couldn’t load older conversations.'}
                        onRetry={olderThreads.refetch}
                    />
                }
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { gap: 0 },
    header: { gap: spacing.sm, marginBottom: spacing.md },
    footer: { marginTop: spacing.md },
});

export default ThreadListScreen;
