import { addMeal } from '../backend/tests/support/nutrition.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import { expect, test } from './support/fixtures.js';
import { enterFood, openFoodForm, openNutrition } from './support/nutrition.js';
import { enterWeight, openClientTab, openProgressTab } from './support/progress.js';

const TODAY = '2026-06-10';

let coach;
let client;
test.beforeEach(async ({ server }) => {
    server.clock.setTime(`${TODAY}T12:00:00Z`);
    coach = await server.createCoach();
    client = await server.createClient({ coach });
});

const expectEaten = (phone, text) => expect(phone.getText(new RegExp(`^Eaten\\s*${text}$`))).toBeVisible();

const expectStoredMeals = (date, meals) =>
    expect.poll(() => listItems(client, `/meals?from=${date}&to=${date}`)).toMatchObject(meals);

test('tea with 0 kcal is saved without a hint', async ({ openPhone }) => {
    const phone = await openNutrition(await openPhone(client));

    await enterFood(phone, 'snack', { Food: 'Tea', Calories: '0', Protein: '0', Carbs: '0', Fat: '0' });

    await expectStoredMeals(TODAY, [{ name: 'Tea', kcal: 0 }]);
    await expect(phone.getByRole('button', /^Tea/)).toHaveText(/^Tea0 g protein0$/);
    await expect(phone.getText(/NaN/)).toHaveCount(0);
});

test('calories typed as 1,200 are 1200', async ({ openPhone }) => {
    const phone = await openNutrition(await openPhone(client));

    await enterFood(phone, 'dinner', { Food: 'Pizza', Calories: '1,200' });

    await expectStoredMeals(TODAY, [{ kcal: 1200 }]);
});

test('food goes to the day being viewed', async ({ openPhone }) => {
    await addMeal(client, { date: '2026-06-09', kcal: 500 });
    const phone = await openNutrition(await openPhone(client));
    await phone.tap('Previous day');

    await enterFood(phone, 'dinner', { Food: 'Salad', Calories: '300' });

    await expectEaten(phone, '800 kcal');
    await expect.poll(() => listItems(client, '/meals?to=2026-06-09')).toHaveLength(2);
});

test('a day from months ago loads from the picker', async ({ openPhone }) => {
    await addMeal(client, { date: '2026-01-05' });
    const phone = await openNutrition(await openPhone(client));

    await phone.tap(/^Choose a day/);
    await phone.pickValue('2026-01-05');

    await expectEaten(phone, '310 kcal');
});

test('a recent food is logged offline in three taps and syncs later', async ({ openPhone }) => {
    await addMeal(client, { date: '2026-03-01' });
    const phone = await openNutrition(await openPhone(client));
    await phone.setAirplaneMode(true);

    await phone.tap('Add food to dinner');
    await phone.getByRole('checkbox', /^Lentil soup/).click();
    await phone.tap('Add to dinner · 310 kcal');

    await expect(phone.getByRole('button', /^Lentil soup/)).toContainText('Pending');
    await phone.setAirplaneMode(false);
    await expectStoredMeals(TODAY, [{ name: 'Lentil soup', mealType: 'dinner' }]);
});

test('yesterday’s lunch is copied in one tap', async ({ openPhone }) => {
    await addMeal(client, { date: '2026-06-09' });
    await addMeal(client, { date: '2026-06-09', name: 'Bread', kcal: 90 });
    const phone = await openNutrition(await openPhone(client));

    await phone.tap(/^Copy yesterday’s lunch/);

    await expectEaten(phone, '400 kcal');
    await expectStoredMeals(TODAY, [{ mealType: 'lunch' }, { mealType: 'lunch' }]);
});

test('a double tap copies yesterday’s meal once', async ({ openPhone }) => {
    await addMeal(client, { date: '2026-06-09', kcal: 300 });
    const phone = await openNutrition(await openPhone(client));

    await phone.getByRole('button', /^Copy yesterday’s lunch/).evaluate(row => {
        row.click();
        row.click();
    });

    await expect(phone.getText('1 food added to lunch')).toBeVisible();
    await expectEaten(phone, '300 kcal');
    await expectStoredMeals(TODAY, [{ kcal: 300 }]);
});

test('a meal moved to another day names that day', async ({ openPhone }) => {
    await addMeal(client, { date: TODAY, name: 'Soup' });
    const phone = await openNutrition(await openPhone(client));
    await phone.tap(/^Soup/);

    await phone.tap(/^Date/);
    await phone.pickValue('2026-06-08');
    await phone.tap('Save');

    await expect(phone.getText('Saved for 8 Jun')).toBeVisible();
});

test('a searched food is logged with the nutrients of its portion', async ({ openPhone }) => {
    const phone = await openNutrition(await openPhone(client));
    await phone.tap('Add food to snack');
    await phone.fill('Search foods', 'bananna');
    await phone.tap(/^Banana 1 medium/);

    await phone.fill('Amount', '2');
    await phone.tap('Use this portion');
    await phone.tap('Add to snack · 210 kcal');

    await expectStoredMeals(TODAY, [{ name: 'Banana', portion: '2 × 1 medium (236 g)', carbsG: 53.9 }]);
});

test('more servings scale a logged food', async ({ openPhone }) => {
    await addMeal(client, { date: TODAY });
    const phone = await openNutrition(await openPhone(client));
    await phone.tap(/^Lentil soup/);

    await phone.tap('Increase Servings');
    await phone.tap('Increase Servings');
    await phone.tap('Save');

    await expectStoredMeals(TODAY, [{ portion: '1.5 × 1 bowl', kcal: 465, proteinG: 27 }]);
});

test('undo restores a meal that the server has already deleted', async ({ openPhone }) => {
    await addMeal(client, { date: TODAY });
    // The snackbar must stay however long the delete takes.
    const phone = await openNutrition(
        await openPhone(client, { beforeLaunch: page => page.clock.install() }),
    );
    await phone.tap(/^Lentil soup/);
    await phone.page.clock.pauseAt(Date.now() + 60_000);
    await phone.getByRole('button', 'Delete food').dispatchEvent('click');
    // A write is sent once the app is idle, which a paused clock never is.
    await phone.page.clock.runFor(500);
    await expectStoredMeals(TODAY, []);

    await phone.getByRole('button', 'Undo').dispatchEvent('click');
    await phone.page.clock.resume();

    await expectStoredMeals(TODAY, [{ name: 'Lentil soup', kcal: 310 }]);
});

test('an imported meal names its source', async ({ openPhone }) => {
    await addMeal(client, { date: TODAY, source: 'device', provider: 'appleHealth' });

    const phone = await openNutrition(await openPhone(client));

    await expect(phone.getByRole('button', /^Lentil soup/)).toContainText('From Apple Health');
});

test('guidance suggests only the own foods that fit the remaining calories', async ({ openPhone }) => {
    await client.put('/nutrition-target', { kcal: 2000, proteinG: 120 });
    await addMeal(client, { date: '2026-06-01', name: 'Baked cod', kcal: 400, proteinG: 40 });
    await addMeal(client, { date: TODAY, name: 'Roast dinner', kcal: 1500, proteinG: 85 });

    const guidance = (await openNutrition(await openPhone(client))).getByRole('region', 'Guidance');

    await expect(guidance).toContainText('35 g protein to go');
    await expect(guidance.getByRole('button')).toHaveText([/^Baked cod/]);
});

test('a client sets their own targets', async ({ openPhone }) => {
    const phone = await openNutrition(await openPhone(client));
    await phone.tap(/^Set daily targets/);

    await phone.fill('Calorie target', '1800');
    await phone.tap('Save targets');

    await expect
        .poll(() => getBody(client.get('/nutrition-target')))
        .toMatchObject({ kcal: 1800, proteinG: null });
});

test('a coach sees a client’s meals against the targets that the coach sets', async ({ openPhone }) => {
    await addMeal(client, { date: TODAY });
    const phone = await openPhone(coach);
    await phone.tap(/^Nora/);
    await phone.openTab('Nutrition');

    await phone.tap(/^Set daily targets/);
    await phone.fill('Calorie target', '2000');
    await phone.tap('Save targets');

    await expect(phone.getText('Lentil soup')).toBeVisible();
    await expectEaten(phone, '310 / 2,000 kcal');
});

test('a coach returns to today from a week that failed to load', async ({ openPhone }) => {
    await addMeal(client, { date: TODAY });
    const phone = await openPhone(coach);
    await openClientTab(phone, client, 'Nutrition');
    await expectEaten(phone, '310 kcal');
    await phone.page.route(/\/meals\?.*from=2026-01-/, route => route.abort());
    await phone.tap(/^Choose a day/);
    await phone.pickValue('2026-01-20');
    await phone.getText('We couldn’t load this').waitFor();

    await phone.tap(/^Choose a day/);
    await phone.pickValue(TODAY);

    await expectEaten(phone, '310 kcal');
});

test('two phones end with one measurement and one meal after a lost response', async ({ openPhone }) => {
    const phoneA = await openNutrition(await openPhone(client));
    const phoneB = await openNutrition(await openPhone(client));
    let postCount = 0;
    await phoneA.page.route('**/measurements', async route => {
        const response = await route.fetch();
        await (++postCount === 1 ? route.abort() : route.fulfill({ response }));
    });
    await phoneA.setAirplaneMode(true);
    await openProgressTab(phoneA, 'Measurements');
    await enterWeight(phoneA, '71');
    await enterFood(phoneB, 'lunch', { Food: 'Salad', Calories: '300' });
    await expectStoredMeals(TODAY, [{ name: 'Salad' }]);

    await phoneA.setAirplaneMode(false);
    await expect.poll(() => postCount).toBe(2);

    for (const phone of [phoneA, phoneB]) {
        await phone.relaunch();
        await expectEaten(await openNutrition(phone), '300 kcal');
        await openProgressTab(phone, 'Measurements');
        await expect(phone.page.getByRole('button', { name: /^Today.*71 kg/ })).toHaveCount(1);
    }
});

test('every field and Save can be reached at 320 × 568 with text at twice the size', async ({
    openPhone,
}) => {
    const phone = await openNutrition(await openPhone(client, { viewport: { width: 320, height: 568 } }));
    await openFoodForm(phone, 'lunch');
    await phone.getByRole('button', 'Save').waitFor();
    // The preview has no font scale setting.
    await phone.page.addStyleTag({ content: '[dir="auto"], input { zoom: 2 }' });

    for (const [label, text] of Object.entries({
        Food: 'Soup',
        Portion: '1 cup',
        Calories: '90',
        Protein: '5',
        Carbs: '9',
        Fat: '2',
    })) {
        const field = phone.getByRole('textbox', label);
        await field.click();
        await field.fill(text);
        await expect(field).toBeInViewport({ ratio: 0.95 });
    }
    await phone.getByRole('button', 'Date: Today').click({ trial: true });
    await phone.tap('Save');

    await expectStoredMeals(TODAY, [
        { name: 'Soup', portion: '1 cup', kcal: 90, proteinG: 5, carbsG: 9, fatG: 2 },
    ]);
});

test('saving again with the same error scrolls back to its field', async ({ openPhone }) => {
    const phone = await openNutrition(await openPhone(client, { viewport: { width: 320, height: 400 } }));
    await enterFood(phone, 'lunch', { Calories: '90' });
    const error = phone.getByRole('alert');
    await expect(error).toBeInViewport();
    await phone.getByRole('button', 'Date: Today').scrollIntoViewIfNeeded();
    await expect(error).not.toBeInViewport();

    await phone.tap('Save');

    await expect(error).toBeInViewport();
});
