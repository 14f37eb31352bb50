import { PALETTES } from '@matside/domain/figure/palettes';
import { memo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import AnimatedFigure from './AnimatedFigure';
import { getStillScene, hasDemonstration } from './sceneCache';
import ShapeDrawing from './ShapeDrawing';
import usePaletteName from './usePaletteName';

/**
 * The figure on its mat, as large as fits the box that `style` gives it. `palette` is `light`, `dark` or
 * `hero`, and defaults to the theme's. It is a still frame unless `isPlaying`, and with reduced motion.
 */
const Figure = ({ demonstrationKey, palette, isPlaying, style }) => {
    const colors = PALETTES[usePaletteName(palette)];
    const prefersReducedMotion = useReducedMotion();
    if (!hasDemonstration(demonstrationKey)) {
        return <View style={style} />;
    }
    if (isPlaying && !prefersReducedMotion) {
        return (
            <AnimatedFigure
                key={demonstrationKey}
                demonstrationKey={demonstrationKey}
                palette={palette}
                style={style}
            />
        );
    }
    return (
        <View aria-hidden style={style}>
            <ShapeDrawing {...getStillScene(demonstrationKey)} colors={colors} />
        </View>
    );
};

export default memo(Figure);
