import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useMessageAnnouncement from '../../src/hooks/useMessageAnnouncement';
import useThreadHistory from '../../src/hooks/useThreadHistory';
import { selectUser } from '../../src/store/account/selectors';
import { selectMessageWrites, selectThreadMessages } from '../../src/store/chat/selectors';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import { buildMessageRows } from '../../src/utils/chatFormat';
import FailedWriteCard from '../FailedWriteCard';
import PageLoader from '../PageLoader';
import EmptyThread from './EmptyThread';
import LatestMessageButton from './LatestMessageButton';
import MessageBubble from './MessageBubble';
import TypingIndicator from './TypingIndicator';

const END_THRESHOLD = 120;

// A new message moves the list only when the user is already at its end.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: END_THRESHOLD };

const getRowKey = ({ message }) => `${message.senderId}:${message.clientId}`;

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
    // The thread's last sequence number when the user scrolled back, or null at the end of the list.
    const [lastSeenNumber, setLastSeenNumber] = useState(null);
    const userId = user?.id;
    const rows = useMemo(
        () => buildMessageRows(messages, { userId, today, timezone }),
        [messages, userId, today, timezone],
    );
    useMessageAnnouncement(rows[0], thread.partnerName);
    const isCoach = user?.role === 'coach';
    const openLog = useCallback(
        logId =>
            navigation.navigate(isCoach ? 'ClientLog' : 'LogDetail', {
                logId,
                clientName: thread.partnerName,
            }),
        [navigation, isCoach, thread.partnerName],
    );

    const handleScroll = ({ nativeEvent }) => {
        const isAtEnd = nativeEvent.contentOffset.y <= END_THRESHOLD;
        setLastSeenNumber(isAtEnd ? null : (lastSeenNumber ?? thread.lastMessage?.sequenceNumber ?? 0));
    };

    if (rows.length === 0 && failedWrites.length === 0) {
        return <EmptyThread history={history} partnerName={thread.partnerName} />;
    }
    return (
        <View style={styles.frame}>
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
                onScroll={handleScroll}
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
                            <FailedWriteCard key={write.id} write={write} isFinal={thread.isReadOnly} />
                        ))}
                        {isPartnerTyping && <TypingIndicator />}
                    </View>
                }
                ListFooterComponent={
                    <PageLoader
                        isLoading={history.olderStatus === 'loading'}
                        errorMessage={
                            history.olderStatus === 'failed' && 'We couldn’t load earlier messages.'
                        }
                        onRetry={history.loadOlder}
                    />
                }
            />
            {lastSeenNumber !== null && (
                <LatestMessageButton
                    count={
                        rows.filter(row => !row.isOwn && row.message.sequenceNumber > lastSeenNumber).length
                    }
                    onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { flex: 1 },
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    latest: { gap: spacing.sm },
});

export default MessageList;
