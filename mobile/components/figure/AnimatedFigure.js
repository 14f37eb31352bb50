import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import AnimatedPart from './AnimatedPart';
import { getAnimatedScene } from './sceneCache';
import ShapeDrawing from './ShapeDrawing';
import useFigureColors from './useFigureColors';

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

/** Loops a demonstration, except while `isPaused` or covered by another screen. */
const AnimatedFigure = ({ demonstrationKey, palette, isPaused, style }) => {
    const colors = useFigureColors(palette);
    const scene = getAnimatedScene(demonstrationKey);
    const isFocused = useIsFocused();
    const progress = useLoopProgress(scene, isFocused && !isPaused);
    const [size, setSize] = useState({ width: 0, height: 0 });
    const { scale, origin } = fitViewBox(scene.viewBox, size);

    return (
        <View aria-hidden onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={style}>
            <ShapeDrawing viewBox={scene.viewBox} shapes={scene.backdrop} colors={colors} />
            {scale > 0 &&
                scene.tracks.map((track, index) => (
                    <AnimatedPart
                        key={index}
                        track={track}
                        progress={progress}
                        origin={origin}
                        scale={scale}
                        colors={colors}
                    />
                ))}
        </View>
    );
};

export default memo(AnimatedFigure);
