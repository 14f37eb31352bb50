import { addDays } from '@matside/domain/dates';
import { getNextMealType, MEAL_TYPES } from '@matside/domain/nutrition';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useFoodLogging from '../../src/hooks/useFoodLogging';
import { selectMealsOnDate } from '../../src/store/nutrition/selectors';
import { spacing } from '../../src/theme';
import Button from '../Button';
import Touchable from '../Touchable';
import AddMark from './AddMark';
import CopyMealRow from './CopyMealRow';
import MealCard from './MealCard';

const AddButton = ({ mealType, isProminent, onPress }) =>
    isProminent ? (
        <Button
            label="Add food"
            aria-label={`Add food to ${mealType}`}
            icon="add"
            isCompact
            onPress={onPress}
            style={styles.prominentButton}
        />
    ) : (
        <Touchable aria-label={`Add food to ${mealType}`} onPress={onPress} style={styles.button}>
            <AddMark />
        </Touchable>
    );

/** The client's own meals on `date`, one card for each type. */
const EditableMealCards = ({ date }) => {
    const navigation = useNavigation();
    const addFoods = useFoodLogging();
    const meals = useSelector(state => selectMealsOnDate(state, date));
    const previousDayMeals = useSelector(state => selectMealsOnDate(state, addDays(date, -1)));
    const openMeal = useCallback(meal => navigation.navigate('MealForm', { mealId: meal.id }), [navigation]);

    return MEAL_TYPES.map(mealType => {
        const isEmpty = !meals.some(meal => meal.mealType === mealType);
        const previousMeals = previousDayMeals.filter(meal => meal.mealType === mealType);
        return (
            <MealCard
                key={mealType}
                mealType={mealType}
                meals={meals}
                onMealPress={openMeal}
                action={
                    <AddButton
                        mealType={mealType}
                        isProminent={isEmpty && meals.length > 0 && mealType === getNextMealType(meals)}
                        onPress={() => navigation.navigate('AddFood', { date, mealType })}
                    />
                }
            >
                {isEmpty && previousMeals.length > 0 && (
                    <CopyMealRow
                        date={date}
                        meals={previousMeals}
                        onPress={() => addFoods(previousMeals, { date, mealType })}
                    />
                )}
            </MealCard>
        );
    });
};

const styles = StyleSheet.create({
    button: { padding: 7 },
    prominentButton: { flexShrink: 1, marginVertical: spacing.sm, marginRight: spacing.xs },
});

export default EditableMealCards;
