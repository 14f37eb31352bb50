import { EFFORT_RANGE } from '@matside/domain/logs';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useThemedStyles } from '../../src/theme';
import { formatEffort } from '../../src/utils/logFormat';
import AppText from '../AppText';
import FieldFrame from '../FieldFrame';
import TextField from '../TextField';
import Touchable from '../Touchable';

const EFFORTS = Array.from({ length: EFFORT_RANGE.max }, (_, index) => index + EFFORT_RANGE.min);

/** The `effort` and `note` fields of a form. A second tap clears the effort. */
const EffortFields = ({ form }) => {
    const styles = useThemedStyles(createStyles);
    const { value, onChange } = form.getFieldProps('effort');
    return (
        <>
            <FieldFrame
                label="Effort"
                isOptional
                hint={value ? formatEffort(value) : '1 is very easy, 10 is all out'}
            >
                <View role="radiogroup" aria-label="Effort" style={styles.grid}>
                    {EFFORTS.map(effort => (
                        <Touchable
                            key={effort}
                            role="radio"
                            aria-label={`Effort ${effort}`}
                            aria-checked={effort === value}
                            onPress={() => onChange(effort === value ? null : effort)}
                            style={[styles.cell, effort === value && styles.selectedCell]}
                        >
                            <AppText variant="heading" color={effort === value ? 'onPrimary' : 'onSurface'}>
                                {effort}
                            </AppText>
                        </Touchable>
                    ))}
                </View>
            </FieldFrame>
            <TextField
                label="Note"
                isOptional
                multiline
                placeholder="What felt good? Did anything hurt?"
                {...form.getFieldProps('note')}
            />
        </>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
        cell: {
            flexGrow: 1,
            flexBasis: '16%',
            minHeight: sizes.touchTarget,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.input,
            backgroundColor: colors.surfaceMuted,
        },
        selectedCell: { backgroundColor: colors.primary },
    });

export default EffortFields;
