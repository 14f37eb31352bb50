import { addDays, MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { markOverdueItemsMissed } from '../backend/src/services/schedule.js';
import { listItems } from '../backend/tests/support/responses.js';
import { addPlan, assignPlan, listSchedule, startPlan } from '../backend/tests/support/training.js';
import { expect, test } from './support/fixtures.js';
import { createClientInPlan, finishEarly, openActivePlan } from './support/plans.js';

const openRunningPlan = async (server, openPhone, { weeks = 1 } = {}) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    await startPlan(coach, client, await addPlan(coach, { weeks, dayNumbers: [1, 4] }), server.getToday());
    const phone = await openPhone(client);
    await expect(phone.getByRole('button', 'Start workout')).toBeVisible();
    return { client, phone };
};

const expectDayOffsets = (server, client, dayCounts) =>
    expect
        .poll(async () => (await listSchedule(client)).map(item => item.date))
        .toEqual(dayCounts.map(dayCount => addDays(server.getToday(), dayCount)));

test('a client with no coach starts a built-in plan offline, and it syncs', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const [plan] = await listItems(client, '/plans');
    const phone = await openPhone(client);
    await expect(phone.getText('Ask your coach for a plan or browse plans')).toBeVisible();
    await phone.setAirplaneMode(true);

    await phone.tap('Browse plans');
    await phone.getText(plan.title).click();
    await phone.tap('Start plan');
    await expect(phone.getByRole('button', 'Start workout')).toBeVisible();
    await phone.setAirplaneMode(false);

    await expect.poll(() => listSchedule(client)).toHaveLength(plan.days.length);
});

test('a returning user sees Today while no request has completed', async ({ server, openPhone }) => {
    const { phone } = await openRunningPlan(server, openPhone);
    await phone.page.route(`${server.url}/**`, () => {});

    await phone.relaunch();

    await expect(phone.getByRole('button', 'Start workout')).toBeVisible();
});

test('moving a workout leaves the others where they are', async ({ server, openPhone }) => {
    const { client, phone } = await openRunningPlan(server, openPhone);

    await phone.tap('Options for Legs & Core');
    await phone.tap('Move this workout');
    await phone.tap(/New date/);
    await phone.pickValue(addDays(server.getToday(), 2));
    await phone.tap('Move workout');

    await expect(phone.getText('Rest day')).toBeVisible();
    await expectDayOffsets(server, client, [2, 3]);
});

test('shifting moves every remaining workout', async ({ server, openPhone }) => {
    const { client, phone } = await openRunningPlan(server, openPhone);

    await phone.tap('Options for Legs & Core');
    await phone.tap(/Shift the rest/);
    await phone.tap('Shift plan');

    await expectDayOffsets(server, client, [1, 4]);
});

test('a skip can be undone', async ({ server, openPhone }) => {
    const { phone } = await openRunningPlan(server, openPhone);
    await phone.tap('Options for Legs & Core');
    await phone.tap(/^Skip/);
    await expect(phone.getByRole('button', 'Start workout')).toBeHidden();

    await phone.tap('Undo');

    await expect(phone.getByRole('button', 'Start workout')).toBeVisible();
});

test('a paused plan leaves Today until it is resumed', async ({ server, openPhone }) => {
    const { client, phone } = await openRunningPlan(server, openPhone);
    await openActivePlan(phone);

    await phone.tap('Pause or leave');
    await phone.tap(/^Pause plan/);
    await expect.poll(async () => (await listItems(client, '/enrollments'))[0].status).toBe('paused');
    await phone.relaunch();
    await expect(phone.getText('Plan paused')).toBeVisible();

    await phone.tap('Resume');
    await expect(phone.getByRole('button', 'Start workout')).toBeVisible();
});

test('a scheduled activity is marked as done', async ({ server, openPhone }) => {
    const client = await server.createClient();
    const phone = await openPhone(client);
    await phone.tap('Add activity');
    await phone.fill('Activity', 'Evening walk');
    await phone.tap('Save');

    await phone.tap(/Evening walk/);
    await phone.tap('Mark as done');

    await expect.poll(() => listSchedule(client)).toMatchObject([{ title: 'Evening walk', status: 'done' }]);
});

test('a declined plan leaves Today and the server', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    await assignPlan(coach, client, await addPlan(coach));
    const phone = await openPhone(client);

    await phone.tap(/Ready to start/);
    await phone.tap('Decline');
    await phone.tap('Decline plan');

    await expect(phone.getText('Your mat is ready')).toBeVisible();
    await expect.poll(() => listItems(client, '/enrollments')).toEqual([]);
});

test.describe('after days offline', () => {
    const openPlansAfter = async (server, openPhone, dayCount) => {
        const { phone } = await openRunningPlan(server, openPhone, { weeks: 2 });
        await phone.setAirplaneMode(true);
        await phone.page.evaluate(elapsedMilliseconds => {
            window.fakeServices.clock.now = () => Date.now() + elapsedMilliseconds;
            document.dispatchEvent(new Event('visibilitychange'));
        }, dayCount * MILLISECONDS_PER_DAY);
        await phone.openTab('Train');
        return phone;
    };

    test('the plan continues with today’s workout', async ({ server, openPhone }) => {
        const phone = await openPlansAfter(server, openPhone, 7);

        await expect(phone.getText('Week 2 of 2')).toBeVisible();
        await expect(phone.getText(/^Today at 18:00 · /)).toBeVisible();
    });

    test('a plan whose dates have all passed shows its last week', async ({ server, openPhone }) => {
        const phone = await openPlansAfter(server, openPhone, 20);

        await expect(phone.getText('Week 2 of 2')).toBeVisible();
    });

    test('the workouts of the past week show as missed', async ({ server, openPhone }) => {
        const phone = await openPlansAfter(server, openPhone, 7);

        await phone.tap(/Active plan/);

        await expect(phone.getText('Missed')).toHaveCount(2);
    });
});

test('a new preferred time moves today’s workout while offline', async ({ server, openPhone }) => {
    const { phone } = await openRunningPlan(server, openPhone);
    await phone.setAirplaneMode(true);
    await phone.tap('Settings');

    await phone.tap(/^Preferred workout time/);
    await phone.pickValue('07:15');
    await phone.tap('Back');

    await expect(phone.getText('Today at 07:15')).toBeVisible();
});

test('a workout done without the player is logged with its planned sets', async ({ server, openPhone }) => {
    const client = await createClientInPlan(server, { dayCount: 3 });
    const phone = await openPhone(client);
    await openActivePlan(phone);

    await phone.tap(/Missed/);
    await phone.tap(/^I already did it/);
    await phone.tap('Save workout');

    await expect.poll(async () => (await listSchedule(client))[0].status).toBe('done');
    expect(await listItems(client, '/logs')).toMatchObject([
        { date: addDays(server.getToday(), -3), sets: [{ reps: 10 }, { reps: 10 }, { reps: 10 }] },
    ]);
});

test('a done day of a plan opens its log, also one older than the snapshot', async ({
    server,
    openPhone,
}) => {
    const phone = await openPhone(await createClientInPlan(server, { dayCount: 10, doneIndexes: [0] }));
    const logsResponse = phone.page.waitForResponse(/\/logs\?/);
    await openActivePlan(phone);
    await logsResponse;

    await phone.tap(/Done$/);

    await expect(phone.getByRole('button', 'Edit or delete')).toBeVisible();
});

test('Today names the next workout once today’s is done', async ({ server, openPhone }) => {
    const { phone } = await openRunningPlan(server, openPhone);
    await phone.tap('Start workout');

    await finishEarly(phone);
    await phone.tap('Done');

    await expect(phone.getByRole('button', /^Up next Legs & Core/)).toBeVisible();
});

test.describe('with two workouts missed', () => {
    const openWithBacklog = async (server, openPhone) => {
        const client = await createClientInPlan(server, { dayCount: 6, doneIndexes: [0] });
        return { client, phone: await openPhone(client) };
    };

    test('the plan picks up today at the first of them', async ({ server, openPhone }) => {
        const { client, phone } = await openWithBacklog(server, openPhone);

        await phone.tap('Move my plan');

        await expect(phone.getByRole('button', 'Start workout')).toBeVisible();
        await expectDayOffsets(server, client, [-6, 0, 2, 5, 7, 9]);
    });

    test('a declined offer stays away after a relaunch', async ({ server, openPhone }) => {
        const { phone } = await openWithBacklog(server, openPhone);

        await phone.tap('No thanks');
        await phone.relaunch();

        await expect(phone.getText('Rest day')).toBeVisible();
        await expect(phone.getText('Pick up where you left off?')).toBeHidden();
    });
});

test('a plan that ran out without its client can be picked up', async ({ server, openPhone }) => {
    const client = await createClientInPlan(server, { dayCount: 10, weeks: 1, doneIndexes: [0] });
    await markOverdueItemsMissed(server.context);
    expect(await listItems(client, '/enrollments')).toMatchObject([{ status: 'completed' }]);
    const phone = await openPhone(client);

    await phone.tap('Move my plan');

    await expectDayOffsets(server, client, [-10, 0, 2]);
});

test.describe('a finished plan', () => {
    const createFinisher = server =>
        createClientInPlan(server, { dayCount: 5, weeks: 1, doneIndexes: [0, 1, 2] });

    test('is celebrated on Today', async ({ server, openPhone }) => {
        const phone = await openPhone(await createFinisher(server));

        await expect(phone.getText('You finished Home Strength')).toBeVisible();
    });

    test('shows its results and can be started again', async ({ server, openPhone }) => {
        const client = await createFinisher(server);
        const phone = await openPhone(client);
        await phone.openTab('Train');
        await phone.tap(/3 workouts done/);
        await expect(phone.getText('3 of 3 workouts done')).toBeVisible();

        await phone.tap('Start again');

        await expect.poll(() => listSchedule(client)).toHaveLength(6);
    });
});

test('a plan that was left is not celebrated', async ({ server, openPhone }) => {
    const phone = await openPhone(await createClientInPlan(server, { dayCount: 1, doneIndexes: [0] }));
    await openActivePlan(phone);

    await phone.tap('Pause or leave');
    await phone.tap('Leave plan');
    await expect(phone.getText('Leave Home Strength?')).toBeVisible();
    await phone.tap('Leave plan');
    await phone.openTab('Today');

    await expect(phone.getText('Your mat is ready')).toBeVisible();
});
