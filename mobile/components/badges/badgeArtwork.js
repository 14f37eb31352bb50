// Shapes are in a 100 × 100 view box.
const ROSETTE_TIP_COUNT = 16;

const listRosettePoints = () =>
    Array.from({ length: ROSETTE_TIP_COUNT * 2 }, (_, index) => {
        const angle = (Math.PI * index) / ROSETTE_TIP_COUNT;
        const radius = index % 2 === 0 ? 39 : 35.5;
        return `${(50 + radius * Math.sin(angle)).toFixed(1)},${(46 - radius * Math.cos(angle)).toFixed(1)}`;
    });

export const SHAPES = {
    leftRibbon: 'M31 66L22 95L34 91L42 99L50 72Z',
    rightRibbon: 'M69 66L78 95L66 91L58 99L50 72Z',
    rosette: listRosettePoints().join(' '),
    outerHexagon: '50,7 83.8,26.5 83.8,65.5 50,85 16.2,65.5 16.2,26.5',
    innerHexagon: '50,13 78.6,29.5 78.6,62.5 50,79 21.4,62.5 21.4,29.5',
};

const defineStreak = (dayCount, light, middle, dark) => ({
    dayCount,
    icon: 'flame',
    palette: { light, middle, dark, ribbons: [dark, dark], outline: '#FFFFFFB3' },
});

/** A badge without `dayCount` is a rosette. `goal` marks an achieved goal, and is not a stored badge. */
export const ARTWORK_BY_KIND = {
    personalBest: {
        icon: 'trophy',
        palette: {
            light: '#FFDD7A',
            middle: '#F0A018',
            dark: '#B96A00',
            ribbons: ['#5FB4FF', '#2B86F5'],
            outline: '#FFF3C9',
        },
    },
    goal: {
        icon: 'flag',
        palette: {
            light: '#8CF0C6',
            middle: '#1FAE78',
            dark: '#0B6544',
            ribbons: ['#FFDD7A', '#F0A018'],
            outline: '#E1F5EC',
        },
    },
    streak7: defineStreak(7, '#FFB27A', '#F0601F', '#B5380A'),
    streak30: defineStreak(30, '#79C3FF', '#1F74EA', '#0C47A8'),
    streak100: defineStreak(100, '#B08CFF', '#6326EE', '#3D14B0'),
};

export const createLockedPalette = ({ colors }) => ({
    light: colors.border,
    middle: colors.border,
    dark: colors.surfaceMuted,
    ribbons: [colors.border, colors.border],
    outline: colors.surface,
});
