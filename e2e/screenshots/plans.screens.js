import { createClientInPlan, finishEarly, openActivePlan } from '../support/plans.js';
import { test } from './fixtures.js';

test('a running and an assigned plan', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await phone.openTab('Train');
    await capture(phone, 'plans');
    await phone.tap(/Active plan/);
    await capture(phone, 'plan-detail-running');
    await phone
        .getByRole('heading', 'Week 3')
        .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
    await capture(phone, 'plan-detail-scrolled');
    await phone.tap('Pause or leave');
    await capture(phone, 'plan-menu');
    await phone.tap('Leave plan');
    await capture(phone, 'plan-leave');
    await phone.tap('Cancel');
    await phone.tap('Back');
    await phone.tap(/Ready to start/);
    await capture(phone, 'plan-detail');
    await phone.tap('Decline');
    await capture(phone, 'plan-decline');
});

test('a paused plan with a long title', async ({ server, openPhone, capture }) => {
    const title = 'Strength and mobility for busy parents, level two';
    const phone = await openPhone(await createClientInPlan(server, { dayCount: 0, title }));
    await openActivePlan(phone);
    await phone.tap('Pause or leave');
    await phone.tap(/^Pause plan/);
    await capture(phone, 'plan-detail-paused');
    await phone.tap('Back');
    await phone.setAirplaneMode(true);
    await capture(phone, 'plans-paused-offline');
    await phone.openTab('Today');
    await capture(phone, 'today-paused');
});

test('the end of a plan', async ({ server, openPhone, capture }) => {
    const stage = { builtInTitle: 'First Steps', dayCount: 11, doneIndexes: [0, 1, 2, 3, 4] };
    const phone = await openPhone(await createClientInPlan(server, stage));
    await openActivePlan(phone);
    await phone.tap('Start next workout');
    await finishEarly(phone);
    await capture(phone, 'summary-plan-complete');
    await phone.tap('Done');
    await phone.getByRole('button', /6 workouts done/).scrollIntoViewIfNeeded();
    await capture(phone, 'plans-finished');
    await phone.tap(/6 workouts done/);
    await capture(phone, 'plan-detail-finished');
});
