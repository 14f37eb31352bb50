import { addDays } from '@matside/domain/dates';
import { addPlan, assignPlan, listSchedule } from '../../backend/tests/support/training.js';
import { expect, test } from '../support/fixtures.js';

test('starting an assigned plan of 2 weeks × 3 days schedules 6 items and shows day 1', async ({
    server,
    openPhone,
}) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    await assignPlan(coach, client, await addPlan(coach, { weeks: 2, dayNumbers: [1, 3, 5] }));
    const phone = await openPhone(client);

    await phone.openTab('Train');
    await phone.tap(/Home Strength.*Ready to start/);
    await phone.tap('Start plan');

    await expect(phone.getByRole('button', /Today at 18:00.*Legs & Core.*Week 1/i)).toBeVisible();
    await expect
        .poll(async () => (await listSchedule(client)).map(item => item.date))
        .toEqual([0, 2, 4, 7, 9, 11].map(dayCount => addDays(server.getToday(), dayCount)));
});
