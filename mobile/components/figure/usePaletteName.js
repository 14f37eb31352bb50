import { useAppTheme } from '../../src/theme';

/** Returns `palette`, or by default the name of the theme's palette. */
const usePaletteName = palette => {
    const { isDark } = useAppTheme();
    return palette ?? (isDark ? 'dark' : 'light');
};

export default usePaletteName;
