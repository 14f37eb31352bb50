import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../components/Button';
import NoThreadsState from '../../components/chat/NoThreadsState';
import ThreadRow from '../../components/chat/ThreadRow';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PageLoader from '../../components/PageLoader';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SearchField from '../../components/SearchField';
import SnapshotContent from '../../components/SnapshotContent';
import StackHeader from '../../components/StackHeader';
import TopBar from '../../components/TopBar';
import useOlderThreads from '../../src/hooks/useOlderThreads';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import { selectThreads } from '../../src/store/chat/selectors';
import { spacing } from '../../src/theme';
import { matchesSearch } from '../../src/utils/clientFormat';

const MIN_SEARCHABLE_THREAD_COUNT = 7;

const renderThread = ({ item }) => <ThreadRow thread={item} />;

/** A tab for a coach, and a pushed screen for a client. */
const ThreadListScreen = ({ navigation }) => {
    const role = useSelector(selectUser)?.role;
    const threads = useSelector(selectThreads, shallowEqual);
    const olderThreads = useOlderThreads();
    const refresh = useRefresh();
    const [search, setSearch] = useState('');
    const canBroadcast = role === 'coach' && threads.filter(thread => !thread.isReadOnly).length > 1;

    return (
        <Screen>
            {role === 'coach' ? <TopBar title="Messages" /> : <StackHeader title="Messages" />}
            <ScreenList
                refresh={refresh}
                data={threads.filter(thread => matchesSearch(thread.partnerName, search))}
                renderItem={renderThread}
                contentStyle={styles.stack}
                ListHeaderComponent={
                    <View style={styles.stack}>
                        <OfflineBanner message="Messages send when you’re back." />
                        {threads.length >= MIN_SEARCHABLE_THREAD_COUNT && (
                            <SearchField
                                placeholder="Search conversations"
                                value={search}
                                onChange={setSearch}
                            />
                        )}
                        {canBroadcast && (
                            <Button
                                label="Message several clients"
                                icon="megaphone-outline"
                                variant="secondary"
                                isCompact
                                onPress={() => navigation.navigate('Broadcast')}
                            />
                        )}
                    </View>
                }
                ListEmptyComponent={
                    <SnapshotContent>
                        {threads.length > 0 ? (
                            <EmptyState
                                icon="search-outline"
                                title="No one by that name"
                                message="Check the spelling."
                            />
                        ) : (
                            <NoThreadsState isCoach={role === 'coach'} />
                        )}
                    </SnapshotContent>
                }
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
    stack: { gap: spacing.sm },
});

export default ThreadListScreen;
