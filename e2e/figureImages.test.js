import { expect, test } from './support/fixtures.js';
import { getExerciseCard, openExerciseLibrary } from './support/library.js';

const getImage = (phone, exerciseName) => getExerciseCard(phone, exerciseName).locator('img');

for (const colorScheme of ['light', 'dark']) {
    test(`an exercise card loads its ${colorScheme} figure`, async ({ server, openPhone }) => {
        const phone = await openPhone(await server.createClient(), { colorScheme });

        await openExerciseLibrary(phone);

        const image = getImage(phone, 'Bear hold');
        await expect(image).toHaveAttribute('src', new RegExp(`/bearHold_${colorScheme}.png$`));
        await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0);
    });
}

test('a search result shows its own figure', async ({ server, openPhone }) => {
    const phone = await openPhone(await server.createClient());
    await openExerciseLibrary(phone);
    await getImage(phone, 'Bear hold').waitFor({ state: 'attached' });

    await phone.fill('Search exercises', 'goblet squat');

    await expect(getImage(phone, 'Goblet squat')).toHaveAttribute('src', /\/gobletSquat_light.png$/);
});
