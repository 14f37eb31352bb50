import { addDays } from '@matside/domain/dates';
import { getNextMealType, MEAL_TYPES } from '@matside/domain/nutrition';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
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

const useMealsOfType = (date, mealType) =>
    useSelector(
        state => selectMealsOnDate(state, date).filter(meal => meal.mealType === mealType),
        shallowEqual,
    );

const EditableMealCard = ({ date, mealType }) => {
    const navigation = useNavigation();
    const addFoods = useFoodLogging();
    const meals = useMealsOfType(date, mealType);
    const previousMeals = useMealsOfType(addDays(date, -1), mealType);
    const isNext = useSelector(state => {
        const dayMeals = selectMealsOnDate(state, date);
        return dayMeals.length > 0 && getNextMealType(dayMeals) === mealType;
    });
    const openMeal = useCallback(meal => navigation.navigate('MealForm', { mealId: meal.id }), [navigation]);
    const isEmpty = meals.length === 0;

    return (
        <MealCard
            mealType={mealType}
            meals={meals}
            onMealPress={openMeal}
            action={
                <AddButton
                    mealType={mealType}
                    isProminent={isEmpty && isNext}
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
};

/** The client's own meals on `date`. Each type has a card, which renders only when its own meals change. */
const EditableMealCards = ({ date }) =>
    MEAL_TYPES.map(mealType => <EditableMealCard key={mealType} date={date} mealType={mealType} />);

const styles = StyleSheet.create({
    button: { padding: 7 },
    prominentButton: { flexShrink: 1, marginVertical: spacing.sm, marginRight: spacing.xs },
});

export default EditableMealCards;
