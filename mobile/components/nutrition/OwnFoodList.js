import { memo, useCallback } from 'react';
import useIdleSelector from '../../src/hooks/useIdleSelector';
import { selectRecentFoods } from '../../src/store/nutrition/selectors';
import EmptyState from '../EmptyState';
import ListCard from '../ListCard';
import FoodSection from './FoodSection';
import OwnFoodRow from './OwnFoodRow';

const MAX_ROW_COUNTS = { browsing: 40, searching: 4 };

const matchesQuery = (food, query) =>
    query
        .toLowerCase()
        .split(/\s+/)
        .every(word => food.name.toLowerCase().includes(word));

const isSameFood = (food, other) => food.name === other.name && food.portion === other.portion;

/** Selects `food`, changes its count, or deselects it when `servingCount` is undefined. */
const setServingCount = (selectedFoods, food, servingCount) => {
    if (servingCount === undefined) {
        return selectedFoods.filter(other => !isSameFood(food, other));
    }
    const selectedFood = { ...food, servingCount };
    return selectedFoods.some(other => isSameFood(food, other))
        ? selectedFoods.map(other => (isSameFood(food, other) ? selectedFood : other))
        : [...selectedFoods, selectedFood];
};

/**
 * The client's recent foods that match `query`, after the selected foods that are not among them.
 * Each of `selectedFoods` has a `servingCount`, and `onChange` is their state setter.
 */
const OwnFoodList = ({ query, selectedFoods, onChange }) => {
    const recentFoods = useIdleSelector(selectRecentFoods)
        .filter(food => matchesQuery(food, query))
        .slice(0, MAX_ROW_COUNTS[query ? 'searching' : 'browsing']);
    const otherFoods = query
        ? []
        : selectedFoods.filter(food => !recentFoods.some(other => isSameFood(food, other)));

    const handleRowChange = useCallback(
        (food, servingCount) => onChange(previous => setServingCount(previous, food, servingCount)),
        [onChange],
    );

    const renderFood = food => (
        <OwnFoodRow
            key={`${food.name}/${food.portion}`}
            food={food}
            servingCount={selectedFoods.find(other => isSameFood(food, other))?.servingCount}
            onChange={handleRowChange}
        />
    );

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

export default memo(OwnFoodList);
