import { sumNutrients } from '@matside/domain/nutrition';
import { createSelector } from '@reduxjs/toolkit';
import { createCollectionSelectors, selectRecords } from '../records';
import { meals } from './definition';

const NO_TARGET = { kcal: null, proteinG: null };

export const { selectAll: selectMeals, selectById: selectMealById } = createCollectionSelectors(meals);

export const selectMealsOnDate = createSelector([selectMeals, (_state, date) => date], (allMeals, date) =>
    allMeals.filter(meal => meal.date === date),
);

export const selectTotalsOnDate = createSelector([selectMealsOnDate], sumNutrients);

export const selectNutritionTarget = state => selectRecords(state).nutritionTarget ?? NO_TARGET;

/** The latest entry of each food that the user logged by hand, newest first. */
export const selectRecentFoods = createSelector(
    [selectMeals, state => selectRecords(state).recentFoods],
    (allMeals, serverFoods = []) => {
        const entries = [...serverFoods, ...allMeals.filter(meal => meal.source === 'manual')]
            .map(entry => ({ entry, time: Date.parse(entry.createdAt) }))
            .sort((first, second) => first.time - second.time)
            .map(({ entry }) => entry);
        const foodsByName = new Map(entries.map(entry => [entry.name.toLowerCase(), entry]));
        const latestEntries = new Set(foodsByName.values());
        return entries.filter(entry => latestEntries.has(entry)).reverse();
    },
);
