import { memo, useDeferredValue } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import loadersByKey from '../../assets/figures';
import usePaletteName from './usePaletteName';

/** False also for a key that a newer server knows and this version of the app does not. */
export const hasFigureImage = demonstrationKey => loadersByKey.has(demonstrationKey);

const FittedImage = memo(({ demonstrationKey, palette }) => {
    const paletteName = usePaletteName(palette);
    const { aspectRatio, ...sourcesByPalette } = loadersByKey.get(demonstrationKey)();
    return (
        <Image
            source={sourcesByPalette[paletteName]}
            resizeMode="contain"
            fadeDuration={0}
            style={[styles.image, { aspectRatio }]}
        />
    );
});

/**
 * A still Figure for lists and cards, as one image instead of about 35 native views.
 * It changes after the text around it, so that a search answers a keystroke first.
 */
const FigureImage = ({ demonstrationKey, palette, style }) => (
    <View aria-hidden style={[styles.frame, style]}>
        <FittedImage demonstrationKey={useDeferredValue(demonstrationKey)} palette={palette} />
    </View>
);

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'flex-end' },
    image: { width: '100%', height: 'auto', maxHeight: '100%' },
});

export default FigureImage;
