import { Platform, TextInput } from 'react-native';
import { useAppTheme } from '../src/theme';

/** A TextInput whose placeholder, cursor, selection and keyboard follow the app's theme. */
const AppTextInput = inputProps => {
    const { colors, isDark } = useAppTheme();
    return (
        <TextInput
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
