import { useContext, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { FieldRevealContext } from '../src/hooks/useFieldReveal';
import { useAppTheme } from '../src/theme';

/** A TextInput whose placeholder, cursor, selection and keyboard follow the app's theme. It stays visible above the keyboard. */
const AppTextInput = ({ ref, onFocus, ...inputProps }) => {
    const { colors, isDark } = useAppTheme();
    const fieldReveal = useContext(FieldRevealContext);
    const inputRef = useRef(null);

    useImperativeHandle(ref, () => inputRef.current);

    const handleFocus = event => {
        fieldReveal?.setFocusedInput(inputRef.current);
        onFocus?.(event);
    };

    return (
        <TextInput
            ref={inputRef}
            onFocus={handleFocus}
            placeholderTextColor={colors.onSurfaceMuted}
            // iOS derives a translucent highlight from this colour; Android paints it as given.
            selectionColor={Platform.OS === 'android' ? colors.selection : colors.primary}
            cursorColor={colors.primary}
            selectionHandleColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            {...inputProps}
        />
    );
};

export default AppTextInput;
