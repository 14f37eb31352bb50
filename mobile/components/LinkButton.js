import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '../src/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** Text that acts as a button. Its touch target overlaps its neighbours, so it takes one line of layout. */
const LinkButton = ({ label, color = 'primary', style, ...touchableProps }) => (
    <Touchable style={[styles.link, style]} {...touchableProps}>
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {label}
        </AppText>
    </Touchable>
);

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        marginHorizontal: -spacing.sm,
        marginVertical: -spacing.md,
    },
});

export default LinkButton;
