import { ActivityIndicator, StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing, useAppTheme } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const VARIANTS = {
    primary: { fill: 'primary', color: 'onPrimary' },
    secondary: { fill: 'primarySoft', color: 'primary' },
    neutral: { fill: 'surfaceMuted', color: 'onSurface' },
    danger: { fill: 'dangerSoft', color: 'danger' },
    hero: { fill: 'onHero', color: 'onHeroButton' },
    text: { color: 'primary' },
};

/** `isFlexible` shares the width of a row with its siblings. */
const Button = ({
    label,
    icon,
    variant = 'primary',
    isCompact,
    isFlexible,
    isLoading,
    onPress,
    style,
    ...touchableProps
}) => {
    const { colors } = useAppTheme();
    const { fill, color } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            onPress={isLoading ? undefined : onPress}
            style={[
                styles.button,
                isCompact && styles.compact,
                isFlexible && styles.flexible,
                { backgroundColor: colors[fill] },
                style,
            ]}
            {...touchableProps}
        >
            {isLoading ? (
                <ActivityIndicator color={colors[color]} />
            ) : (
                icon && <AppIcon name={icon} size={20} color={color} />
            )}
            <AppText
                variant={isCompact ? 'bodyStrong' : 'heading'}
                color={color}
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
    flexible: { flex: 1, paddingHorizontal: spacing.md },
    label: { flexShrink: 1 },
});

export default Button;
