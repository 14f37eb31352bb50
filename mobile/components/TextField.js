import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useThemedStyles } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldFrame from './FieldFrame';
import { createInputStyles } from './inputStyles';

// On iOS these keypads have no Return key, and get a toolbar button only with an `enterKeyHint`.
const KEYPAD_INPUT_MODES = ['numeric', 'decimal'];

/** Other props, such as `ref` and `inputMode`, go to the TextInput. `nextRef` makes Return focus that field. */
const TextField = ({
    label,
    isOptional,
    hint,
    error,
    icon,
    suffix,
    trailing,
    nextRef,
    onChange,
    onFocus,
    onBlur,
    style,
    boxStyle,
    ...inputProps
}) => {
    const inputStyles = useThemedStyles(createInputStyles);
    const [isFocused, setIsFocused] = useState(false);
    const nextFieldProps = nextRef && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => nextRef.current.focus(),
    };

    const handleFocus = () => {
        setIsFocused(true);
        onFocus?.();
    };

    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error} style={style}>
            <View
                style={[
                    inputStyles.box,
                    boxStyle,
                    isFocused && inputStyles.focusedBox,
                    error && inputStyles.invalidBox,
                ]}
            >
                {icon && <AppIcon name={icon} size={20} color="onSurfaceMuted" />}
                <AppTextInput
                    aria-label={label}
                    accessibilityHint={error || hint || suffix}
                    enterKeyHint={KEYPAD_INPUT_MODES.includes(inputProps.inputMode) ? 'done' : undefined}
                    onChangeText={onChange}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[inputStyles.input, inputProps.multiline && styles.multilineInput]}
                    {...nextFieldProps}
                    {...inputProps}
                />
                {Boolean(suffix) && <AppText color="onSurfaceMuted">{suffix}</AppText>}
                {trailing && <View style={styles.trailing}>{trailing}</View>}
            </View>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    multilineInput: { minHeight: 88, maxHeight: 180, paddingTop: spacing.md, textAlignVertical: 'top' },
    trailing: { marginRight: -spacing.md, marginVertical: -spacing.xxs },
});

export default TextField;
