import { PALETTES } from '@matside/domain/figure/palettes';
import { useAppTheme } from '../../src/theme';

/** Returns the fills of the named palette, by default the theme's. */
const useFigureColors = palette => {
    const { isDark } = useAppTheme();
    return PALETTES[palette ?? (isDark ? 'dark' : 'light')];
};

export default useFigureColors;
