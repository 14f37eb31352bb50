import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Fills its parent with a diagonal gradient between two colour values. */
const Gradient = ({ from, to }) => {
    const id = useId().replace(/\W/g, '');
    return (
        <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox="0 0 1 1"
            preserveAspectRatio="none"
            style={styles.fill}
        >
            <Defs>
                <LinearGradient id={id} x1="0.2" y1="0" x2="0.8" y2="1">
                    <Stop offset="0" stopColor={from} />
                    <Stop offset="1" stopColor={to} />
                </LinearGradient>
            </Defs>
            <Rect width="1" height="1" fill={`url(#${id})`} />
        </Svg>
    );
};

const styles = StyleSheet.create({
    fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

export default Gradient;
