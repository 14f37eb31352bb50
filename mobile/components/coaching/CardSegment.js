import { StyleSheet, View } from 'react-native';
import { radii, useThemedStyles } from '../../src/theme';

/** One row of a virtualized list that looks like a ListCard. The list must have no gap. */
const CardSegment = ({ isFirst, isLast, children }) => {
    const styles = useThemedStyles(createStyles);
    return <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        segment: {
            overflow: 'hidden',
            borderWidth: StyleSheet.hairlineWidth,
            borderBottomWidth: 0,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
        last: {
            borderBottomWidth: StyleSheet.hairlineWidth,
            borderBottomLeftRadius: radii.card,
            borderBottomRightRadius: radii.card,
        },
    });

export default CardSegment;
