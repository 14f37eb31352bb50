import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../../src/theme';
import Gradient from '../Gradient';
import Logo from '../Logo';

/** The app's icon. */
const LogoTile = () => {
    const { colors } = useAppTheme();
    return (
        <View style={styles.tile}>
            <Gradient from={colors.heroStart} to={colors.heroEnd} />
            <View>
                <Logo size={28} color={colors.onHero} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { overflow: 'hidden', padding: spacing.sm, borderRadius: radii.input },
});

export default LogoTile;
