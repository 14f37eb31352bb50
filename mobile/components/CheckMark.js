import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../src/theme';
import AppIcon from './AppIcon';

/** The circle of a checkbox or radio button, for a row that is itself the control. */
const CheckMark = ({ isChecked, color = 'success', size = 28 }) => {
    const { colors } = useAppTheme();
    const stateStyle = isChecked
        ? { borderColor: colors[color], backgroundColor: colors[color] }
        : { borderColor: colors.borderStrong };
    return (
        <View style={[styles.circle, { width: size, height: size }, stateStyle]}>
            {isChecked && <AppIcon name="checkmark" size={size * 0.68} color="surface" />}
        </View>
    );
};

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: radii.pill },
});

export default CheckMark;
