import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../../src/hooks/useIsLargeText';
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
    const isLargeText = useIsLargeText();
    return (
        <FieldFrame label="Units">
            <Row role="radiogroup" isWrapping gap={spacing.md}>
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
                                isLargeText && styles.fullWidthOption,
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
        option: { flexGrow: 1, flexBasis: 0, minHeight: 66 },
        fullWidthOption: { flexBasis: '100%' },
        selectedOption: { backgroundColor: colors.primarySoft },
        labels: { flex: 1 },
    });

export default UnitsField;
