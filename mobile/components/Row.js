import { StyleSheet, View } from 'react-native';
import { spacing } from '../src/theme';

/** Lays its children out horizontally, centred on one line. */
const Row = ({ gap = spacing.sm, isSpread, isWrapping, style, ...viewProps }) => (
    <View
        style={[styles.row, { gap }, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
        {...viewProps}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
    wrapping: { flexWrap: 'wrap' },
});

export default Row;
