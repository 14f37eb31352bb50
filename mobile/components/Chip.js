import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing, useThemedStyles } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

/** `role` is `radio` when one chip of a group is selected, and `checkbox` when several can be. */
const Chip = ({ label, icon, isSelected = false, role = 'radio', onPress }) => {
    const styles = useThemedStyles(createStyles);
    const color = isSelected ? 'surface' : 'onSurfaceVariant';
    return (
        <Touchable
            role={role}
            aria-checked={role === 'button' ? undefined : isSelected}
            hitSlop={spacing.xs}
            onPress={onPress}
            style={[styles.chip, isSelected && styles.selectedChip]}
        >
            {icon && <AppIcon name={icon} size={16} color={color} />}
            <AppText
                variant="smallStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        chip: {
            maxWidth: '100%',
            minHeight: sizes.chip,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.xs,
            paddingHorizontal: spacing.lg,
            borderRadius: radii.pill,
            borderWidth: StyleSheet.hairlineWidth,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        label: { flexShrink: 1 },
        selectedChip: { borderColor: colors.onSurface, backgroundColor: colors.onSurface },
    });

export default Chip;
