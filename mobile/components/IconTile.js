import { StyleSheet, View } from 'react-native';
import { radii, TONES, useAppTheme } from '../src/theme';
import AppIcon from './AppIcon';

const IconTile = ({ icon, tone = 'primary', size = 40 }) => {
    const { colors } = useAppTheme();
    const { color, fill } = TONES[tone];
    return (
        <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[fill] }]}>
            <AppIcon name={icon} color={color} size={size * 0.55} />
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});

export default IconTile;
