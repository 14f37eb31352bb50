import { memo } from 'react';
import { useAppTheme } from '../../src/theme';
import Gradient from '../Gradient';

const LIGHT_GRADIENTS = {
    strength: { from: '#F3EEFF', to: '#E2D8FD' },
    cardio: { from: '#FFF3E6', to: '#FDE2CB' },
    core: { from: '#EAF3FF', to: '#D4E6FD' },
};
const DARK_GRADIENT = { from: '#262040', to: '#191629' };

const CategoryGradient = ({ category = 'strength' }) => {
    const { isDark } = useAppTheme();
    return <Gradient {...(isDark ? DARK_GRADIENT : LIGHT_GRADIENTS[category])} />;
};

export default memo(CategoryGradient);
