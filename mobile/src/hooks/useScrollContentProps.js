import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../theme';

/** The props that every scrolling screen body shares. Its end scrolls clear of the home bar. */
const useScrollContentProps = (contentStyle, refresh) => {
    const { colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    return {
        keyboardShouldPersistTaps: 'handled',
        refreshControl: refresh && (
            <RefreshControl
                tintColor={colors.onSurfaceMuted}
                colors={[colors.primary]}
                progressBackgroundColor={colors.surface}
                {...refresh}
            />
        ),
        contentContainerStyle: [
            {
                gap: spacing.md,
                paddingHorizontal: spacing.lg,
                paddingTop: spacing.xs,
                paddingBottom: spacing.lg + bottom,
            },
            contentStyle,
        ],
    };
};

export default useScrollContentProps;
