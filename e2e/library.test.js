import { uploadVideo } from '../backend/tests/support/media.js';
import { addExercise } from '../backend/tests/support/training.js';
import { expect, test } from './support/fixtures.js';
import {
    getExerciseCard,
    isFigureMoving,
    logGobletSquats,
    openBuiltInExerciseAsCoach,
    openExercise,
    openExerciseLibrary,
} from './support/library.js';

const launchExerciseBrowser = async (openPhone, client, options) => {
    const phone = await openPhone(client, options);
    await openExerciseLibrary(phone);
    await getExerciseCard(phone, 'Bear hold').waitFor();
    return phone;
};

test.describe('the exercise library', () => {
    test('search finds an exercise by muscle', async ({ server, openPhone }) => {
        const phone = await launchExerciseBrowser(openPhone, await server.createClient());

        await phone.fill('Search exercises', 'obliques');

        await expect(getExerciseCard(phone, 'Suitcase march')).toBeVisible();
        await expect(getExerciseCard(phone, 'Bear hold')).toBeHidden();
    });

    test('the category and equipment filters combine', async ({ server, openPhone }) => {
        const phone = await launchExerciseBrowser(openPhone, await server.createClient());

        await phone.getByRole('radio', 'Cardio').click();
        await phone.tap('Filter by equipment');
        await phone.getByRole('radio', 'Kettlebell').click();

        await expect(phone.getText('Kettlebell · 1 exercise')).toBeVisible();
        await expect(getExerciseCard(phone, 'Kettlebell swing')).toBeVisible();
    });

    test('a search with no match offers the way back', async ({ server, openPhone }) => {
        const phone = await launchExerciseBrowser(openPhone, await server.createClient());
        await phone.fill('Search exercises', 'trapeze');

        await phone.tap('Show all exercises');

        await expect(getExerciseCard(phone, 'Bear hold')).toBeVisible();
    });
});

test.describe('a demonstration', () => {
    const openSquat = async (server, openPhone, options) => {
        const phone = await launchExerciseBrowser(openPhone, await server.createClient(), options);
        await openExercise(phone, 'Goblet squat');
        return phone;
    };
    const expectMovement = phone => expect.poll(() => isFigureMoving(phone, 'Goblet squat'));

    test('plays after an offline launch', async ({ server, openPhone }) => {
        const phone = await launchExerciseBrowser(openPhone, await server.createClient());
        await phone.setAirplaneMode(true);
        await phone.relaunch();

        await openExerciseLibrary(phone);
        await openExercise(phone, 'Goblet squat');

        await expectMovement(phone).toBe(true);
    });

    test('stops on Pause', async ({ server, openPhone }) => {
        const phone = await openSquat(server, openPhone);
        await expectMovement(phone).toBe(true);

        await phone.tap('Pause demonstration');

        await expectMovement(phone).toBe(false);
    });

    test('stops under another screen', async ({ server, openPhone }) => {
        const phone = await openSquat(server, openPhone);

        await phone.tap(/^Bodyweight squat Easier/);

        await expect(phone.getByRole('heading', 'Bodyweight squat')).toBeVisible();
        await expectMovement(phone).toBe(false);
    });

    test('stops once it has scrolled away', async ({ server, openPhone }) => {
        const phone = await openSquat(server, openPhone);

        await phone.getText(/^General guidance/).scrollIntoViewIfNeeded();

        await expectMovement(phone).toBe(false);
    });

    test('waits for Play with reduced motion', async ({ server, openPhone }) => {
        const phone = await openSquat(server, openPhone, { reducedMotion: 'reduce' });
        await expectMovement(phone).toBe(false);

        await phone.tap('Play demonstration');

        await expectMovement(phone).toBe(true);
    });
});

test.describe('Exercise Detail', () => {
    test('shows the best weight in the client’s units', async ({ server, openPhone }) => {
        const client = await server.createClient({ units: 'imperial' });
        await logGobletSquats(server, client, [16, 20, 18]);
        const phone = await launchExerciseBrowser(openPhone, client);

        await openExercise(phone, 'Goblet squat');

        await expect(phone.getText('44.1 lb')).toBeVisible();
    });

    test('charts history that is older than the snapshot', async ({ server, openPhone }) => {
        const client = await server.createClient();
        await logGobletSquats(server, client, [12, 14, 16, 18]);
        const phone = await launchExerciseBrowser(openPhone, client);

        await openExercise(phone, 'Goblet squat');

        await expect(phone.getByRole('img', 'Heaviest set, from 12 to 18 kg')).toBeVisible();
    });

    test('shows the stored last session offline', async ({ server, openPhone }) => {
        const client = await server.createClient();
        await logGobletSquats(server, client, [12, 18]);
        const phone = await launchExerciseBrowser(openPhone, client);
        await phone.setAirplaneMode(true);

        await openExercise(phone, 'Goblet squat');

        await expect(phone.getText('18 kg × 10 · 18 kg × 10 · 18 kg × 8')).toBeVisible();
        await expect(phone.getText('Showing what’s saved on this phone.')).toBeVisible();
    });

    test('numbers the steps of a coach’s exercise that has no media', async ({ server, openPhone }) => {
        const coach = await server.createCoach();
        await addExercise(coach, { name: 'Towel row', instructions: '1. Loop the towel.\n2. Pull.' });
        const phone = await launchExerciseBrowser(openPhone, await server.createClient({ coach }));

        await openExercise(phone, 'Towel row');

        await expect(phone.getText('Loop the towel.')).toBeVisible();
    });

    test('says so when a coach’s video cannot play offline', async ({ server, openPhone }) => {
        const coach = await server.createCoach();
        await addExercise(coach, { name: 'Towel row', videoKey: await uploadVideo(server, coach) });
        const phone = await launchExerciseBrowser(openPhone, await server.createClient({ coach }));
        await phone.setAirplaneMode(true);

        await openExercise(phone, 'Towel row');

        await expect(phone.getText('The video plays when you’re back online')).toBeVisible();
    });

    test('offers a coach a copy of a built-in exercise, and no history', async ({ server, openPhone }) => {
        const phone = await openPhone(await server.createCoach());

        await openBuiltInExerciseAsCoach(phone, 'Goblet squat');

        await expect(phone.getByRole('button', 'Duplicate and edit')).toBeVisible();
        await expect(phone.getText('Your history')).toBeHidden();
    });
});

test.describe('Browse plans', () => {
    const getPlanCard = (phone, title) => phone.getByRole('button', new RegExp(`^${title} \\d weeks`));

    for (const [facet, option, expectedTitle, excludedTitle] of [
        ['Goal', 'Core', 'Core Control', 'First Steps'],
        ['Level', 'Advanced', 'EMOM Engine', 'First Steps'],
        ['Minutes', 'Up to 20 min', 'Full Body 20', 'Dumbbell Strength'],
        ['Equipment', 'No equipment', 'First Steps', 'Quiet Hours'],
    ]) {
        test(`filters by ${facet}`, async ({ server, openPhone }) => {
            const phone = await openPhone(await server.createClient());
            await phone.openTab('Train');
            await getPlanCard(phone, excludedTitle).waitFor();

            await phone.tap(facet);
            await phone.getByRole('radio', option).click();

            await expect(getPlanCard(phone, expectedTitle)).toBeVisible();
            await expect(getPlanCard(phone, excludedTitle)).toBeHidden();
        });
    }
});
