import { StyleSheet } from 'react-native';
import { radii, sizes, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import CheckMark from '../CheckMark';
import Touchable from '../Touchable';

/** Logs a set, or undoes that once it is `done`. */
const SetButton = ({ setNumber, variant, onPress }) => {
    const styles = useThemedStyles(createStyles);
    const isDone = variant === 'done';
    return (
        <Touchable
            aria-label={`${isDone ? 'Undo' : 'Log'} set ${setNumber}`}
            onPress={onPress}
            style={[styles.button, styles[variant]]}
        >
            {isDone ? (
                <CheckMark isChecked />
            ) : (
                <AppText
                    variant="bodyStrong"
                    color={variant === 'active' ? 'onPrimary' : 'onSurfaceMuted'}
                    maxFontSizeMultiplier={1.3}
                >
                    Log
                </AppText>
            )}
        </Touchable>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        button: {
            alignSelf: 'stretch',
            height: sizes.touchTarget,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.input,
        },
        upcoming: { backgroundColor: colors.surfaceMuted },
        active: { backgroundColor: colors.primary },
    });

export default SetButton;
