import { formatNumber } from '@matside/domain/numbers';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useIdleSelector from '../../src/hooks/useIdleSelector';
import useMealHistory from '../../src/hooks/useMealHistory';
import { selectToday } from '../../src/store/environment';
import { selectStepCount } from '../../src/store/health/selectors';
import { selectNutritionTarget, selectTotalsOnDate } from '../../src/store/nutrition/selectors';
import { selectStepTarget } from '../../src/store/progress/selectors';
import { spacing } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Card from '../Card';
import CircularProgress from '../CircularProgress';
import Touchable from '../Touchable';

const TotalRing = ({ icon, tone, amount, target, unit, onPress }) => {
    const caption = target ? `of ${formatNumber(target)} ${unit}` : unit;
    return (
        <Touchable aria-label={`${formatNumber(amount)} ${caption}`} onPress={onPress} style={styles.total}>
            <CircularProgress fraction={target ? amount / target : 0} tone={tone}>
                <AppIcon name={icon} size={18} color={tone} />
            </CircularProgress>
            <AppText variant="numeral" maxFontSizeMultiplier={1.3} style={styles.amount}>
                {formatNumber(amount)}
            </AppText>
            <AppText variant="micro" color="onSurfaceMuted" align="center">
                {caption}
            </AppText>
        </Touchable>
    );
};

/** Calories, protein and steps on `date`, against their targets. */
const DailyTotalsCard = ({ date }) => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const totals = useIdleSelector(state => selectTotalsOnDate(state, date));
    const target = useSelector(selectNutritionTarget);
    const stepCount = useSelector(state => selectStepCount(state, date));
    const stepTarget = useIdleSelector(selectStepTarget);
    useMealHistory({ from: date, to: date });

    const openNutrition = () =>
        navigation.navigate('Nutrition', { date: date < today ? date : today, pickedOn: today });

    return (
        <Card isFlush style={styles.card}>
            <TotalRing
                icon="restaurant"
                tone="primary"
                amount={totals.kcal}
                target={target.kcal}
                unit="kcal"
                onPress={openNutrition}
            />
            <TotalRing
                icon="fish"
                tone="accent"
                amount={totals.proteinG}
                target={target.proteinG}
                unit="g protein"
                onPress={openNutrition}
            />
            <TotalRing
                icon="footsteps"
                tone="success"
                amount={stepCount}
                target={stepTarget}
                unit="steps"
                onPress={() => navigation.navigate('Devices')}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', paddingHorizontal: spacing.xs },
    total: { flex: 1, alignItems: 'center', paddingVertical: 14, paddingHorizontal: spacing.xxs },
    amount: { marginTop: 6 },
});

export default DailyTotalsCard;
