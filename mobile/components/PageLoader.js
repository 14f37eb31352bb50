import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../src/theme';
import Notice from './Notice';

/** The end of a paged list: a spinner while the next page loads, or a way to try again. */
const PageLoader = ({ isLoading, errorMessage, onRetry }) => {
    const { colors } = useAppTheme();
    return isLoading ? (
        <View accessible aria-label="Loading more" style={styles.spinner}>
            <ActivityIndicator color={colors.primary} />
        </View>
    ) : (
        <Notice tone="warning" message={errorMessage} action={{ label: 'Try again', onPress: onRetry }} />
    );
};

const styles = StyleSheet.create({
    spinner: { paddingVertical: spacing.lg },
});

export default PageLoader;
