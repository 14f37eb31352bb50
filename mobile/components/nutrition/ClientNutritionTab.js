import { MEAL_TYPES, sumNutrients } from '@matside/domain/nutrition';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useClientToday from '../../src/hooks/useClientToday';
import {
    useGetClientNutritionTargetQuery,
    useListClientMealsQuery,
    useSetClientNutritionTargetMutation,
} from '../../src/store/nutrition/endpoints';
import { spacing } from '../../src/theme';
import Card from '../Card';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import DayNavigator from './DayNavigator';
import DaySummaryCard from './DaySummaryCard';
import MealCard from './MealCard';
import TargetCard from './TargetCard';
import WeekCard, { getWeekRange } from './WeekCard';

const ClientWeek = ({ client, weekMeals, ...dayProps }) => {
    const meals = weekMeals.filter(meal => meal.date === dayProps.date);
    const mealTypes = MEAL_TYPES.filter(mealType => meals.some(meal => meal.mealType === mealType));
    return (
        <>
            <DaySummaryCard totals={sumNutrients(meals)} {...dayProps} />
            {mealTypes.map(mealType => (
                <MealCard key={mealType} mealType={mealType} meals={meals} />
            ))}
            {meals.length === 0 && (
                <EmptyState
                    icon="restaurant-outline"
                    title={dayProps.date === dayProps.today ? 'No meals today' : 'No meals on this day'}
                    message={`What ${client.displayName} logs shows up here.`}
                />
            )}
            <WeekCard meals={weekMeals} {...dayProps} />
        </>
    );
};

/** A client's meals and targets, for their coach. */
const ClientNutritionTab = ({ client }) => {
    const today = useClientToday(client);
    const [pickedDate, setPickedDate] = useState(null);
    const date = pickedDate ?? today;
    const targetQuery = useGetClientNutritionTargetQuery(client.id);
    const mealsQuery = useListClientMealsQuery({ userId: client.id, ...getWeekRange(date, today) });
    const [setTarget] = useSetClientNutritionTargetMutation();

    return (
        <QueryContent query={targetQuery}>
            {target => (
                <View style={styles.cards}>
                    <TargetCard
                        target={target}
                        onSave={newTarget => setTarget({ ...newTarget, userId: client.id }).unwrap()}
                    />
                    {!mealsQuery.currentData && (
                        <Card isFlush>
                            <DayNavigator date={date} today={today} onChange={setPickedDate} />
                        </Card>
                    )}
                    <QueryContent query={mealsQuery}>
                        {weekMeals => (
                            <ClientWeek
                                client={client}
                                weekMeals={weekMeals}
                                date={date}
                                today={today}
                                target={target}
                                onDateChange={setPickedDate}
                            />
                        )}
                    </QueryContent>
                </View>
            )}
        </QueryContent>
    );
};

const styles = StyleSheet.create({
    cards: { gap: spacing.md },
});

export default ClientNutritionTab;
