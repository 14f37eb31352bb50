import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../src/services/context';
import { spacing, useAppTheme, useThemedStyles } from '../src/theme';
import EmptyState from './EmptyState';

// It renders outside the navigator, so it cannot use Screen.
const CrashScreen = ({ resetErrorBoundary }) => {
    const styles = useThemedStyles(createStyles);
    const { isDark } = useAppTheme();
    return (
        <SafeAreaView style={styles.screen}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <EmptyState
                icon="bandage-outline"
                tone="warning"
                title="Something went wrong"
                message="Everything you’ve saved is safe, including a workout in progress."
                action={{ label: 'Back to start', onPress: () => resetErrorBoundary() }}
            />
        </SafeAreaView>
    );
};

/** Reports a rendering error. The store is outside the boundary, so a reset keeps the user's data. */
const AppErrorBoundary = ({ children }) => {
    const { crashReporter } = useServices();
    return (
        <ErrorBoundary FallbackComponent={CrashScreen} onError={error => crashReporter.reportError(error)}>
            {children}
        </ErrorBoundary>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: {
            flex: 1,
            justifyContent: 'center',
            padding: spacing.lg,
            backgroundColor: colors.background,
        },
    });

export default AppErrorBoundary;
