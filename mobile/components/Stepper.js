import { clamp } from '@matside/domain/numbers';
import { StyleSheet } from 'react-native';
import { radii, useThemedStyles } from '../src/theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';
import Row from './Row';

/** Steps a number within `range`, which is `{ min, max }`. */
const Stepper = ({ label, value, onChange, range, step = 1, formatValue = String, error, style }) => {
    const styles = useThemedStyles(createStyles);
    const changeBy = difference => onChange(clamp(value + difference, range.min, range.max));
    return (
        <FieldFrame label={label} error={error} style={style}>
            <Row isSpread gap={0} style={styles.stepper}>
                <IconButton
                    icon="remove"
                    label={`Decrease ${label}`}
                    color="primary"
                    disabled={value <= range.min}
                    onPress={() => changeBy(-step)}
                />
                <AppText variant="numeral" align="center" aria-live="polite" style={styles.value}>
                    {formatValue(value)}
                </AppText>
                <IconButton
                    icon="add"
                    label={`Increase ${label}`}
                    color="primary"
                    disabled={value >= range.max}
                    onPress={() => changeBy(step)}
                />
            </Row>
        </FieldFrame>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        stepper: { borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
        value: { flexShrink: 1 },
    });

export default Stepper;
