import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, typography } from '../src/theme';

/** The box that every field shares. A thicker border takes its width from the padding. */
export const createInputStyles = ({ colors }) =>
    StyleSheet.create({
        box: {
            minHeight: sizes.control,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
            paddingHorizontal: spacing.lg - 1,
            borderWidth: 1,
            borderRadius: radii.input,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        focusedBox: { borderWidth: 2, paddingHorizontal: spacing.lg - 2, borderColor: colors.primary },
        invalidBox: { borderColor: colors.danger },
        input: {
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            paddingHorizontal: 0,
            paddingVertical: spacing.sm,
            fontSize: typography.body.fontSize + 1,
            color: colors.onSurface,
            outlineWidth: 0,
            outlineStyle: 'solid',
        },
    });
