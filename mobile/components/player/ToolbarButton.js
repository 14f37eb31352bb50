import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** An icon above its label. It shares the width of a row with its siblings. */
const ToolbarButton = ({ label, icon, onPress }) => (
    <Touchable onPress={onPress} style={styles.button}>
        <AppIcon name={icon} size={20} color="primary" />
        <AppText variant="microStrong" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.2}>
            {label}
        </AppText>
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        flex: 1,
        minHeight: sizes.control,
        alignItems: 'center',
        gap: spacing.xxs,
        paddingVertical: spacing.sm,
    },
});

export default ToolbarButton;
