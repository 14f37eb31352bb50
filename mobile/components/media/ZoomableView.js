import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills the screen with `children`, which a pinch or a double tap zooms and a drag moves. */
const ZoomableView = ({ children }) => {
    const { width, height } = useWindowDimensions();
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);

    const limitOffset = (offset, length) => {
        'worklet';
        const maxOffset = (length * (scale.get() - 1)) / 2;
        return clamp(offset, -maxOffset, maxOffset);
    };

    const gesture = Gesture.Simultaneous(
        Gesture.Pinch().onChange(event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE))),
        Gesture.Pan().onChange(event => {
            offsetX.set(limitOffset(offsetX.get() + event.changeX, width));
            offsetY.set(limitOffset(offsetY.get() + event.changeY, height));
        }),
        Gesture.Tap()
            .numberOfTaps(2)
            .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
    );

    const zoomStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: limitOffset(offsetX.get(), width) },
            { translateY: limitOffset(offsetY.get(), height) },
            { scale: scale.get() },
        ],
    }));

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.box}>
                <Animated.View style={[styles.box, zoomStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    box: { flex: 1, overflow: 'hidden' },
});

export default ZoomableView;
