import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../src/hooks/useIsLargeText';
import { spacing, useThemedStyles } from '../src/theme';
import AppText from './AppText';
import Card from './Card';

/** A card of figures side by side, or one per line with large text. A stat is `{ value, unit, label, color }`. */
const StatRow = ({ stats, style }) => {
    const styles = useThemedStyles(useIsLargeText() ? createStackedStyles : createColumnStyles);
    return (
        <Card isFlush style={[styles.card, style]}>
            {stats.map(({ value, unit, label, color }, index) => (
                <View key={label} accessible style={[styles.stat, index > 0 && styles.dividedStat]}>
                    <AppText variant="numeral" color={color} align="center">
                        {value}
                        {Boolean(unit) && (
                            <AppText variant="smallStrong" color="onSurfaceMuted">{` ${unit}`}</AppText>
                        )}
                    </AppText>
                    <AppText variant="small" color="onSurfaceMuted" align="center">
                        {label}
                    </AppText>
                </View>
            ))}
        </Card>
    );
};

const createColumnStyles = ({ colors }) =>
    StyleSheet.create({
        card: { flexDirection: 'row', paddingVertical: spacing.md },
        stat: { flex: 1, paddingHorizontal: spacing.xs },
        dividedStat: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.border },
    });

const createStackedStyles = ({ colors }) =>
    StyleSheet.create({
        card: { paddingHorizontal: spacing.lg },
        stat: {
            flexDirection: 'row-reverse',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: spacing.md,
            paddingVertical: spacing.sm,
        },
        dividedStat: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
    });

export default StatRow;
