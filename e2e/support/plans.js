import { addDays } from '@matside/domain/dates';
import { listItems } from '../../backend/tests/support/responses.js';
import { addLog, addPlan, listSchedule, startPlan } from '../../backend/tests/support/training.js';

/** Starts a plan `dayCount` days ago for a new client, and logs the workouts at `doneIndexes` on their dates. */
export const createClientInPlan = async (
    server,
    { dayCount, doneIndexes = [], builtInTitle, ...planFields },
) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const plan = builtInTitle
        ? (await listItems(coach, '/plans')).find(({ title }) => title === builtInTitle)
        : await addPlan(coach, planFields);
    await startPlan(coach, client, plan, addDays(server.getToday(), -dayCount));
    const items = await listSchedule(client);
    for (const { id, refId, title, date } of doneIndexes.map(index => items[index])) {
        await addLog(client, {
            title,
            workoutId: refId,
            scheduledItemId: id,
            startedAt: `${date}T12:00:00Z`,
        });
    }
    return client;
};

export const openActivePlan = async phone => {
    await phone.openTab('Train');
    await phone.tap(/Active plan/);
};

/** Finishes the workout that is open in the player, with no set logged. */
export const finishEarly = async phone => {
    await phone.tap('Finish');
    await phone.tap('Finish and save');
    await phone.getByRole('button', 'Done').waitFor();
};
