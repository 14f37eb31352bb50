import { StyleSheet, View } from 'react-native';
import { useServices } from '../src/services/context';
import { radii, spacing, useAppTheme, useThemedStyles } from '../src/theme';
import Card from './Card';

/** Placeholder cards while data loads. The shimmer library reads plain Views only, so they are inline. */
const Skeleton = ({ hasHero, rowCount = 3 }) => {
    const { SkeletonShimmer } = useServices();
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    const shimmerColors = { backgroundColor: colors.border, highlightColor: colors.surfaceMuted };
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.column}>
            {hasHero && (
                <Card>
                    <SkeletonShimmer {...shimmerColors}>
                        <View style={styles.heroRow}>
                            <View style={styles.lines}>
                                <View style={[styles.line, styles.shortLine]} />
                                <View style={[styles.line, styles.titleLine]} />
                                <View style={[styles.line, styles.shortLine]} />
                                <View style={[styles.line, styles.buttonLine]} />
                            </View>
                            <View style={styles.picture} />
                        </View>
                    </SkeletonShimmer>
                </Card>
            )}
            <Card>
                <SkeletonShimmer {...shimmerColors}>
                    <View style={styles.column}>
                        {Array.from({ length: rowCount }, (_, index) => (
                            <View key={index} style={styles.row}>
                                <View style={styles.circle} />
                                <View style={styles.lines}>
                                    <View style={styles.line} />
                                    <View style={[styles.line, styles.shortLine]} />
                                </View>
                            </View>
                        ))}
                    </View>
                </SkeletonShimmer>
            </Card>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        column: { gap: spacing.md },
        row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
        heroRow: { flexDirection: 'row', gap: spacing.xxl },
        lines: { flex: 1, gap: spacing.sm },
        line: { width: '85%', height: 12, borderRadius: radii.thumbnail, backgroundColor: colors.border },
        shortLine: { width: '55%' },
        titleLine: { height: 24 },
        buttonLine: { height: 44, marginTop: 60, borderRadius: radii.sheet },
        circle: { width: 36, height: 36, borderRadius: 18, backgroundColor: colors.border },
        picture: { width: '40%', height: 176, borderRadius: radii.input, backgroundColor: colors.border },
    });

export default Skeleton;
