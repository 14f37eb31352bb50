import { themes, TONES } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const SURFACE_TEXT_COLORS = [
    'onSurface',
    'onSurfaceVariant',
    'onSurfaceMuted',
    'primary',
    'accent',
    'success',
    'warning',
    'danger',
    'streak',
];
const OPAQUE_TONES = Object.values(TONES).filter(tone => tone !== TONES.hero);

const listPairs = (foregrounds, backgrounds) =>
    foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

const TEXT_PAIRS = [
    ...listPairs(SURFACE_TEXT_COLORS, SURFACES),
    ...OPAQUE_TONES.flatMap(({ color, fill }) => listPairs([color, 'onSurface', 'onSurfaceVariant'], [fill])),
    ...listPairs(['onHero', 'onHeroMuted', 'onHeroGold'], ['heroStart', 'heroEnd']),
    ['onPrimary', 'primary'],
    ['onHeroButton', 'onHero'],
    ['onBanner', 'banner'],
    // The snackbar and a selected chip
    ...listPairs(['surface', 'primarySoft'], ['onSurface']),
    ['onSurfaceVariant', 'segmentTrack'],
    ['onSurface', 'segmentSelected'],
    ['onSurface', 'selection'],
];

const GRAPHIC_PAIRS = [
    ...listPairs(['borderStrong', 'switchTrack'], ['background', 'surface']),
    ...listPairs(['onHero'], ['borderStrong', 'switchTrack']),
];

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
const computeLuminance = hexColor => {
    const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g).map(hexByte => {
        const channel = parseInt(hexByte, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (firstColor, secondColor) => {
    const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('the contrast of #767676 on white is 4.54', () => {
    expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('both themes define the same colours', () => {
    expect(Object.keys(themes.dark.colors)).toEqual(Object.keys(themes.light.colors));
});

describe.each(Object.entries(themes))('the %s theme', (_themeName, { colors }) => {
    const listPairsBelow = (pairs, minContrast) =>
        pairs.filter(
            ([foreground, background]) =>
                computeContrast(colors[foreground], colors[background]) < minContrast,
        );

    test('text has a contrast of at least 4.5', () => {
        expect(listPairsBelow(TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
    });

    test('switches and unchecked boxes have a contrast of at least 3', () => {
        expect(listPairsBelow(GRAPHIC_PAIRS, MIN_GRAPHIC_CONTRAST)).toEqual([]);
    });
});
