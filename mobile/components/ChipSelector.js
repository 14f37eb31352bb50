import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../src/theme';
import Chip from './Chip';

// A chip that starts at most this far from the edge is visible on the narrowest phone.
const REVEAL_OFFSET = 180;

/** One choice among `options` (`{ value, label }`), in a row that scrolls to the screen's edges. */
const ChipSelector = ({ label, options, value, onChange }) => {
    const scrollRef = useRef(null);
    const [initialValue] = useState(value);

    const revealInitialChip = ({ nativeEvent: { layout } }) => {
        if (layout.x > REVEAL_OFFSET) {
            scrollRef.current.scrollTo({ x: layout.x - REVEAL_OFFSET, animated: false });
        }
    };

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            role="radiogroup"
            aria-label={label}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.chips}
        >
            {options.map(option => (
                <View
                    key={String(option.value)}
                    style={styles.chip}
                    onLayout={option.value === initialValue ? revealInitialChip : undefined}
                >
                    <Chip
                        label={option.label}
                        isSelected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                </View>
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
    chip: { maxWidth: 236 },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default ChipSelector;
