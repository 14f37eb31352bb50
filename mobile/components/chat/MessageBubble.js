import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import LinkedText from '../LinkedText';
import AttachedImage from './AttachedImage';
import MessageStatus from './MessageStatus';
import SharedLogCard from './SharedLogCard';

const TAIL_RADIUS = 6;

/** Takes a row of buildMessageRows. */
const MessageBubble = ({ message, isOwn, dayLabel, isGroupEnd, showsReadState, partnerName, onOpenLog }) => {
    const styles = useThemedStyles(createStyles);
    const { text, imageKey, file, sharedLog } = message;
    return (
        <View style={[styles.message, isOwn && styles.ownMessage]}>
            {dayLabel && (
                <AppText role="heading" variant="microStrong" color="onSurfaceMuted" style={styles.day}>
                    {dayLabel}
                </AppText>
            )}
            <AttachedImage
                imageKey={imageKey}
                file={file}
                label={isOwn ? 'Your photo' : `Photo from ${partnerName}`}
                style={styles.image}
            />
            {sharedLog && (
                <SharedLogCard
                    sharedLog={sharedLog}
                    onPress={onOpenLog && (() => onOpenLog(sharedLog.id))}
                    style={styles.sharedLog}
                />
            )}
            {text !== '' && (
                <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.partnerBubble]}>
                    <LinkedText
                        text={text}
                        selectable
                        accessibilityHint={isOwn ? 'From you' : `From ${partnerName}`}
                        color={isOwn ? 'onPrimary' : 'onSurface'}
                    />
                </View>
            )}
            {(isGroupEnd || showsReadState) && (
                <MessageStatus message={message} isOwn={isOwn} showsReadState={showsReadState} />
            )}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        message: { alignItems: 'flex-start', gap: spacing.xs, marginTop: spacing.xs },
        ownMessage: { alignItems: 'flex-end' },
        day: { alignSelf: 'center', marginVertical: spacing.sm },
        image: { width: '76%', aspectRatio: 1.4, borderRadius: radii.bubble },
        sharedLog: { width: '76%', borderRadius: radii.bubble },
        bubble: { maxWidth: '80%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.bubble },
        ownBubble: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
        partnerBubble: {
            borderBottomLeftRadius: TAIL_RADIUS,
            borderWidth: StyleSheet.hairlineWidth,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
    });

export default memo(MessageBubble);
