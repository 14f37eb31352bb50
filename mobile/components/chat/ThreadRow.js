import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraft } from '../../src/hooks/useDraft';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import { selectLastMessageWrite } from '../../src/store/chat/selectors';
import { selectTimezone, selectToday } from '../../src/store/environment';
import { selectUserId } from '../../src/store/session';
import { spacing } from '../../src/theme';
import { formatPreview, formatThreadTime } from '../../src/utils/chatFormat';
import { joinDetails } from '../../src/utils/format';
import AppText from '../AppText';
import CountBadge from '../CountBadge';
import Pill from '../Pill';
import Row from '../Row';
import Touchable from '../Touchable';
import UserAvatar from '../UserAvatar';

/** Returns the Pill props of the most urgent state, if there is one. */
const getStatus = ({ failedWrite, pendingWrite, isReadOnly }) => {
    if (failedWrite) {
        return { label: 'Not sent', tone: 'danger' };
    }
    if (pendingWrite) {
        return { label: 'Pending', tone: 'warning' };
    }
    return isReadOnly ? { label: 'Closed' } : null;
};

const ThreadRow = ({ thread }) => {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const userId = useSelector(selectUserId);
    const today = useSelector(selectToday);
    const timezone = useSelector(selectTimezone);
    const { id, partnerId, partnerName, lastMessage, unreadCount, isReadOnly } = thread;
    const draft = useSelector(state => (isReadOnly ? '' : selectDraft(state, id)));
    const pendingWrite = useSelector(state => selectLastMessageWrite(state, id, 'pending'));
    const failedWrite = useSelector(state => selectLastMessageWrite(state, id, 'failed'));
    const isUnread = unreadCount > 0;
    const preview = formatPreview(thread, { userId, draft, queuedMessage: pendingWrite?.payload });
    const time = lastMessage && formatThreadTime(lastMessage.sentAt, today, timezone);
    const status = getStatus({ failedWrite, pendingWrite, isReadOnly });

    return (
        <Touchable
            aria-label={`${partnerName}, ${isUnread ? `${unreadCount} unread, ` : ''}${preview}`}
            accessibilityHint={joinDetails(status?.label, time)}
            onPress={() => navigation.navigate('Thread', { userId: partnerId })}
            style={styles.row}
        >
            {!isLargeText && <UserAvatar name={partnerName} size={48} />}
            <View style={styles.lines}>
                <Row isSpread>
                    <AppText variant="heading" numberOfLines={1} style={styles.text}>
                        {partnerName}
                    </AppText>
                    {time && (
                        <AppText
                            variant={isUnread ? 'smallStrong' : 'small'}
                            color={isUnread ? 'primary' : 'onSurfaceMuted'}
                            maxFontSizeMultiplier={1.4}
                        >
                            {time}
                        </AppText>
                    )}
                </Row>
                <Row isSpread>
                    <AppText
                        variant={isUnread ? 'smallStrong' : 'small'}
                        color={isUnread ? 'onSurface' : 'onSurfaceMuted'}
                        numberOfLines={2}
                        style={styles.text}
                    >
                        {preview}
                    </AppText>
                    {status && <Pill {...status} />}
                    <CountBadge count={unreadCount} />
                </Row>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    lines: { flex: 1, gap: spacing.xxs },
    text: { flex: 1 },
});

export default memo(ThreadRow);
