import { clamp } from '@matside/domain/numbers';
import { StyleSheet, View } from 'react-native';
import { radii, TONES, useAppTheme } from '../src/theme';

/** `fraction` runs from 0 to 1. Without a `label`, the bar is decorative. */
const LinearProgress = ({
    fraction,
    tone = 'primary',
    trackColor = TONES[tone].fill,
    height = 8,
    label,
    style,
}) => {
    const { colors } = useAppTheme();
    const percent = clamp(fraction * 100, 0, 100);
    const accessibilityProps = label
        ? {
              accessible: true,
              role: 'progressbar',
              'aria-label': label,
              'aria-valuemin': 0,
              'aria-valuemax': 100,
              'aria-valuenow': Math.round(percent),
          }
        : { 'aria-hidden': true };
    return (
        <View
            style={[styles.track, { height, backgroundColor: colors[trackColor] }, style]}
            {...accessibilityProps}
        >
            <View
                style={[
                    styles.track,
                    { height, width: `${percent}%`, backgroundColor: colors[TONES[tone].color] },
                ]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    track: { overflow: 'hidden', borderRadius: radii.pill },
});

export default LinearProgress;
