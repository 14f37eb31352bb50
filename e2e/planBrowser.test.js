import { addCoachWorkout, addPlan } from '../backend/tests/support/training.js';
import { expect, test } from './support/fixtures.js';

const PLAN_COUNT = 60;

const openLongPlanList = async (server, openPhone) => {
    const coach = await server.createCoach();
    const workout = await addCoachWorkout(coach);
    for (let number = 1; number <= PLAN_COUNT; number++) {
        await addPlan(coach, { workout, title: `Block ${number}`, isPublished: true });
    }
    const phone = await openPhone(await server.createClient({ coach }));
    await phone.openTab('Train');
    await phone.getText('Block 1').hover();
    return phone;
};

const scrollToBuiltInPlans = phone =>
    expect(async () => {
        await phone.page.mouse.wheel(0, 600);
        await expect(phone.getText('EMOM Engine')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });

test('a long list of plans mounts only a part of its cards', async ({ server, openPhone }) => {
    const phone = await openLongPlanList(server, openPhone);

    await scrollToBuiltInPlans(phone);

    await expect.poll(() => phone.getText(/^Block \d+$/).count()).toBeLessThan(PLAN_COUNT / 2);
});

test('tapping the open tab scrolls back to its top', async ({ server, openPhone }) => {
    const phone = await openLongPlanList(server, openPhone);
    await scrollToBuiltInPlans(phone);

    await phone.openTab('Train');

    await expect(phone.getText('Browse plans')).toBeInViewport();
});
