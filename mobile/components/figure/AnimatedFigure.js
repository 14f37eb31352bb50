import { PALETTES } from '@matside/domain/figure/palettes';
import { useIsFocused } from '@react-navigation/native';
import { memo, startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import AnimatedPart from './AnimatedPart';
import { getAnimatedScene } from './sceneCache';
import ShapeDrawing from './ShapeDrawing';
import usePaletteName from './usePaletteName';

/** Returns a shared value that loops from 0 to 1 while `isRunning`, starting at the still frame. */
const useLoopProgress = ({ duration, stillTime }, isRunning) => {
    const progress = useSharedValue(stillTime / duration);
    const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
        progress.value = (progress.value + (timeSincePreviousFrame ?? 0) / 1000 / duration) % 1;
    }, false);

    useEffect(() => {
        frameCallback.setActive(isRunning);
    }, [frameCallback, isRunning]);

    return progress;
};

/** Where ShapeDrawing puts the origin of `viewBox` in a view of this size, and at which scale. */
const fitViewBox = ([x, y, boxWidth, boxHeight], { width, height }) => {
    const scale = Math.min(width / boxWidth, height / boxHeight);
    return {
        scale,
        origin: { left: width / 2 - (x + boxWidth / 2) * scale, top: height - (y + boxHeight) * scale },
    };
};

const AnimatedScene = ({ demonstrationKey, isPaused, size }) => {
    const colors = PALETTES[usePaletteName()];
    const scene = getAnimatedScene(demonstrationKey);
    const isFocused = useIsFocused();
    const progress = useLoopProgress(scene, isFocused && !isPaused);
    const { scale, origin } = fitViewBox(scene.viewBox, size);

    return (
        <>
            <ShapeDrawing viewBox={scene.viewBox} shapes={scene.backdrop} colors={colors} />
            {scene.tracks.map((track, index) => (
                <AnimatedPart
                    key={index}
                    track={track}
                    progress={progress}
                    origin={origin}
                    scale={scale}
                    colors={colors}
                />
            ))}
        </>
    );
};

/** Loops a demonstration, except while `isPaused` or covered by another screen. It draws after the rest. */
const AnimatedFigure = ({ style, ...sceneProps }) => {
    const [size, setSize] = useState({ width: 0, height: 0 });
    return (
        <View
            aria-hidden
            onLayout={({ nativeEvent: { layout } }) => startTransition(() => setSize(layout))}
            style={style}
        >
            {size.width > 0 && size.height > 0 && <AnimatedScene {...sceneProps} size={size} />}
        </View>
    );
};

export default memo(AnimatedFigure);
