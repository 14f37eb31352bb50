import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { spacing, useAppTheme, useThemedStyles } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import { createInputStyles } from './inputStyles';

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
    onBlur,
    style,
    boxStyle,
    ...inputProps
}) => {
    const { colors } = useAppTheme();
    const inputStyles = useThemedStyles(createInputStyles);
    const [isFocused, setIsFocused] = useState(false);
    const nextFieldProps = nextRef && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => nextRef.current.focus(),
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
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.onSurfaceMuted}
                    selectionColor={colors.primary}
                    maxFontSizeMultiplier={2}
                    onChangeText={onChange}
                    onFocus={() => setIsFocused(true)}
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
