import { addDays } from '@matside/domain/dates';
import { getBuiltInExerciseId } from '../../backend/database/starterLibrary/buildLibrary.js';
import { addLog } from '../../backend/tests/support/training.js';

export const openExerciseLibrary = async phone => {
    await phone.openTab('Train');
    await phone.openTab('Exercises');
};

export const openBuiltInExerciseAsCoach = async (phone, name) => {
    await phone.openTab('Builder');
    await phone.openTab('Exercises');
    await phone.getByRole('radio', /^Built-in/).click();
    await phone.fill('Search exercises', name);
    await phone.getText(name).click();
};

export const getExerciseCard = (phone, name) =>
    phone.getByRole('button', new RegExp(`^${name} (Strength|Cardio|Core)`));

/** Opens Exercise Detail from a visible exercise browser. */
export const openExercise = async (phone, name) => {
    await phone.fill('Search exercises', name);
    await getExerciseCard(phone, name).click();
    await phone.getByRole('heading', name).waitFor();
};

/** Logs three sets of goblet squats a week at each of `weightsKg`; the last log is a week old. */
export const logGobletSquats = async (server, client, weightsKg) => {
    const exerciseId = getBuiltInExerciseId('gobletSquat');
    for (const [index, weightKg] of weightsKg.entries()) {
        await addLog(client, {
            startedAt: `${addDays(server.getToday(), -7 * (weightsKg.length - index))}T12:00:00Z`,
            sets: [10, 10, 8].map(reps => ({ exerciseId, reps, weightKg })),
        });
    }
};

/** Resolves to whether any part of the figure moves during 30 animation frames, which outlast its holds. */
export const isFigureMoving = (phone, name) =>
    phone.page.locator(`[aria-label="Demonstration of ${name}"]`).evaluate(async figure => {
        const initialMarkup = figure.innerHTML;
        for (let frameCount = 0; frameCount < 30; frameCount++) {
            await new Promise(requestAnimationFrame);
        }
        return figure.innerHTML !== initialMarkup;
    });
