import { markOverdueItemsMissed } from '../backend/src/services/schedule.js';
import { listItems } from '../backend/tests/support/responses.js';
import { listSchedule } from '../backend/tests/support/training.js';
import { createClientWithPlan, openPhoneAt, sendToForeground } from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import { finishEarly } from './support/plans.js';

const getTimeOn = dayOfMonth => `2027-03-${String(dayOfMonth).padStart(2, '0')}T17:00:00Z`;

test('a two-week plan, with a week offline and a break, ends with every workout done', async ({
    server,
    openPhone,
}) => {
    test.slow();
    const client = await createClientWithPlan(server, getTimeOn(1));
    const phone = await openPhoneAt({ server, openPhone }, client, getTimeOn(1));
    const advanceToDay = async dayOfMonth => {
        await phone.advanceTo(getTimeOn(dayOfMonth));
        await markOverdueItemsMissed(server.context);
        await sendToForeground(phone);
    };
    const trainOn = async dayOfMonth => {
        await advanceToDay(dayOfMonth);
        await phone.tap('Start workout');
        await finishEarly(phone);
        await phone.tap('Done');
    };

    await trainOn(1);
    await phone.setAirplaneMode(true);
    await trainOn(3);
    await advanceToDay(11);
    await phone.tap('Move my plan');
    await trainOn(11);
    await phone.relaunch();
    await trainOn(14);
    await phone.setAirplaneMode(false);
    await trainOn(16);
    await trainOn(18);

    await expect(phone.getText('You finished Home Strength')).toBeVisible();
    await expect.poll(() => listItems(client, '/enrollments')).toMatchObject([{ status: 'completed' }]);
    expect(await listSchedule(client)).toMatchObject(
        [1, 3, 11, 14, 16, 18].map(dayOfMonth => ({
            date: getTimeOn(dayOfMonth).slice(0, 10),
            status: 'done',
        })),
    );
});
