import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { sizes, spacing } from '../../src/theme';
import AnimatedFigure from '../figure/AnimatedFigure';
import IconButton from '../IconButton';

/** The looping figure with its pause button. With reduced motion it waits for Play. */
const DemonstrationPlayer = ({ exercise, isOffScreen }) => {
    const [isPaused, setIsPaused] = useState(useReducedMotion());
    return (
        <>
            <View accessible role="img" aria-label={`Demonstration of ${exercise.name}`} style={styles.stage}>
                <AnimatedFigure
                    key={exercise.demonstrationKey}
                    demonstrationKey={exercise.demonstrationKey}
                    isPaused={isPaused || isOffScreen}
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <IconButton
                icon={isPaused ? 'play' : 'pause'}
                label={isPaused ? 'Play demonstration' : 'Pause demonstration'}
                fill="surface"
                iconSize={18}
                onPress={() => setIsPaused(!isPaused)}
                style={styles.button}
            />
        </>
    );
};

const styles = StyleSheet.create({
    // The side insets keep a wide figure clear of the button.
    stage: {
        position: 'absolute',
        top: '6%',
        bottom: '8%',
        left: sizes.touchTarget,
        right: sizes.touchTarget,
    },
    button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

export default DemonstrationPlayer;
