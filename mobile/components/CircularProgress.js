import { clamp } from '@matside/domain/numbers';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TONES, useAppTheme } from '../src/theme';

/** A ring around `children`. `fraction` runs from 0 to 1. */
const CircularProgress = ({ fraction, tone = 'primary', size = 52, strokeWidth = 7, children }) => {
    const { colors } = useAppTheme();
    const center = size / 2;
    const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
    const circumference = 2 * Math.PI * ring.r;
    return (
        <View style={[styles.container, { width: size, height: size }]}>
            <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
                <Circle {...ring} stroke={colors[TONES[tone].fill]} />
                {fraction > 0 && (
                    <Circle
                        {...ring}
                        stroke={colors[TONES[tone].color]}
                        strokeLinecap="round"
                        strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { alignItems: 'center', justifyContent: 'center' },
});

export default CircularProgress;
