import {
    getNextMealType,
    getRemainingNutrients,
    suggestProteinFoods,
    sumNutrients,
} from '@matside/domain/nutrition';
import { StyleSheet, View } from 'react-native';
import useFoodLogging from '../../src/hooks/useFoodLogging';
import useIdleSelector from '../../src/hooks/useIdleSelector';
import { selectMealsOnDate, selectRecentFoods } from '../../src/store/nutrition/selectors';
import { spacing } from '../../src/theme';
import { describeRemaining } from '../../src/utils/nutritionFormat';
import AppText from '../AppText';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import Row from '../Row';
import FoodRow from './FoodRow';

/** What is left of the day's targets, and the client's own foods that fit it. A tap logs one as the next meal. */
const GuidanceCard = ({ target, date }) => {
    const addFoods = useFoodLogging();
    const meals = useIdleSelector(state => selectMealsOnDate(state, date));
    const recentFoods = useIdleSelector(selectRecentFoods);
    const mealType = getNextMealType(meals);
    const remaining = getRemainingNutrients(sumNutrients(meals), target);
    const suggestions = suggestProteinFoods(recentFoods, remaining);
    const { title, message } = describeRemaining(remaining);
    return (
        <ListCard role="region" aria-label="Guidance">
            <Row gap={spacing.md} style={styles.header}>
                <IconTile icon="bulb-outline" tone="accent" />
                <View style={styles.text}>
                    <AppText role="heading" variant="heading">
                        {title}
                    </AppText>
                    <AppText variant="small" color="onSurfaceVariant">
                        {suggestions.length > 0 ? `${message} Tap a food to add it to ${mealType}.` : message}
                    </AppText>
                </View>
            </Row>
            {suggestions.map(food => (
                <FoodRow key={food.name} food={food} onPress={() => addFoods([food], { date, mealType })} />
            ))}
        </ListCard>
    );
};

const styles = StyleSheet.create({
    header: { padding: spacing.lg },
    text: { flex: 1, gap: spacing.xxs },
});

export default GuidanceCard;
