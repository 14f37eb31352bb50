import { formatNumber } from '@matside/domain/numbers';
import { getRemainingNutrients } from '@matside/domain/nutrition';
import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../../src/hooks/useIsLargeText';
import useIsNarrowWindow from '../../src/hooks/useIsNarrowWindow';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import CircularProgress from '../CircularProgress';
import LinearProgress from '../LinearProgress';
import Row from '../Row';
import AmountText from './AmountText';
import DayNavigator from './DayNavigator';

const describeRing = (totals, target) => {
    const remainingKcal = getRemainingNutrients(totals, target).kcal;
    if (remainingKcal === null) {
        return { kcal: totals.kcal, caption: 'kcal eaten', fraction: 0 };
    }
    const caption = remainingKcal < 0 ? 'kcal over' : 'kcal left';
    return { kcal: Math.abs(remainingKcal), caption, fraction: totals.kcal / target.kcal };
};

const Caption = props => <AppText variant="small" color="onSurfaceMuted" {...props} />;

const MacroText = ({ label, grams }) => (
    <Caption>
        {label} <AppText variant="smallStrong">{formatNumber(grams)} g</AppText>
    </Caption>
);

const DaySummaryCard = ({ date, today, totals, target, onDateChange }) => {
    const isLargeText = useIsLargeText();
    const isCompact = useIsNarrowWindow() && !isLargeText;
    const ring = describeRing(totals, target);
    return (
        <Card isFlush>
            <DayNavigator date={date} today={today} onChange={onDateChange} />
            <Row isWrapping gap={isCompact ? spacing.md : spacing.lg} style={styles.body}>
                <CircularProgress
                    fraction={ring.fraction}
                    size={isCompact ? 88 : 104}
                    strokeWidth={isCompact ? 8 : 10}
                >
                    <AppText variant="title" maxFontSizeMultiplier={1.1}>
                        {formatNumber(ring.kcal)}
                    </AppText>
                    <AppText variant="microStrong" color="onSurfaceMuted" maxFontSizeMultiplier={1.2}>
                        {ring.caption}
                    </AppText>
                </CircularProgress>
                <View style={[styles.amounts, isLargeText && styles.stackedAmounts]}>
                    <Row isSpread isWrapping gap={spacing.xxs}>
                        <Caption>Eaten</Caption>
                        <AmountText amount={totals.kcal} target={target.kcal} unit="kcal" />
                    </Row>
                    <Row isSpread isWrapping gap={spacing.xxs}>
                        <Caption>Protein</Caption>
                        <AmountText amount={totals.proteinG} target={target.proteinG} unit="g" />
                    </Row>
                    {Boolean(target.proteinG) && (
                        <LinearProgress
                            label="Protein"
                            tone="accent"
                            fraction={totals.proteinG / target.proteinG}
                        />
                    )}
                    <Row isSpread isWrapping gap={spacing.xxs}>
                        <MacroText label="Carbs" grams={totals.carbsG} />
                        <MacroText label="Fat" grams={totals.fatG} />
                    </Row>
                </View>
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    body: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    amounts: { flexGrow: 1, flexBasis: 130, gap: spacing.sm },
    stackedAmounts: { flexBasis: '100%' },
});

export default DaySummaryCard;
