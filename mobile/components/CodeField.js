import { CODE_LENGTH, normalizeCode } from '@matside/domain/accounts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useThemedStyles } from '../src/theme';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldFrame from './FieldFrame';
import { createInputStyles } from './inputStyles';

const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** One cell per character, under a single transparent input, so that pasting and autofill work. */
const CodeField = ({ label, isOptional, hint, error, value, onChange, ...inputProps }) => {
    const inputStyles = useThemedStyles(createInputStyles);
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;
    return (
        <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
            <View>
                <View aria-hidden style={styles.cells}>
                    {CELL_INDEXES.map(index => (
                        <View
                            key={index}
                            style={[
                                inputStyles.box,
                                index === activeIndex && inputStyles.focusedBox,
                                error && inputStyles.invalidBox,
                                styles.cell,
                            ]}
                        >
                            <AppText variant="numeral">{value[index]}</AppText>
                        </View>
                    ))}
                </View>
                <AppTextInput
                    aria-label={label}
                    accessibilityHint={error || hint}
                    value={value}
                    onChangeText={text => onChange(normalizeCode(text).slice(0, CODE_LENGTH))}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    caretHidden
                    style={styles.input}
                    {...inputProps}
                />
            </View>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    cells: { flexDirection: 'row', gap: spacing.sm },
    cell: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 0 },
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});

export default CodeField;
