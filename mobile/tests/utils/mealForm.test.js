import { parseMealValues, scaleServings, toMealValues } from '../../src/utils/mealForm';

test('a macro that the user did not edit keeps its unrounded value', () => {
    const meal = {
        date: '2026-06-10',
        mealType: 'lunch',
        name: 'Soup',
        kcal: 300,
        proteinG: 12.345,
        fatG: 1.234,
    };

    const fields = parseMealValues({ ...toMealValues(meal), fatG: '2,5' }, meal);

    expect(fields).toMatchObject({ proteinG: 12.345, carbsG: 0, fatG: 2.5 });
});

test.each([
    [1.5, '1 bowl', '1.5 × 1 bowl'],
    [2, '1.5 × 1 bowl', '3 × 1 bowl'],
    [0.5, '2 × 1 bowl', '1 bowl'],
    [1.5, '2 × 1 medium (236 g)', '3 × 1 medium (354 g)'],
    [2, '1 loaf (1,200 g)', '2 × 1 loaf (2,400 g)'],
    [2, '', '2 × portion'],
])('%d servings of “%s” are “%s”', (servingCount, portion, expectedPortion) => {
    const food = { portion, kcal: 100, proteinG: 1, carbsG: 1, fatG: 1 };

    expect(scaleServings(food, servingCount).portion).toBe(expectedPortion);
});
