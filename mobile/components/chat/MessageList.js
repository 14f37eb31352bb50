import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useThreadHistory from '../../src/hooks/useThreadHistory';
import { selectUser } from '../../src/store/account/selectors';
import { selectMessageWrites, selectThreadMessages } from '../../src/store/chat/selectors';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { buildMessageRows } from '../../src/utils/chatFormat';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import FailedWriteCard from '../FailedWriteCard';
import PageLoader from '../PageLoader';
import ScreenScrollView from '../ScreenScrollView';
import MessageBubble from './MessageBubble';
import ThreadSkeleton from './ThreadSkeleton';
import TypingIndicator from './TypingIndicator';

// A new message moves the list only when the user is already at its end.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const getRowKey = ({ message }) => `${message.senderId}:${message.clientId}`;

const EmptyThread = ({ history, partnerName }) => {
    if (history.hasFailed) {
        return <ErrorState onRetry={history.refetch} />;
    }
    return history.isIncomplete ? (
        <ThreadSkeleton />
    ) : (
        <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message={`Say hello to ${partnerName}. Only the two of you can read this conversation.`}
        />
    );
};

/** The list is inverted, so it opens at the newest message and its header is at the bottom. */
const MessageList = ({ thread, isPartnerTyping, listRef }) => {
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);
    const messages = useSelector(state => selectThreadMessages(state, thread.id));
    const failedWrites = useSelector(selectMessageWrites).filter(
        write => write.status === 'failed' && write.payload.threadId === thread.id,
    );
    const history = useThreadHistory(thread);
    const userId = user?.id;
    const rows = useMemo(
        () => buildMessageRows(messages, { userId, today, timezone }),
        [messages, userId, today, timezone],
    );
    const isCoach = user?.role === 'coach';
    const openLog = useCallback(
        logId =>
            navigation.navigate(isCoach ? 'ClientLog' : 'LogDetail', {
                logId,
                clientName: thread.partnerName,
            }),
        [navigation, isCoach, thread.partnerName],
    );

    if (rows.length === 0 && failedWrites.length === 0) {
        return (
            <ScreenScrollView contentStyle={styles.emptyContent}>
                <EmptyThread history={history} partnerName={thread.partnerName} />
            </ScreenScrollView>
        );
    }
    return (
        <FlatList
            ref={listRef}
            inverted
            aria-label="Conversation"
            data={rows}
            keyExtractor={getRowKey}
            renderItem={({ item }) => (
                <MessageBubble
                    {...item}
                    partnerName={thread.partnerName}
                    onOpenLog={isCoach && thread.isReadOnly ? undefined : openLog}
                />
            )}
            initialNumToRender={15}
            onEndReached={history.loadOlder}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <View style={styles.latest}>
                    <PageLoader
                        errorMessage={history.hasFailed && 'Some new messages haven’t loaded.'}
                        onRetry={history.refetch}
                    />
                    {failedWrites.map(write => (
                        <FailedWriteCard key={write.id} write={write} />
                    ))}
                    {isPartnerTyping && <TypingIndicator />}
                </View>
            }
            ListFooterComponent={
                <PageLoader
                    isLoading={history.olderStatus === 'loading'}
                    errorMessage={history.olderStatus === 'failed' && 'We couldn’t load earlier messages.'}
                    onRetry={history.loadOlder}
                />
            }
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    emptyContent: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.lg },
    latest: { gap: spacing.sm },
});

export default MessageList;
