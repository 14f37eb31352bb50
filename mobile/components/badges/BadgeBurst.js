import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import { radii, useAppTheme } from '../../src/theme';
import BadgeIcon from './BadgeIcon';

const STAGE_SIZE = 220;
const BADGE_SIZE = 136;
const SHEET_OPENING_MILLISECONDS = 200;
const CONFETTI_COLORS = ['primary', 'accent', 'streak', 'success'];

const CONFETTI = Array.from({ length: 16 }, (_, index) => ({
    color: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
    size: index % 2 === 0 ? { width: 5, height: 14 } : { width: 7, height: 7 },
    transform: [{ rotate: `${index * 22.5 + 8}deg` }, { translateY: index % 2 === 0 ? -96 : -103 }],
}));

/** A badge that springs out of a ring of confetti. Reanimated skips the motion when the system reduces it. */
const BadgeBurst = ({ kind }) => {
    const { colors } = useAppTheme();
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(
            withDelay(SHEET_OPENING_MILLISECONDS, withSpring(1, { duration: 700, dampingRatio: 0.55 })),
        );
    }, [progress]);

    const confettiStyle = useAnimatedStyle(
        () => ({ opacity: progress.value, transform: [{ scale: progress.value }] }),
        [progress],
    );
    const badgeStyle = useAnimatedStyle(
        () => ({ transform: [{ scale: 0.6 + 0.4 * progress.value }] }),
        [progress],
    );

    return (
        <View aria-hidden style={styles.stage}>
            <View style={[styles.disc, { backgroundColor: colors.primarySoft }]} />
            <Animated.View style={[styles.confetti, confettiStyle]}>
                {CONFETTI.map(({ color, size, transform }, index) => (
                    <View
                        key={index}
                        style={[styles.piece, size, { transform, backgroundColor: colors[color] }]}
                    />
                ))}
            </Animated.View>
            <Animated.View style={badgeStyle}>
                <BadgeIcon kind={kind} size={BADGE_SIZE} />
            </Animated.View>
        </View>
    );
};

const styles = StyleSheet.create({
    stage: {
        width: STAGE_SIZE,
        height: STAGE_SIZE,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
    },
    disc: { position: 'absolute', width: 164, height: 164, borderRadius: radii.pill },
    confetti: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
    piece: { position: 'absolute', borderRadius: radii.pill },
});

export default BadgeBurst;
