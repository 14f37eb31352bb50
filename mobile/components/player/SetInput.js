import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, typography, useThemedStyles } from '../../src/theme';
import AppTextInput from '../AppTextInput';

/** A number in a table of sets. `variant` is `upcoming`, `active` or `done`. */
const SetInput = ({ label, value, variant = 'upcoming', isInvalid, onChange, onFocus, ...inputProps }) => {
    const styles = useThemedStyles(createStyles);
    const [isFocused, setIsFocused] = useState(false);

    const handleFocus = () => {
        setIsFocused(true);
        onFocus?.();
    };

    return (
        <AppTextInput
            aria-label={label}
            value={value}
            placeholder="–"
            selectTextOnFocus
            maxLength={8}
            maxFontSizeMultiplier={1.2}
            onChangeText={onChange}
            onFocus={handleFocus}
            onBlur={() => setIsFocused(false)}
            style={[
                styles.input,
                value.length > 4 && styles.longValue,
                styles[variant],
                isFocused && [styles.active, styles.focused],
                isInvalid && styles.invalid,
            ]}
            {...inputProps}
        />
    );
};

export const SET_INPUT_WIDTH = 58;

const createStyles = ({ colors }) =>
    StyleSheet.create({
        input: {
            width: SET_INPUT_WIDTH,
            height: sizes.touchTarget,
            padding: 0,
            borderWidth: 1,
            borderColor: 'transparent',
            borderRadius: radii.input,
            fontSize: typography.numeral.fontSize,
            fontWeight: typography.numeral.fontWeight,
            textAlign: 'center',
            color: colors.onSurface,
            outlineWidth: 0,
            outlineStyle: 'solid',
        },
        longValue: { fontSize: typography.heading.fontSize },
        upcoming: { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceMuted },
        active: { color: colors.onSurface, borderColor: colors.primary, backgroundColor: colors.surface },
        done: { backgroundColor: 'transparent' },
        focused: { borderWidth: 2 },
        invalid: { borderColor: colors.danger },
    });

export default SetInput;
