import { formatNumber, parseInteger } from '@matside/domain/numbers';
import { MAX_PORTION_LENGTH, MEAL_TYPES } from '@matside/domain/nutrition';
import { capitalizeFirst, joinDetails } from './format';

export const MEAL_TYPE_OPTIONS = MEAL_TYPES.map(value => ({ value, label: capitalizeFirst(value) }));

export const formatKcal = kcal => `${formatNumber(kcal)} kcal`;

export const formatProtein = grams => `${formatNumber(grams)} g protein`;

/** "1 bowl · 310 kcal · 18 g protein". */
export const describeFood = food =>
    joinDetails(food.portion, formatKcal(food.kcal), formatProtein(food.proteinG));

// "2 × 1 medium (236 g)". The multiplier and the total weight are optional.
const PORTION_PATTERN = /^(?:(\d+(?:\.\d+)?) × )?(.*?)(?: \((\d[\d,]*) g\))?$/s;

/** Multiplies a portion: 1.5 servings of "2 × 1 medium (236 g)" are "3 × 1 medium (354 g)". */
export const formatServings = (servingCount, portion) => {
    if (servingCount === 1) {
        return portion;
    }
    const [, multiplier = 1, label, grams] = PORTION_PATTERN.exec(portion || 'portion');
    const count = servingCount * multiplier;
    const prefix = count === 1 ? '' : `${formatNumber(count, 2)} × `;
    const weight = grams ? ` (${formatNumber(servingCount * parseInteger(grams))} g)` : '';
    return `${prefix}${label}${weight}`.slice(0, MAX_PORTION_LENGTH);
};

/** Returns the `title` and `message` of the day's guidance, from `getRemainingNutrients`. */
export const describeRemaining = ({ kcal, proteinG }) => {
    if (kcal !== null && kcal <= 0) {
        return {
            title: 'You’ve reached today’s calories',
            message: 'Days go up and down, and the week is what counts. If you’re hungry, eat.',
        };
    }
    if (proteinG > 0) {
        return {
            title: `${formatProtein(proteinG)} to go`,
            message:
                kcal === null ? 'A little with every meal adds up.' : `You have ${formatKcal(kcal)} left.`,
        };
    }
    return {
        title: proteinG === null ? `${formatKcal(kcal)} left today` : 'Protein is covered',
        message:
            proteinG !== null && kcal !== null
                ? `Nicely done. You still have ${formatKcal(kcal)} to enjoy.`
                : 'Keep going as you are.',
    };
};
