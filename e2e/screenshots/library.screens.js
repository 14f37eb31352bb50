import { addExercise } from '../../backend/tests/support/training.js';
import {
    logGobletSquats,
    openBuiltInExerciseAsCoach,
    openExercise,
    openExerciseLibrary,
} from '../support/library.js';
import { test } from './fixtures.js';

const scrollToHeading = (phone, text) =>
    phone.getByRole('heading', text).evaluate(element => element.scrollIntoView({ block: 'center' }));

test('exercise library and detail', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach();
    await addExercise(coach, {
        name: 'Banded hip thrust with a three-second pause at the top',
        equipment: ['band', 'chair'],
    });
    const client = await server.createClient({ coach, equipment: ['kettlebell'] });
    await logGobletSquats(server, client, [12, 12, 14, 16, 16, 18]);
    const phone = await openPhone(client);
    await openExerciseLibrary(phone);
    await phone.getText('Bear hold').waitFor();
    await capture(phone, 'exercises');
    await phone.tap('Filter by equipment');
    await capture(phone, 'exercises-equipment');
    await phone.getByRole('radio', 'Kettlebell').click();
    await capture(phone, 'exercises-filtered');
    await phone.fill('Search exercises', 'trapeze');
    await capture(phone, 'exercises-no-match');
    await phone.tap('Show all exercises');

    await openExercise(phone, 'Goblet squat');
    await capture(phone, 'exercise-detail');
    await scrollToHeading(phone, 'Your history');
    await capture(phone, 'exercise-detail-history');
    await phone.tap('Back');
    await openExercise(phone, 'Mountain climber');
    await capture(phone, 'exercise-detail-new');
    await scrollToHeading(phone, 'Your history');
    await capture(phone, 'exercise-detail-no-history');
    await phone.tap('Back');
    await openExercise(phone, 'Banded hip thrust with a three-second pause at the top');
    await capture(phone, 'exercise-detail-no-media');
});

test('exercise history offline', async ({ server, openPhone, capture }) => {
    const client = await server.createClient();
    await logGobletSquats(server, client, [16, 18]);
    const phone = await openPhone(client);
    await openExerciseLibrary(phone);
    await phone.getText('Bear hold').waitFor();
    await phone.setAirplaneMode(true);
    await openExercise(phone, 'Goblet squat');
    await scrollToHeading(phone, 'Your history');
    await capture(phone, 'exercise-detail-offline');
});

test('browse plans', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createClient());
    await phone.openTab('Train');
    await scrollToHeading(phone, 'Browse plans');
    await capture(phone, 'browse-plans');
    await phone.tap('Level');
    await capture(phone, 'browse-plans-level');
    await phone.getByRole('radio', 'Advanced').click();
    await phone.tap('Goal');
    await phone.getByRole('radio', 'Core').click();
    await capture(phone, 'browse-plans-no-match');
});

test('exercise detail for a coach', async ({ server, openPhone, capture }) => {
    const phone = await openPhone(await server.createCoach());

    await openBuiltInExerciseAsCoach(phone, 'Seated band row');
    await capture(phone, 'exercise-detail-coach');
});
