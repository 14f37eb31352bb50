import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import Row from '../Row';

const FADE_MILLISECONDS = 450;
const DOT_DELAYS_MILLISECONDS = [0, 150, 300];

const TypingDot = ({ delay }) => {
    const styles = useThemedStyles(createStyles);
    const opacity = useSharedValue(1);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

    useEffect(() => {
        opacity.value = withDelay(
            delay,
            withRepeat(withTiming(0.3, { duration: FADE_MILLISECONDS }), -1, true),
        );
    }, [opacity, delay]);

    return <Animated.View style={[styles.dot, animatedStyle]} />;
};

/** Decorative: the header announces that the other member is typing. */
const TypingIndicator = () => (
    <Row aria-hidden gap={spacing.xs} style={useThemedStyles(createStyles).bubble}>
        {DOT_DELAYS_MILLISECONDS.map(delay => (
            <TypingDot key={delay} delay={delay} />
        ))}
    </Row>
);

const createStyles = ({ colors }) =>
    StyleSheet.create({
        bubble: {
            alignSelf: 'flex-start',
            padding: spacing.lg,
            borderRadius: radii.bubble,
            borderBottomLeftRadius: 6,
            borderWidth: StyleSheet.hairlineWidth,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.onSurfaceMuted },
    });

export default TypingIndicator;
