import { sumNutrients } from '@matside/domain/nutrition';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../src/theme';
import { capitalizeFirst } from '../../src/utils/format';
import { formatKcal } from '../../src/utils/nutritionFormat';
import AppText from '../AppText';
import ListCard from '../ListCard';
import Row from '../Row';
import MealRow from './MealRow';

/** Those of a day's `meals` that have `mealType`. `action` sits beside the title, and `children` are further rows. */
const MealCard = ({ mealType, meals, action, onMealPress, children }) => {
    const shownMeals = meals
        .filter(meal => meal.mealType === mealType)
        .sort(
            (first, second) =>
                Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
                first.name.localeCompare(second.name),
        );
    return (
        <ListCard>
            <Row style={styles.header}>
                <Row isWrapping style={styles.titles}>
                    <AppText role="heading" variant="heading">
                        {capitalizeFirst(mealType)}
                    </AppText>
                    {shownMeals.length > 0 && (
                        <AppText variant="small" color="onSurfaceMuted">
                            {formatKcal(sumNutrients(shownMeals).kcal)}
                        </AppText>
                    )}
                </Row>
                {action}
            </Row>
            {shownMeals.map(meal => (
                <MealRow key={meal.id} meal={meal} onPress={onMealPress} />
            ))}
            {children}
        </ListCard>
    );
};

const styles = StyleSheet.create({
    header: {
        minHeight: sizes.touchTarget,
        paddingVertical: spacing.xxs,
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
    },
    titles: { flex: 1, alignItems: 'baseline', rowGap: 0 },
});

export default MealCard;
