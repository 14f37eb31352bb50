import { sumBy } from '@matside/domain/numbers';
import { StyleSheet, View } from 'react-native';
import { radii, TONES, useAppTheme } from '../src/theme';
import AppText from './AppText';

const AVATAR_TONES = ['primary', 'accent', 'success', 'warning'];

const chooseTone = name =>
    AVATAR_TONES[sumBy([...name], character => character.codePointAt(0)) % AVATAR_TONES.length];

const UserAvatar = ({ name, size = 40, tone = chooseTone(name ?? ''), hasOutline }) => {
    const { colors } = useAppTheme();
    const { color, fill } = TONES[tone];
    const circleStyle = {
        width: size,
        height: size,
        backgroundColor: colors[fill],
        borderColor: colors[color],
    };
    const initialStyle = { fontSize: size * 0.42, lineHeight: size * 0.56 };
    return (
        <View aria-hidden style={[styles.circle, hasOutline && styles.outline, circleStyle]}>
            <AppText variant="heading" color={color} allowFontScaling={false} style={initialStyle}>
                {[...(name || '?')][0].toUpperCase()}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    outline: { borderWidth: 1 },
});

export default UserAvatar;
