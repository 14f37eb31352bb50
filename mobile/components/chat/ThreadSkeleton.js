import { StyleSheet, View } from 'react-native';
import { useServices } from '../../src/services/context';
import { radii, spacing, useAppTheme, useThemedStyles } from '../../src/theme';

/** Placeholder bubbles while the first page of a thread loads. */
const ThreadSkeleton = () => {
    const { SkeletonShimmer } = useServices();
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.frame}>
            <SkeletonShimmer backgroundColor={colors.border} highlightColor={colors.surfaceMuted}>
                <View style={styles.column}>
                    <View style={[styles.bubble, styles.longBubble]} />
                    <View style={[styles.bubble, styles.ownBubble]} />
                    <View style={styles.bubble} />
                    <View style={[styles.bubble, styles.longBubble, styles.ownBubble]} />
                </View>
            </SkeletonShimmer>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        frame: { flexGrow: 1, justifyContent: 'flex-end' },
        column: { gap: spacing.md },
        bubble: { width: '50%', height: 40, borderRadius: radii.bubble, backgroundColor: colors.border },
        longBubble: { width: '75%', height: 60 },
        ownBubble: { alignSelf: 'flex-end' },
    });

export default ThreadSkeleton;
