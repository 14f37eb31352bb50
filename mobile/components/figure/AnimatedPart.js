import { PARTS } from '@matside/domain/figure/artwork';
import { drawPart } from '@matside/domain/figure/scenes';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import ShapeDrawing from './ShapeDrawing';

/**
 * One static drawing that follows `track` on the UI thread. `origin` is the figure's origin in the parent,
 * `progress` is a shared value from 0 to 1, and `scale` is in points per figure unit.
 */
const AnimatedPart = ({ track, progress, origin, scale, colors }) => {
    const { samples } = track;
    const { box } = PARTS[track.part];
    const [left, top, width, height] = box.map(value => value * scale);

    const animatedStyle = useAnimatedStyle(() => {
        const position = progress.value * (samples.length - 1);
        const from = samples[Math.floor(position)];
        const to = samples[Math.ceil(position)];
        const getValue = field => from[field] + (to[field] - from[field]) * (position % 1);
        return {
            transform: [
                { translateX: getValue('x') * scale },
                { translateY: getValue('y') * scale },
                { rotate: `${getValue('angle')}deg` },
                { scaleX: getValue('stretch') },
                // A view turns around its centre; this moves the pivot to the joint.
                { translateX: left + width / 2 },
                { translateY: top + height / 2 },
            ],
        };
    });

    return (
        <Animated.View
            style={[
                styles.part,
                { left: origin.left - width / 2, top: origin.top - height / 2, width, height },
                animatedStyle,
            ]}
        >
            <ShapeDrawing viewBox={box} shapes={drawPart(track)} colors={colors} />
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    part: { position: 'absolute' },
});

export default AnimatedPart;
