import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useIdleSelector from '../../src/hooks/useIdleSelector';
import useIsNarrowWindow from '../../src/hooks/useIsNarrowWindow';
import { selectNutritionTarget, selectTotalsOnDate } from '../../src/store/nutrition/selectors';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import { formatKcal } from '../../src/utils/nutritionFormat';
import ActionFooter from '../ActionFooter';
import AppText from '../AppText';
import Button from '../Button';
import LinearProgress from '../LinearProgress';
import Row from '../Row';
import AmountText from './AmountText';

const TotalPreview = ({ label, tone, ...amountProps }) => {
    const styles = useThemedStyles(createStyles);
    const { amount, target } = amountProps;
    return (
        <View style={styles.total}>
            <AppText
                variant="microStrong"
                color="onSurfaceMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
            >
                {label}
            </AppText>
            <AmountText {...amountProps} />
            {Boolean(target) && (
                <LinearProgress fraction={amount / target} tone={tone} trackColor="border" height={6} />
            )}
        </View>
    );
};

/** The button that logs `addition`. With `hasTotals`, the day's new totals are above it, where they fit. */
const SelectionFooter = ({ date, mealType, addition, hasTotals, isSaving, onSave }) => {
    const styles = useThemedStyles(createStyles);
    const totals = useIdleSelector(state => selectTotalsOnDate(state, date));
    const target = useSelector(selectNutritionTarget);
    const isNarrow = useIsNarrowWindow();
    return (
        <ActionFooter>
            <View style={styles.content}>
                {hasTotals && !isNarrow && (
                    <Row gap={spacing.lg} style={styles.totals}>
                        <TotalPreview
                            label="Calories after adding"
                            tone="primary"
                            amount={totals.kcal + addition.kcal}
                            target={target.kcal}
                            unit="kcal"
                        />
                        <TotalPreview
                            label="Protein after adding"
                            tone="accent"
                            amount={totals.proteinG + addition.proteinG}
                            target={target.proteinG}
                            unit="g"
                        />
                    </Row>
                )}
                <Button
                    label={`Add to ${mealType} · ${formatKcal(addition.kcal)}`}
                    isLoading={isSaving}
                    onPress={onSave}
                />
            </View>
        </ActionFooter>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        content: { flex: 1, gap: spacing.md },
        totals: {
            alignItems: 'flex-start',
            padding: spacing.md,
            borderRadius: radii.input,
            backgroundColor: colors.background,
        },
        total: { flex: 1, gap: spacing.xs },
    });

export default SelectionFooter;
