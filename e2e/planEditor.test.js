import { addDays } from '@matside/domain/dates';
import { uploadVideo } from '../backend/tests/support/media.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import {
    addExercise,
    addPlan,
    addCoachWorkout,
    listSchedule,
    startPlan,
} from '../backend/tests/support/training.js';
import { getPlanDay, listOwnContent, openBuilder, pickWorkout, saveEditor } from './support/builder.js';
import { expect, test } from './support/fixtures.js';

/** A client who starts a plan of "Legs" in two days, and a second workout, "Arms". */
const arrangePlanInUse = async server => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const plan = await addPlan(coach, { workout: await addCoachWorkout(coach, { title: 'Legs' }) });
    await addCoachWorkout(coach, { title: 'Arms' });
    await startPlan(coach, client, plan, addDays(server.getToday(), 2));
    return { coach, client, plan };
};

test('a plan that failed to save is saved from its draft after a relaunch', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    await addCoachWorkout(coach, { title: 'Legs' });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.tap('New plan');
    await phone.fill('Plan title', 'Strong Legs');
    await phone.getByRole('radio', 'Legs').click();
    await phone.setAirplaneMode(true);
    await phone.tap('Save');
    await phone.getText(/Your draft is kept/).waitFor();
    await phone.tap('Back');
    await phone.getText('Draft plan, not saved yet').waitFor();
    await phone.setAirplaneMode(false);
    await phone.relaunch();

    await openBuilder(phone, 'Plans');
    await phone.tap(/^Strong Legs/);
    await saveEditor(phone, 'Plan');

    expect(await listOwnContent(coach, '/plans')).toMatchObject([
        { title: 'Strong Legs', days: [{ week: 1, day: 1 }] },
    ]);
    await expect(phone.getText('Draft plan, not saved yet')).toHaveCount(0);
});

/** Reopens a draft of a plan that another phone has renamed meanwhile, and taps Save. */
const saveOutdatedDraft = async (server, openPhone) => {
    const coach = await server.createCoach();
    const plan = await addPlan(coach, { workout: await addCoachWorkout(coach, { title: 'Legs' }) });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.tap(/^Home Strength/);
    await phone.fill('Plan title', 'From the draft');
    await phone.setAirplaneMode(true);
    await phone.tap('Save');
    await phone.getText(/Your draft is kept/).waitFor();
    await phone.tap('Back');
    const { weeks, days } = plan;
    await getBody(coach.put(`/plans/${plan.id}`, { title: 'From another phone', weeks, days }));
    await phone.setAirplaneMode(false);
    await phone.getText('From another phone').waitFor();
    await phone.tap(/^From the draft/);
    await phone.tap('Save');
    return { coach, phone };
};

test('a draft does not replace a newer version unless the coach agrees', async ({ server, openPhone }) => {
    const { coach, phone } = await saveOutdatedDraft(server, openPhone);

    await phone.getText('Replace the newer version?').waitFor();
    await phone.tap('Keep editing');

    await expect(phone.getField('Plan title')).toHaveValue('From the draft');
    expect(await listOwnContent(coach, '/plans')).toMatchObject([{ title: 'From another phone' }]);
});

test('a draft replaces a newer version once the coach agrees', async ({ server, openPhone }) => {
    const { coach, phone } = await saveOutdatedDraft(server, openPhone);

    await phone.tap('Replace it');

    await phone.getText('Plan saved').waitFor();
    expect(await listOwnContent(coach, '/plans')).toMatchObject([{ title: 'From the draft' }]);
});

for (const width of [320, 360, 375]) {
    test(`a day of the plan grid is a 44 pt target in a window of ${width} pt`, async ({
        server,
        openPhone,
    }) => {
        const phone = await openPhone(await server.createCoach(), { viewport: { width, height: 568 } });
        await openBuilder(phone, 'Plans');

        await phone.tap('New plan');

        const box = await getPlanDay(phone, 1, 7).boundingBox();
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    });
}

test('on a short phone, a tapped day offers the workouts in a sheet', async ({ server, openPhone }) => {
    const { coach } = await arrangePlanInUse(server);
    const phone = await openPhone(coach, { viewport: { width: 320, height: 568 } });
    await openBuilder(phone, 'Plans');
    await phone.tap(/^Home Strength/);

    await getPlanDay(phone, 1, 2).click();
    await phone.getByRole('dialog', 'Week 1, day 2').getByRole('radio', { name: 'Legs' }).click();

    await expect(phone.getByRole('radio', 'Week 1, day 2: Legs')).toBeChecked();
});

test('a coach without workouts fills a day from the built-in ones', async ({ server, openPhone }) => {
    const phone = await openPhone(await server.createCoach());
    await openBuilder(phone, 'Plans');
    await phone.tap('New plan');

    await getPlanDay(phone, 2, 3).click();
    await phone.fill('Search workouts', 'Squat & Press 1');
    await phone.tap(/^Squat & Press 1/);

    await expect(phone.getByRole('radio', 'Week 2, day 3: Squat & Press 1')).toBeChecked();
});

test('a built-in plan is duplicated', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const source = (await listItems(coach, '/plans')).find(plan => plan.isBuiltIn);
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.getByRole('radio', /^Built-in/).click();

    await phone.getText(source.title).click();
    await phone.tap('Duplicate');
    await saveEditor(phone, 'Plan');

    expect(await listOwnContent(coach, '/plans')).toMatchObject([
        { title: `${source.title} copy`, days: source.days },
    ]);
});

test('a duplicate of the coach’s own exercise keeps its video', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const videoKey = await uploadVideo(server, coach);
    await addExercise(coach, { name: 'Swing', videoKey });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Exercises');

    await phone.tap('Options for Swing');
    await phone.tap('Duplicate and edit');
    await saveEditor(phone, 'Exercise');

    expect(await listOwnContent(coach, '/exercises')).toMatchObject([{ videoKey }, { videoKey }]);
});

test('Assign in the plan editor saves a new plan and assigns it', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    await addCoachWorkout(coach, { title: 'Legs' });
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.tap('New plan');
    await phone.fill('Plan title', 'Strong Legs');
    await pickWorkout(phone, 'Legs');

    await phone.tap('Assign');
    await phone.getByRole('checkbox', 'Nora').click();
    await phone.tap('Assign to 1 client');

    await expect.poll(() => listItems(client, '/enrollments')).toMatchObject([{ planTitle: 'Strong Legs' }]);
});

test('editing a plan in use says how many clients it affects', async ({ server, openPhone }) => {
    const { coach, client } = await arrangePlanInUse(server);
    const phone = await openPhone(coach);
    await openBuilder(phone, 'Plans');
    await phone.tap(/^Home Strength/);
    await pickWorkout(phone, 'Arms');

    await phone.tap('Save');
    await expect(phone.getText('Update the plan for 1 client?')).toBeVisible();
    await phone.tap('Save and update');

    await expect.poll(async () => (await listSchedule(client))[0].title).toBe('Arms');
});

test('a coach customizes one client’s running plan', async ({ server, openPhone }) => {
    const { coach, client } = await arrangePlanInUse(server);
    const phone = await openPhone(coach);
    await phone.tap(/^Nora/);
    await phone.tap('Customize');

    await getPlanDay(phone, 1, 3).click();
    await pickWorkout(phone, 'Arms');
    await phone.tap('Save');

    await expect(phone.getText('Plan updated for Nora')).toBeVisible();
    expect((await listSchedule(client)).slice(0, 3).map(item => item.title)).toEqual([
        'Legs',
        'Arms',
        'Legs',
    ]);
});
