import { describe, expect, test } from 'vitest';
import { checkFoodAmount, listFoodPortions, scaleFood } from '../src/foodPortions.js';
import {
    getNextMealType,
    getRemainingNutrients,
    listFoodHints,
    suggestProteinFoods,
    summarizeDays,
} from '../src/nutrition.js';

const buildFood = fields => ({ kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, ...fields });

test.each([
    [{ kcal: 400, proteinG: 30 }, ['high protein']],
    [{ kcal: 400, proteinG: 29.9 }, []],
    [{ kcal: 116, proteinG: 8.7 }, ['high protein']],
    [{ kcal: 450, fatG: 20 }, []],
    [{ kcal: 450, fatG: 20.1 }, ['high fat']],
    [{ kcal: 143, proteinG: 12.6, fatG: 9.5 }, ['high protein', 'high fat']],
    [{ kcal: 0 }, []],
    [{ kcal: 0, proteinG: 1, fatG: 1 }, []],
])('%j has the hints %j', (fields, expectedHints) => {
    expect(listFoodHints(buildFood(fields))).toEqual(expectedHints);
});

test('an amount without a target has no remainder', () => {
    const remaining = getRemainingNutrients({ kcal: 2100, proteinG: 50 }, { kcal: 2000, proteinG: null });

    expect(remaining).toEqual({ kcal: -100, proteinG: null });
});

test.each([
    [[], 'breakfast'],
    [['lunch'], 'snack'],
    [['dinner', 'breakfast'], 'snack'],
])('after %j the next meal is %s', (mealTypes, expectedType) => {
    expect(getNextMealType(mealTypes.map(mealType => ({ mealType })))).toBe(expectedType);
});

test('the average leaves out days without a meal', () => {
    const meals = [
        buildFood({ date: '2026-06-08', kcal: 1800 }),
        buildFood({ date: '2026-06-10', kcal: 2200 }),
    ];

    const { average } = summarizeDays(meals, ['2026-06-08', '2026-06-09', '2026-06-10'], '2026-06-11');

    expect(average.kcal).toBe(2000);
});

test('today, which is unfinished, gives no average', () => {
    const today = '2026-06-10';

    expect(summarizeDays([buildFood({ date: today, kcal: 300 })], [today], today).average).toBeNull();
});

describe('protein suggestions', () => {
    const cod = buildFood({ kcal: 400, proteinG: 40 });
    const steak = buildFood({ kcal: 700, proteinG: 60 });
    const yogurt = buildFood({ kcal: 150, proteinG: 20 });
    const banana = buildFood({ kcal: 105, proteinG: 1 });
    const foods = [banana, yogurt, steak, cod];

    test('the lightest food that closes the shortfall is first', () => {
        expect(suggestProteinFoods(foods, { kcal: 900, proteinG: 35 })).toEqual([cod, steak, yogurt]);
    });

    test('no food exceeds the remaining calories', () => {
        expect(suggestProteinFoods(foods, { kcal: 399, proteinG: 35 })).toEqual([yogurt]);
    });

    test.each([0, -5, null])('there are none when %s g remain', proteinG => {
        expect(suggestProteinFoods(foods, { kcal: 900, proteinG })).toEqual([]);
    });
});

describe('portions', () => {
    const banana = {
        name: 'Banana',
        kcal: 89,
        proteinG: 1.09,
        carbsG: 22.84,
        fatG: 0.33,
        portions: [{ label: '1 medium', grams: 118 }],
    };
    const [medium, grams] = listFoodPortions(banana);

    test('a household portion scales every nutrient', () => {
        expect(scaleFood(banana, medium, 2)).toEqual({
            name: 'Banana',
            portion: '2 × 1 medium (236 g)',
            kcal: 210,
            proteinG: 2.6,
            carbsG: 53.9,
            fatG: 0.8,
        });
    });

    test('grams default to 100', () => {
        expect(scaleFood(banana, grams)).toMatchObject({ portion: '100 g', kcal: 89 });
    });

    test('an amount past the calorie limit of an entry gets the limit', () => {
        expect(checkFoodAmount(banana, medium, 50)).toBe('One entry can have up to 5,000 kcal');
    });
});
