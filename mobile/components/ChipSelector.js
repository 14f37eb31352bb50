import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../src/theme';
import Chip from './Chip';

/** One choice among `options` (`{ value, label }`), in a row that scrolls to the screen's edges. */
const ChipSelector = ({ label, options, value, onChange }) => (
    <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
    >
        {options.map(option => (
            <Chip
                key={option.label}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
            />
        ))}
    </ScrollView>
);

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default ChipSelector;
