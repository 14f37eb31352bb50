import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRecentFoods } from '../../src/store/nutrition/selectors';
import { spacing } from '../../src/theme';
import { scaleServings } from '../../src/utils/mealForm';
import EmptyState from '../EmptyState';
import ListCard from '../ListCard';
import FoodRow from './FoodRow';
import FoodSection from './FoodSection';
import ServingStepper from './ServingStepper';

const MAX_ROW_COUNTS = { browsing: 40, searching: 4 };

const matchesQuery = (food, query) =>
    query
        .toLowerCase()
        .split(/\s+/)
        .every(word => food.name.toLowerCase().includes(word));

const isSameFood = (food, other) => food.name === other.name && food.portion === other.portion;

/**
 * The client's recent foods that match `query`, after the selected foods that are not among them.
 * Each of `selectedFoods` has a `servingCount`.
 */
const OwnFoodList = ({ query, selectedFoods, onChange }) => {
    const recentFoods = useSelector(selectRecentFoods)
        .filter(food => matchesQuery(food, query))
        .slice(0, MAX_ROW_COUNTS[query ? 'searching' : 'browsing']);
    const otherFoods = query
        ? []
        : selectedFoods.filter(food => !recentFoods.some(other => isSameFood(food, other)));

    const renderFood = food => {
        const selectedFood = selectedFoods.find(other => isSameFood(food, other));
        const toggleSelection = () =>
            onChange(
                selectedFood
                    ? selectedFoods.filter(other => other !== selectedFood)
                    : [...selectedFoods, { ...food, servingCount: 1 }],
            );
        const setServingCount = servingCount =>
            onChange(
                selectedFoods.map(other => (other === selectedFood ? { ...food, servingCount } : other)),
            );
        return (
            <View key={`${food.name}/${food.portion}`}>
                <FoodRow
                    food={scaleServings(food, selectedFood?.servingCount ?? 1)}
                    isSelected={Boolean(selectedFood)}
                    onPress={toggleSelection}
                />
                {selectedFood && (
                    <ServingStepper
                        food={food}
                        value={selectedFood.servingCount}
                        onChange={setServingCount}
                        style={styles.servings}
                    />
                )}
            </View>
        );
    };

    const renderSection = (title, foods) =>
        foods.length > 0 && (
            <FoodSection title={title}>
                <ListCard>{foods.map(renderFood)}</ListCard>
            </FoodSection>
        );

    return (
        <>
            {renderSection('Selected', otherFoods)}
            {renderSection('Recent', recentFoods)}
            {!query && recentFoods.length + otherFoods.length === 0 && (
                <EmptyState
                    icon="search-outline"
                    title="What did you eat?"
                    message="Search for a food or enter your own. What you log is listed here next time."
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    servings: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
    },
});

export default OwnFoodList;
