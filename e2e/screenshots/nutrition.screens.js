import { addMeal } from '../../backend/tests/support/nutrition.js';
import { enterFood, openNutrition } from '../support/nutrition.js';
import { test } from './fixtures.js';

const scrollToButton = (phone, name) => phone.getByRole('button', name).scrollIntoViewIfNeeded();

test('nutrition', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openNutrition(await openPhone(demoUsers.nora));
    await capture(phone, 'nutrition');
    await phone.getByRole('region', 'Guidance').scrollIntoViewIfNeeded();
    await capture(phone, 'nutrition-guidance');
    await phone.getText(/^A full day averaged/).scrollIntoViewIfNeeded();
    await capture(phone, 'nutrition-week');
    await phone.tap(/^Daily targets/);
    await capture(phone, 'nutrition-targets');
    await phone.tap('Close');
    await phone.tap(/^Almond butter toast 1 slice · 9/);
    await capture(phone, 'food-edit');
    await phone.tap('Back');
    await phone.tap('Add food to dinner');
    await phone.getByRole('checkbox', /^Chicken rice bowl/).click();
    await capture(phone, 'food-add');
    await phone.fill('Search foods', 'chicken breast');
    await scrollToButton(phone, /^Chicken breast, roasted/);
    await capture(phone, 'food-search');
    await phone.tap(/^Chicken breast, roasted/);
    await capture(phone, 'food-portion');
});

test('nutrition states', async ({ server, openPhone, capture }) => {
    const client = await server.createClient();
    const phone = await openNutrition(await openPhone(client));
    await capture(phone, 'nutrition-empty');
    await phone.tap('Add food to breakfast');
    await capture(phone, 'food-add-empty');
    await phone.fill('Search foods', 'zzqqxx');
    await capture(phone, 'food-search-empty');
    await phone.page.route('**/foods?*', () => {});
    await phone.fill('Search foods', 'rice');
    await capture(phone, 'food-search-loading');
    await phone.page.route('**/foods?*', route => route.abort());
    await phone.fill('Search foods', 'rye');
    await capture(phone, 'food-search-error');
    await phone.tap('Close');
    await addMeal(client, { date: server.getToday(), source: 'device', provider: 'appleHealth' });
    await phone.relaunch();
    await (await openNutrition(phone)).getText('From Apple Health').waitFor();
    await phone.setAirplaneMode(true);
    await enterFood(phone, 'breakfast', { Food: 'Eggs', Calories: '9000', Protein: '13', Fat: '10' });
    await capture(phone, 'food-form-error');
    await phone.fill('Calories', '143');
    await phone.tap('Save');
    await capture(phone, 'nutrition-offline');
    await phone.tap('Add food to lunch');
    await phone.fill('Search foods', 'egg');
    await capture(phone, 'food-search-offline');
});

test('an earlier week, loading and failing', async ({ server, openPhone, capture }) => {
    const phone = await openNutrition(await openPhone(await server.createClient()));
    const openDay = async date => {
        await phone.tap(/^Choose a day/);
        await phone.pickValue(date);
    };
    await phone.page.route('**/meals?*', () => {});
    await openDay('2025-03-12');
    await capture(phone, 'nutrition-loading');
    await phone.page.route('**/meals?*', route => route.abort());
    await openDay('2025-02-12');
    await capture(phone, 'nutrition-error');
});

test('long names and large numbers', async ({ server, openPhone, capture }) => {
    const client = await server.createClient();
    await client.put('/nutrition-target', { kcal: 10_000, proteinG: 500 });
    const name = 'Slow-cooked beef brisket with roasted root vegetables, horseradish cream and gravy';
    for (const mealType of ['breakfast', 'lunch', 'dinner']) {
        const nutrients = { kcal: 4850, proteinG: 410, carbsG: 1100, fatG: 290 };
        await addMeal(client, { date: server.getToday(), mealType, name, ...nutrients });
    }
    const phone = await openNutrition(await openPhone(client));
    await capture(phone, 'nutrition-long');
    await phone.tap('Add food to snack');
    await phone.getByRole('checkbox', /^Slow-cooked/).click();
    await capture(phone, 'food-add-long');
});
