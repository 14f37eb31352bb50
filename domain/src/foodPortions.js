// A food of the USDA table has nutrients per 100 g, and `portions` of `{ label, grams }`.
import { formatNumber } from './numbers.js';
import { checkRange } from './validation.js';
import { KCAL_RANGE, scaleNutrients } from './nutrition.js';

const REFERENCE_GRAMS = 100;
const GRAMS_PER_OUNCE = 28.35;
const AMOUNT_RANGE = { min: 0.1, max: 5000 };

const WEIGHT_UNITS = [
    { label: 'g', grams: 1, defaultAmount: REFERENCE_GRAMS, isWeightUnit: true },
    { label: 'oz', grams: GRAMS_PER_OUNCE, defaultAmount: 1, isWeightUnit: true },
];

/** The food's household portions, then grams and ounces. */
export const listFoodPortions = food => [
    ...food.portions
        .filter(portion => portion.label !== '1 oz')
        .map(portion => ({ ...portion, defaultAmount: 1, isWeightUnit: false })),
    ...WEIGHT_UNITS,
];

/** "150 g", "1 medium (118 g)" or "2 × 1 medium (236 g)". */
const describePortion = (portion, amount) => {
    if (portion.isWeightUnit) {
        return `${formatNumber(amount, 2)} ${portion.label}`;
    }
    const multiplier = amount === 1 ? '' : `${formatNumber(amount, 2)} × `;
    return `${multiplier}${portion.label} (${formatNumber(amount * portion.grams)} g)`;
};

/** Returns the name, portion and nutrients of a meal that is `amount` times `portion` of `food`. */
export const scaleFood = (food, portion, amount = portion.defaultAmount) => ({
    name: food.name,
    portion: describePortion(portion, amount),
    ...scaleNutrients(food, (amount * portion.grams) / REFERENCE_GRAMS),
});

export const checkFoodAmount = (food, portion, amount) =>
    checkRange(amount, AMOUNT_RANGE) ??
    (scaleFood(food, portion, amount).kcal > KCAL_RANGE.max
        ? `One entry can have up to ${formatNumber(KCAL_RANGE.max)} kcal`
        : null);
