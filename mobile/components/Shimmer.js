import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../src/services/context';
import { useAppTheme } from '../src/theme';

const SWEEP_MILLISECONDS = 1000;

/** Sweeps a highlight over placeholder shapes. The library reads plain Views only, not components. */
const Shimmer = ({ children }) => {
    const { SkeletonShimmer } = useServices();
    const { colors } = useAppTheme();
    const prefersReducedMotion = useReducedMotion();
    return (
        <SkeletonShimmer
            backgroundColor={colors.border}
            highlightColor={colors.surfaceMuted}
            speed={prefersReducedMotion ? 0 : SWEEP_MILLISECONDS}
        >
            {children}
        </SkeletonShimmer>
    );
};

export default Shimmer;
