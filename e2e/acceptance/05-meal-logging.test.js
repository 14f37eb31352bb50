import { listItems } from '../../backend/tests/support/responses.js';
import { expect, test } from '../support/fixtures.js';
import { enterFood, openNutrition } from '../support/nutrition.js';

test('a 400 kcal lunch with 40 g protein totals 400 kcal and is high protein', async ({
    server,
    openPhone,
}) => {
    server.clock.setTime('2026-06-10T12:00:00Z');
    const client = await server.createClient();
    const phone = await openNutrition(await openPhone(client));
    await expect(phone.getText('No meals today')).toBeVisible();

    await enterFood(phone, 'lunch', { Food: 'Baked cod', Calories: '400', Protein: '40' });

    await expect(phone.getText(/^Eaten\s*400 kcal$/)).toBeVisible();
    await expect(phone.getByRole('button', /^Baked cod/)).toContainText('high protein');
    await expect
        .poll(() => listItems(client, '/meals'))
        .toMatchObject([{ date: '2026-06-10', mealType: 'lunch', kcal: 400, proteinG: 40 }]);
});
