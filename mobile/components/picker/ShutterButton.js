import { StyleSheet, View } from 'react-native';
import { radii, useThemedStyles } from '../../src/theme';
import Touchable from '../Touchable';

/** While `isCountingDown`, it shows a stop square and cancels the timer. */
const ShutterButton = ({ isCountingDown, ...touchableProps }) => {
    const styles = useThemedStyles(createStyles);
    return (
        <Touchable
            aria-label={isCountingDown ? 'Cancel timer' : 'Take photo'}
            style={styles.ring}
            {...touchableProps}
        >
            <View style={[styles.disc, isCountingDown && styles.square]} />
        </Touchable>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        ring: {
            width: 76,
            height: 76,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.pill,
            borderWidth: 4,
            borderColor: colors.onSurface,
        },
        disc: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: colors.onSurface },
        square: { width: 30, height: 30, borderRadius: radii.thumbnail, backgroundColor: colors.danger },
    });

export default ShutterButton;
