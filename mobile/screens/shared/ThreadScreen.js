import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import MessageList from '../../components/chat/MessageList';
import ThreadComposer from '../../components/chat/ThreadComposer';
import ThreadHeader from '../../components/chat/ThreadHeader';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SnapshotContent from '../../components/SnapshotContent';
import StackHeader from '../../components/StackHeader';
import useOlderThreads from '../../src/hooks/useOlderThreads';
import useThreadReceipt from '../../src/hooks/useThreadReceipt';
import { useIsPartnerTyping } from '../../src/hooks/useTyping';
import { selectThreadWithUser } from '../../src/store/chat/selectors';
import { synchronize } from '../../src/store/sync';

const Conversation = ({ thread, sharedLog }) => {
    const listRef = useRef(null);
    const isPartnerTyping = useIsPartnerTyping(thread.id);
    useThreadReceipt(thread);

    return (
        <Screen isFullBleed>
            <ThreadHeader thread={thread} isPartnerTyping={isPartnerTyping} />
            <MessageList thread={thread} isPartnerTyping={isPartnerTyping} listRef={listRef} />
            {thread.isReadOnly ? (
                <ActionFooter>
                    <AppIcon name="lock-closed-outline" size={20} color="onSurfaceMuted" />
                    <AppText variant="small" color="onSurfaceVariant" style={styles.closedText}>
                        You and {thread.partnerName} are no longer connected. You can still read this
                        conversation.
                    </AppText>
                </ActionFooter>
            ) : (
                <ThreadComposer
                    thread={thread}
                    sharedLog={sharedLog}
                    onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
                />
            )}
        </Screen>
    );
};

/** The thread with the user `userId`. `sharedLog` is attached to the next message. */
const ThreadScreen = ({ route }) => {
    const dispatch = useDispatch();
    const { userId, sharedLog } = route.params;
    const thread = useSelector(state => selectThreadWithUser(state, userId));
    const olderThreads = useOlderThreads();
    if (thread) {
        return <Conversation key={thread.id} thread={thread} sharedLog={sharedLog} />;
    }

    const renderUnavailable = () => (
        <EmptyState
            icon="chatbubbles-outline"
            tone="neutral"
            title="This conversation isn’t available"
            message="You may no longer be connected to this person."
            action={{ label: 'Refresh', variant: 'secondary', onPress: () => dispatch(synchronize()) }}
        />
    );

    return (
        <Screen>
            <StackHeader title="Messages" />
            <ScreenScrollView>
                <SnapshotContent>
                    {olderThreads.isUninitialized ? (
                        renderUnavailable()
                    ) : (
                        <QueryContent query={olderThreads}>{renderUnavailable}</QueryContent>
                    )}
                </SnapshotContent>
            </ScreenScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    closedText: { flex: 1 },
});

export default ThreadScreen;
