import { parseDecimal, parseInteger, roundTo } from '@matside/domain/numbers';
import { scaleNutrients } from '@matside/domain/nutrition';
import { formatServings } from './nutritionFormat';

const MACRO_FIELDS = ['proteinG', 'carbsG', 'fatG'];

const formatAmount = amount => (amount === undefined ? '' : String(roundTo(amount, 1)));

/** Returns `food` with the portion and nutrients of `servingCount` servings. */
export const scaleServings = (food, servingCount) =>
    servingCount === 1
        ? food
        : {
              ...food,
              ...scaleNutrients(food, servingCount),
              portion: formatServings(servingCount, food.portion),
          };

const formatNutrientFields = nutrients =>
    Object.fromEntries(['kcal', ...MACRO_FIELDS].map(field => [field, formatAmount(nutrients[field])]));

/** `meal` has `date` and `mealType`, and may lack the rest. */
export const toMealValues = ({ date, mealType, name = '', portion = '', ...nutrients }) => ({
    date,
    mealType,
    name,
    portion,
    ...formatNutrientFields(nutrients),
});

/** An empty macro is 0. One that the user did not edit keeps the unrounded value of `meal`. */
export const parseMealValues = (values, meal) => {
    const parseMacro = field =>
        (values[field] === formatAmount(meal[field]) ? meal[field] : parseDecimal(values[field])) ?? 0;
    return {
        ...values,
        name: values.name.trim(),
        portion: values.portion.trim(),
        kcal: parseInteger(values.kcal),
        ...Object.fromEntries(MACRO_FIELDS.map(field => [field, parseMacro(field)])),
    };
};
