import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import Shimmer from '../Shimmer';

/** Placeholder bubbles while the first page of a thread loads. */
const ThreadSkeleton = () => {
    const styles = useThemedStyles(createStyles);
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.frame}>
            <Shimmer>
                <View style={styles.column}>
                    <View style={[styles.bubble, styles.longBubble]} />
                    <View style={[styles.bubble, styles.ownBubble]} />
                    <View style={styles.bubble} />
                    <View style={[styles.bubble, styles.longBubble, styles.ownBubble]} />
                </View>
            </Shimmer>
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
