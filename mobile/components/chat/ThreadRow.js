import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectMessageWrites } from '../../src/store/chat/selectors';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { selectUserId } from '../../src/store/session';
import { spacing } from '../../src/theme';
import { formatPreview, formatThreadTime } from '../../src/utils/chatFormat';
import AppText from '../AppText';
import Card from '../Card';
import CountBadge from '../CountBadge';
import Pill from '../Pill';
import Row from '../Row';
import UserAvatar from '../UserAvatar';

const selectHasWrite = (state, threadId, status) =>
    selectMessageWrites(state).some(write => write.status === status && write.payload.threadId === threadId);

const ThreadRow = ({ thread }) => {
    const navigation = useNavigation();
    const userId = useSelector(selectUserId);
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);
    const hasPendingWrite = useSelector(state => selectHasWrite(state, thread.id, 'pending'));
    const hasFailedWrite = useSelector(state => selectHasWrite(state, thread.id, 'failed'));
    const { partnerId, partnerName, lastMessage, unreadCount, isReadOnly } = thread;
    const isUnread = unreadCount > 0;
    const preview = lastMessage ? formatPreview(lastMessage, userId) : 'No messages yet. Say hello.';

    return (
        <Card
            aria-label={`${partnerName}, ${isUnread ? `${unreadCount} unread, ` : ''}${preview}`}
            onPress={() => navigation.navigate('Thread', { userId: partnerId })}
            style={styles.card}
        >
            <UserAvatar name={partnerName} size={48} />
            <View style={styles.lines}>
                <Row isSpread>
                    <AppText variant="heading" numberOfLines={1} style={styles.text}>
                        {partnerName}
                    </AppText>
                    {lastMessage && (
                        <AppText
                            variant={isUnread ? 'smallStrong' : 'small'}
                            color={isUnread ? 'primary' : 'onSurfaceMuted'}
                        >
                            {formatThreadTime(lastMessage.sentAt, today, timezone)}
                        </AppText>
                    )}
                </Row>
                <Row isSpread>
                    <AppText
                        variant={isUnread ? 'smallStrong' : 'small'}
                        color={isUnread ? 'onSurface' : 'onSurfaceMuted'}
                        numberOfLines={1}
                        style={styles.text}
                    >
                        {preview}
                    </AppText>
                    {hasPendingWrite && <Pill label="Pending" tone="warning" />}
                    {hasFailedWrite && <Pill label="Not sent" tone="danger" />}
                    {isReadOnly && <Pill label="Closed" />}
                    <CountBadge count={unreadCount} />
                </Row>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
    lines: { flex: 1, gap: spacing.xxs },
    text: { flex: 1 },
});

export default memo(ThreadRow);
