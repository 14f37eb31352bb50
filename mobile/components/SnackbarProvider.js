import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarContext } from '../src/hooks/useSnackbar';
import { radii, sizes, spacing, useThemedStyles } from '../src/theme';
import AppText from './AppText';
import LinkButton from './LinkButton';

const VISIBLE_MILLISECONDS = { plain: 3000, withAction: 6000 };

// Clears a tab bar or an action footer.
const BOTTOM_OFFSET = 84;

const SnackbarProvider = ({ children }) => {
    const styles = useThemedStyles(createStyles);
    const { bottom } = useSafeAreaInsets();
    const [snackbar, setSnackbar] = useState(null);
    const showSnackbar = useCallback((message, action) => setSnackbar(message && { message, action }), []);

    useEffect(() => {
        if (snackbar) {
            AccessibilityInfo.announceForAccessibility(snackbar.message);
            const timer = setTimeout(
                () => setSnackbar(null),
                VISIBLE_MILLISECONDS[snackbar.action ? 'withAction' : 'plain'],
            );
            return () => clearTimeout(timer);
        }
    }, [snackbar]);

    const runAction = () => {
        setSnackbar(null);
        snackbar.action.onPress();
    };

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            {snackbar && (
                <View role="status" style={[styles.snackbar, { bottom: bottom + BOTTOM_OFFSET }]}>
                    <View style={styles.message}>
                        <AppText color="surface">{snackbar.message}</AppText>
                    </View>
                    {snackbar.action && (
                        <LinkButton label={snackbar.action.label} color="primarySoft" onPress={runAction} />
                    )}
                </View>
            )}
        </SnackbarContext>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        snackbar: {
            position: 'absolute',
            left: spacing.lg,
            right: spacing.lg,
            minHeight: sizes.control,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.lg,
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.md,
            borderRadius: radii.input,
            backgroundColor: colors.onSurface,
            pointerEvents: 'box-none',
        },
        message: { flex: 1, pointerEvents: 'none' },
    });

export default SnackbarProvider;
