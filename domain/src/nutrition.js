import { roundTo, sumBy } from './numbers.js';
import {
    checkIntegerRange,
    checkMaxLength,
    checkOptionalIntegerRange,
    checkPastDate,
    checkRange,
    checkRequiredText,
    collectErrors,
    isAbsent,
} from './validation.js';

export const MEAL_TYPES = ['breakfast', 'lunch', 'snack', 'dinner'];
export const KCAL_RANGE = { min: 0, max: 5000 };
const MACRO_RANGE_G = { min: 0, max: 1250 };
const KCAL_TARGET_RANGE = { min: 500, max: 10_000 };
const PROTEIN_TARGET_RANGE_G = { min: 10, max: 500 };
const MAX_FOOD_NAME_LENGTH = 200;
export const MAX_PORTION_LENGTH = 100;
export const MAX_FOOD_QUERY_LENGTH = 100;

const KCAL_PER_GRAM = { protein: 4, fat: 9 };
const HINT_PERCENTS = { protein: 30, fat: 40 };
const MIN_SUGGESTED_PROTEIN_G = 8;
const MAX_SUGGESTION_COUNT = 3;

const checkMacro = grams => (isAbsent(grams) ? null : checkRange(grams, MACRO_RANGE_G, 'g'));

/** A meal that keeps its `storedDate` is valid even if the user has since moved to an earlier time zone. */
export const validateMeal = (meal, { today, storedDate }) =>
    collectErrors({
        date: meal.date !== storedDate && checkPastDate(meal.date, today),
        name: checkRequiredText(meal.name, MAX_FOOD_NAME_LENGTH, 'Enter the name of the food'),
        portion: checkMaxLength(meal.portion, MAX_PORTION_LENGTH),
        kcal: checkIntegerRange(meal.kcal, KCAL_RANGE, 'kcal'),
        proteinG: checkMacro(meal.proteinG),
        carbsG: checkMacro(meal.carbsG),
        fatG: checkMacro(meal.fatG),
    });

export const validateNutritionTarget = ({ kcal, proteinG }) =>
    collectErrors({
        kcal: checkOptionalIntegerRange(kcal, KCAL_TARGET_RANGE, 'kcal'),
        proteinG: checkOptionalIntegerRange(proteinG, PROTEIN_TARGET_RANGE_G, 'g'),
    });

// Rounded, so that a floating-point error cannot move a value across a threshold.
const getPercentOfKcal = (macroKcal, kcal) => roundTo((100 * macroKcal) / kcal, 6);

/** Returns "high protein", "high fat", both or neither. */
export const listFoodHints = ({ kcal, proteinG, fatG }) => {
    if (!(kcal > 0)) {
        return [];
    }
    return [
        getPercentOfKcal(proteinG * KCAL_PER_GRAM.protein, kcal) >= HINT_PERCENTS.protein && 'high protein',
        getPercentOfKcal(fatG * KCAL_PER_GRAM.fat, kcal) > HINT_PERCENTS.fat && 'high fat',
    ].filter(Boolean);
};

export const sumNutrients = foods => ({
    kcal: sumBy(foods, food => food.kcal),
    proteinG: sumBy(foods, food => food.proteinG),
    carbsG: sumBy(foods, food => food.carbsG),
    fatG: sumBy(foods, food => food.fatG),
});

export const scaleNutrients = ({ kcal, proteinG, carbsG, fatG }, factor) => ({
    kcal: Math.round(kcal * factor),
    proteinG: roundTo(proteinG * factor, 1),
    carbsG: roundTo(carbsG * factor, 1),
    fatG: roundTo(fatG * factor, 1),
});

/** Each amount is a whole number that is negative past its target, or null without a target. */
export const getRemainingNutrients = (totals, target) => ({
    kcal: isAbsent(target.kcal) ? null : target.kcal - totals.kcal,
    proteinG: isAbsent(target.proteinG) ? null : target.proteinG - Math.round(totals.proteinG),
});

/** Returns the `foods` that cover most of the remaining protein within the remaining calories, lightest first. */
export const suggestProteinFoods = (foods, remaining) => {
    if (!(remaining.proteinG > 0)) {
        return [];
    }
    const getCoveredGrams = food => Math.min(food.proteinG, remaining.proteinG);
    return foods
        .filter(food => food.kcal <= (remaining.kcal ?? Infinity))
        .filter(food => food.proteinG >= Math.min(MIN_SUGGESTED_PROTEIN_G, remaining.proteinG))
        .sort((first, second) => getCoveredGrams(second) - getCoveredGrams(first) || first.kcal - second.kcal)
        .slice(0, MAX_SUGGESTION_COUNT);
};

/** Returns the type that follows the last one logged, or `snack` after dinner. */
export const getNextMealType = meals => {
    const lastIndex = Math.max(-1, ...meals.map(meal => MEAL_TYPES.indexOf(meal.mealType)));
    return MEAL_TYPES[lastIndex + 1] ?? 'snack';
};

/** Returns the totals of each of `dates`, and their average over the logged days before `today`, or null. */
export const summarizeDays = (meals, dates, today) => {
    const days = dates.map(date => {
        const dayMeals = meals.filter(meal => meal.date === date);
        return { date, isLogged: dayMeals.length > 0, ...sumNutrients(dayMeals) };
    });
    const loggedDays = days.filter(day => day.isLogged);
    const fullDays = loggedDays.filter(day => day.date < today);
    const average = fullDays.length > 0 ? scaleNutrients(sumNutrients(fullDays), 1 / fullDays.length) : null;
    return { days, loggedDayCount: loggedDays.length, average };
};
