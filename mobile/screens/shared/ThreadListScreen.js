import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import ThreadRow from '../../components/chat/ThreadRow';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SearchField from '../../components/SearchField';
import SnapshotContent from '../../components/SnapshotContent';
import StackHeader from '../../components/StackHeader';
import TopBar from '../../components/TopBar';
import useRefresh from '../../src/hooks/useRefresh';
import { selectUser } from '../../src/store/account/selectors';
import { selectThreads } from '../../src/store/chat/selectors';
import { spacing } from '../../src/theme';

const MIN_SEARCHABLE_THREAD_COUNT = 7;

const EMPTY_MESSAGES_BY_ROLE = {
    coach: 'Share your connect code. Each client who enters it gets a conversation with you here.',
    client: 'Enter your coach’s connect code in Settings, and you can message them here.',
};

/** A tab for a coach, and a pushed screen for a client. */
const ThreadListScreen = ({ navigation }) => {
    const role = useSelector(selectUser)?.role;
    const threads = useSelector(selectThreads);
    const refresh = useRefresh();
    const [search, setSearch] = useState('');
    const searchTerm = search.trim().toLowerCase();
    const canBroadcast = role === 'coach' && threads.filter(thread => !thread.isReadOnly).length > 1;

    return (
        <Screen>
            {role === 'coach' ? <TopBar title="Messages" /> : <StackHeader title="Messages" />}
            <ScreenList
                refresh={refresh}
                data={threads.filter(thread => (thread.partnerName ?? '').toLowerCase().includes(searchTerm))}
                renderItem={({ item }) => <ThreadRow thread={item} />}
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
                        {searchTerm ? (
                            <EmptyState
                                icon="search-outline"
                                title="No one by that name"
                                message="Check the spelling."
                            />
                        ) : (
                            <EmptyState
                                icon="chatbubbles-outline"
                                title="No messages"
                                message={EMPTY_MESSAGES_BY_ROLE[role]}
                                action={{
                                    label: 'Open Settings',
                                    onPress: () => navigation.navigate('Settings'),
                                }}
                            />
                        )}
                    </SnapshotContent>
                }
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    stack: { gap: spacing.sm },
});

export default ThreadListScreen;
