import { PALETTES } from '@matside/domain/figure/palettes';
import { memo } from 'react';
import { View } from 'react-native';
import { getStillScene, hasDemonstration } from './sceneCache';
import ShapeDrawing from './ShapeDrawing';
import usePaletteName from './usePaletteName';

/**
 * The still figure on its mat, as large as fits the box that `style` gives it. `palette` is `light`, `dark` or
 * `hero`, and defaults to the theme's.
 */
const Figure = ({ demonstrationKey, palette, style }) => {
    const colors = PALETTES[usePaletteName(palette)];
    if (!hasDemonstration(demonstrationKey)) {
        return <View style={style} />;
    }
    return (
        <View aria-hidden style={style}>
            <ShapeDrawing {...getStillScene(demonstrationKey)} colors={colors} />
        </View>
    );
};

export default memo(Figure);
