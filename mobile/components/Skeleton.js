import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../src/theme';
import Card from './Card';
import Shimmer from './Shimmer';

/** Placeholder cards while data loads. */
const Skeleton = ({ hasHero, rowCount = 3 }) => {
    const styles = useThemedStyles(createStyles);
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.column}>
            {hasHero && (
                <Card>
                    <Shimmer>
                        <View style={styles.heroRow}>
                            <View style={styles.lines}>
                                <View style={[styles.line, styles.shortLine]} />
                                <View style={[styles.line, styles.titleLine]} />
                                <View style={[styles.line, styles.shortLine]} />
                                <View style={[styles.line, styles.buttonLine]} />
                            </View>
                            <View style={styles.picture} />
                        </View>
                    </Shimmer>
                </Card>
            )}
            <Card>
                <Shimmer>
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
                </Shimmer>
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
