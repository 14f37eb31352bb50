import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';
import InstructionSteps from './InstructionSteps';

/** Takes the place of a video or demonstration: the reason, then the `steps`. */
const MediaFallback = ({ hasVideo, steps }) => (
    <ScrollView nestedScrollEnabled style={StyleSheet.absoluteFill} contentContainerStyle={styles.content}>
        <Row style={steps.length === 0 && styles.centered}>
            <AppIcon
                name={hasVideo ? 'cloud-offline-outline' : 'videocam-off-outline'}
                size={18}
                color="onSurfaceVariant"
            />
            <AppText variant="smallStrong" color="onSurfaceVariant" style={styles.reason}>
                {hasVideo ? 'The video isn’t available right now' : 'This exercise has no video'}
            </AppText>
        </Row>
        <InstructionSteps steps={steps} />
    </ScrollView>
);

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
    centered: { justifyContent: 'center' },
    reason: { flexShrink: 1 },
});

export default MediaFallback;
