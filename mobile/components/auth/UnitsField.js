import { StyleSheet, View } from 'react-native';
import { spacing, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import CheckMark from '../CheckMark';
import FieldFrame from '../FieldFrame';
import { createInputStyles } from '../inputStyles';
import Row from '../Row';
import Touchable from '../Touchable';

const OPTIONS = [
    { value: 'metric', label: 'Metric', examples: 'kg, cm' },
    { value: 'imperial', label: 'Imperial', examples: 'lb, in' },
];

const UnitsField = ({ value, onChange }) => {
    const inputStyles = useThemedStyles(createInputStyles);
    const styles = useThemedStyles(createStyles);
    return (
        <FieldFrame label="Units">
            <Row role="radiogroup" gap={spacing.md}>
                {OPTIONS.map(option => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={option.value}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            style={[
                                inputStyles.box,
                                styles.option,
                                isSelected && [inputStyles.focusedBox, styles.selectedOption],
                            ]}
                        >
                            <View style={styles.labels}>
                                <AppText variant="bodyStrong">{option.label}</AppText>
                                <AppText variant="small" color="onSurfaceVariant">
                                    {option.examples}
                                </AppText>
                            </View>
                            <CheckMark isChecked={isSelected} color="primary" size={22} />
                        </Touchable>
                    );
                })}
            </Row>
        </FieldFrame>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        option: { flex: 1, minHeight: 66 },
        selectedOption: { backgroundColor: colors.primarySoft },
        labels: { flex: 1 },
    });

export default UnitsField;
