import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { thumbnail: 8, input: 12, card: 16, bubble: 20, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, chip: 36, icon: 24 };

// The label of a control scales less than text, so that two buttons share 320 pt without breaking a word.
export const MAX_CONTROL_FONT_SCALE = 1.5;

const defineTextStyle = (fontSize, lineHeight, fontWeight, extras) => ({
    fontSize,
    lineHeight,
    fontWeight,
    ...extras,
});

export const typography = StyleSheet.create({
    timer: defineTextStyle(144, 148, '800', { fontVariant: ['tabular-nums'], letterSpacing: -4 }),
    heroNumeral: defineTextStyle(48, 52, '800', { letterSpacing: -1 }),
    display: defineTextStyle(34, 38, '800', { letterSpacing: -0.8 }),
    title: defineTextStyle(24, 28, '800', { letterSpacing: -0.5 }),
    numeral: defineTextStyle(20, 24, '800', { letterSpacing: -0.3 }),
    heading: defineTextStyle(17, 22, '700'),
    body: defineTextStyle(15, 20, '400'),
    bodyStrong: defineTextStyle(15, 20, '600'),
    small: defineTextStyle(13, 18, '400'),
    smallStrong: defineTextStyle(13, 18, '600'),
    micro: defineTextStyle(11, 14, '500'),
    microStrong: defineTextStyle(11, 14, '600'),
    overline: defineTextStyle(11, 14, '700', { textTransform: 'uppercase', letterSpacing: 0.7 }),
});

/** A tone names a text colour and the soft fill behind it. */
export const TONES = {
    primary: { color: 'primary', fill: 'primarySoft' },
    accent: { color: 'accent', fill: 'accentSoft' },
    success: { color: 'success', fill: 'successSoft' },
    warning: { color: 'warning', fill: 'warningSoft' },
    danger: { color: 'danger', fill: 'dangerSoft' },
    neutral: { color: 'onSurfaceVariant', fill: 'surfaceMuted' },
    hero: { color: 'onHero', fill: 'heroShade' },
};

export const themes = {
    light: { isDark: false, colors: lightColors },
    dark: { isDark: true, colors: darkColors },
};

export const AppThemeContext = createContext(themes.light);

export const useAppTheme = () => useContext(AppThemeContext);

const stylesByFactory = new WeakMap();

/** Returns `createStyles(theme)`, which runs once per theme. */
export const useThemedStyles = createStyles => {
    const theme = useAppTheme();
    if (!stylesByFactory.has(createStyles)) {
        stylesByFactory.set(createStyles, new Map());
    }
    const stylesByTheme = stylesByFactory.get(createStyles);
    if (!stylesByTheme.has(theme)) {
        stylesByTheme.set(theme, createStyles(theme));
    }
    return stylesByTheme.get(theme);
};
