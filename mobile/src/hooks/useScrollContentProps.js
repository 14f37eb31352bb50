import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The props that every scrolling screen body shares. Its end scrolls clear of the home bar. */
const useScrollContentProps = contentStyle => {
    const { bottom } = useSafeAreaInsets();
    return {
        keyboardShouldPersistTaps: 'handled',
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
