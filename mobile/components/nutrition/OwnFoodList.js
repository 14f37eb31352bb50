import { useSelector } from 'react-redux';
import { selectRecentFoods } from '../../src/store/nutrition/selectors';
import EmptyState from '../EmptyState';
import ListCard from '../ListCard';
import FoodRow from './FoodRow';
import FoodSection from './FoodSection';

const MAX_ROW_COUNTS = { browsing: 40, searching: 4 };

const matchesQuery = (food, query) =>
    query
        .toLowerCase()
        .split(/\s+/)
        .every(word => food.name.toLowerCase().includes(word));

const isSameFood = (food, other) => food.name === other.name && food.portion === other.portion;

/** The client's recent foods that match `query`, after the selected foods that are not among them. */
const OwnFoodList = ({ query, selectedFoods, onChange }) => {
    const recentFoods = useSelector(selectRecentFoods)
        .filter(food => matchesQuery(food, query))
        .slice(0, MAX_ROW_COUNTS[query ? 'searching' : 'browsing']);
    const otherFoods = query
        ? []
        : selectedFoods.filter(food => !recentFoods.some(other => isSameFood(food, other)));

    const renderFood = food => {
        const remainingFoods = selectedFoods.filter(other => !isSameFood(food, other));
        const isSelected = remainingFoods.length < selectedFoods.length;
        return (
            <FoodRow
                key={`${food.name}/${food.portion}`}
                food={food}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? remainingFoods : [...selectedFoods, food])}
            />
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
                    message="Search for a food or enter your own. Whatever you log waits here for next time."
                />
            )}
        </>
    );
};

export default OwnFoodList;
