import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../src/store/environment';
import { spacing } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import LinkButton from '../LinkButton';
import Row from '../Row';
import InstructionSteps from './InstructionSteps';

const REASONS = {
    noVideo: { icon: 'videocam-off-outline', text: 'This exercise has no video' },
    offline: { icon: 'cloud-offline-outline', text: 'The video plays when you’re back online' },
    failed: { icon: 'alert-circle-outline', text: 'We couldn’t play the video' },
};

/** Takes the place of a video or demonstration: the reason, then the `steps`. */
const MediaFallback = ({ hasVideo, steps, onRetry }) => {
    const videoReason = useSelector(selectIsOnline) ? REASONS.failed : REASONS.offline;
    const reason = hasVideo ? videoReason : REASONS.noVideo;
    return (
        <ScrollView
            nestedScrollEnabled
            style={StyleSheet.absoluteFill}
            contentContainerStyle={styles.content}
        >
            <Row style={steps.length === 0 && styles.centered}>
                <AppIcon name={reason.icon} size={18} color="onSurfaceVariant" />
                <AppText variant="smallStrong" color="onSurfaceVariant" style={styles.reason}>
                    {reason.text}
                </AppText>
                {reason === REASONS.failed && <LinkButton label="Try again" onPress={onRetry} />}
            </Row>
            <InstructionSteps steps={steps} />
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
    centered: { justifyContent: 'center' },
    reason: { flexShrink: 1 },
});

export default MediaFallback;
