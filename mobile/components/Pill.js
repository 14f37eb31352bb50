import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, useAppTheme } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

const Pill = ({ label, icon, tone = 'neutral', style }) => {
    const { colors } = useAppTheme();
    const { color, fill } = TONES[tone];
    return (
        <View style={[styles.pill, { backgroundColor: colors[fill] }, style]}>
            {icon && <AppIcon name={icon} size={12} color={color} />}
            <AppText variant="microStrong" color={color} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    label: { flexShrink: 1 },
});

export default Pill;
