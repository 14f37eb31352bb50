import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../src/theme';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

const CountBadge = ({ count, style }) => {
    const styles = useThemedStyles(createStyles);
    if (!count) {
        return null;
    }
    return (
        <View style={[styles.badge, style]}>
            <AppText variant="microStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        badge: {
            minWidth: 18,
            minHeight: 18,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: spacing.xs,
            borderRadius: radii.pill,
            backgroundColor: colors.primary,
        },
    });

export default CountBadge;
