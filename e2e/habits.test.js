import { addHabit, addMeal, checkHabit, checkHabitDays } from '../backend/tests/support/nutrition.js';
import { listItems } from '../backend/tests/support/responses.js';
import { expect, test } from './support/fixtures.js';
import { enterFood, openNutrition } from './support/nutrition.js';
import { openClientTab } from './support/progress.js';

const NEW_YORK = 'America/New_York';

let coach;
let client;
test.beforeEach(async ({ server }) => {
    server.clock.setTime('2026-06-10T12:00:00Z');
    coach = await server.createCoach();
    client = await server.createClient({ coach });
});

const getWalkRow = phone => phone.getByRole('checkbox', /Morning walk/);

const expectStored = (user, path, records) => expect.poll(() => listItems(user, path)).toMatchObject(records);

const openWalkDetail = async phone => {
    await phone.tap('See all habits');
    await phone.tap(/^Morning walk/);
};

/** Changes the phone's clock or time zone while the app is in the background, then brings it back. */
const resumeApp = (phone, changes) =>
    phone.page.evaluate(({ elapsedMilliseconds = 0, timezone }) => {
        const { clock } = window.fakeServices;
        const newTimezone = timezone ?? clock.getTimezone();
        Object.assign(clock, { now: () => Date.now() + elapsedMilliseconds, getTimezone: () => newTimezone });
        document.dispatchEvent(new Event('visibilitychange'));
    }, changes);

test('a habit added and checked offline syncs later', async ({ openPhone }) => {
    const phone = await openPhone(client);
    await phone.tap(/^Add your first habit/);
    await phone.setAirplaneMode(true);
    await phone.fill('Habit name', 'Morning walk');
    await phone.tap('Save');

    await getWalkRow(phone).click();

    await expect(getWalkRow(phone)).toContainText('Pending');
    await phone.setAirplaneMode(false);
    await expectStored(client, '/habits', [{ title: 'Morning walk', currentStreak: 1 }]);
});

test('a tap increments a counted habit, and undo takes it back', async ({ openPhone }) => {
    await checkHabit(client, await addHabit(client, { target: 3 }), '2026-06-10', {
        count: 2,
        updatedAt: '2026-06-10T08:00:00Z',
    });
    const phone = await openPhone(client);

    await getWalkRow(phone).click();
    await expect(getWalkRow(phone)).toBeChecked();
    await phone.tap('Undo');

    await expect(getWalkRow(phone)).toContainText('2 of 3');
});

test('backdating a forgotten day joins the streak', async ({ openPhone }) => {
    const habit = await addHabit(client);
    await checkHabitDays(client, habit, '2026-06-07', 2);
    await checkHabit(client, habit, '2026-06-09');
    const phone = await openPhone(client);
    await openWalkDetail(phone);

    await phone.getByRole('checkbox', 'Monday 8 June').click();

    await expect(phone.getText(/^4 days\s*Current streak$/)).toBeVisible();
    await expectStored(client, '/habits', [{ currentStreak: 4 }]);
});

test('an edited habit has its new name and target', async ({ openPhone }) => {
    await addHabit(client);
    const phone = await openPhone(client);
    await openWalkDetail(phone);

    await phone.tap('Edit');
    await phone.fill('Habit name', 'Walk the dog');
    await phone.tap('Increase Times a day');
    await phone.tap('Save');

    await expectStored(client, '/habits', [{ title: 'Walk the dog', target: 2 }]);
});

test('an archived habit moves to the archive', async ({ openPhone }) => {
    await addHabit(client);
    const phone = await openPhone(client);
    await openWalkDetail(phone);

    await phone.tap('Archive habit');

    await expect(phone.getByRole('button', /^Morning walk Longest streak/)).toBeVisible();
    await expectStored(client, '/habits', [{ isArchived: true }]);
});

test('a coach assigns one habit to every client', async ({ server, openPhone }) => {
    const otherClient = await server.createClient({ coach, displayName: 'Priya' });
    const phone = await openPhone(coach);
    await phone.tap(/^Nora/);
    await phone.openTab('Habits');
    await phone.tap('Assign a habit');

    await phone.fill('Habit name', 'Stretch');
    await phone.tap('Select all');
    await phone.tap('Assign to 2 clients');

    await expect(phone.getByRole('button', /^Stretch From coach Theo/)).toBeVisible();
    await expectStored(otherClient, '/habits', [{ title: 'Stretch', assignedBy: coach.id }]);
});

const openWalkAsCoach = async openPhone => {
    const phone = await openPhone(coach);
    await openClientTab(phone, client, 'Habits');
    await phone.tap(/^Morning walk/);
    return phone;
};

test('a coach’s edit of a habit shows on the client’s open phone', async ({ openPhone }) => {
    await addHabit(client);
    const clientPhone = await openPhone(client);
    const coachPhone = await openWalkAsCoach(openPhone);

    await coachPhone.tap('Increase Times a day');
    await coachPhone.tap('Save');

    await expect(getWalkRow(clientPhone)).toContainText('0 of 2');
});

test('a coach archives a client’s habit', async ({ openPhone }) => {
    await addHabit(client);
    const phone = await openWalkAsCoach(openPhone);

    await phone.tap('Archive habit');

    await expect(phone.getByRole('button', /^Morning walk Longest streak/)).toBeVisible();
    await expectStored(client, '/habits', [{ isArchived: true }]);
});

test('a coach is asked before archiving discards a typed name', async ({ openPhone }) => {
    await addHabit(client);
    const phone = await openWalkAsCoach(openPhone);
    await phone.fill('Habit name', 'Evening walk');

    await phone.tap('Archive habit');
    await phone.tap('Keep editing');

    await expect(phone.getField('Habit name')).toHaveValue('Evening walk');
    await expectStored(client, '/habits', [{ isArchived: false }]);
});

test('a coach restores a client’s archived habit', async ({ openPhone }) => {
    const habit = await addHabit(client);
    await client.put(`/habits/${habit.id}`, { isArchived: true });
    const phone = await openWalkAsCoach(openPhone);

    await phone.tap('Restore habit');

    await expectStored(client, '/habits', [{ isArchived: false }]);
});

test('a check at 01:25 UTC in New York is dated the day before', async ({ server, openPhone }) => {
    server.clock.setTime('2026-01-15T01:25:00Z');
    const newYorkClient = await server.createClient({ timezone: NEW_YORK });
    await addHabit(newYorkClient);
    const phone = await openPhone(newYorkClient, { timezoneId: NEW_YORK });

    await getWalkRow(phone).click();

    await expectStored(newYorkClient, '/habit-checks', [{ date: '2026-01-14', count: 1 }]);
});

test('a flight from New York to Los Angeles reopens the day and keeps the streak', async ({
    server,
    openPhone,
}) => {
    server.clock.setTime('2026-06-11T05:00:00Z');
    const traveller = await server.createClient({ timezone: NEW_YORK });
    await checkHabitDays(traveller, await addHabit(traveller), '2026-06-09', 5);
    const phone = await openPhone(traveller, { timezoneId: NEW_YORK });
    await expect(getWalkRow(phone)).toContainText('0 days');
    await resumeApp(phone, { timezone: 'America/Los_Angeles' });
    await expect(getWalkRow(phone)).toContainText('5 days');

    await getWalkRow(phone).click();

    await expect(getWalkRow(phone)).toContainText('6 days');
    await expectStored(traveller, '/habit-checks?from=2026-06-10', [{ date: '2026-06-10' }]);
});

test('the next morning, offline, has no calories and unchecked habits', async ({ server, openPhone }) => {
    server.clock.setTime('2026-06-10T23:50:00Z');
    await addMeal(client, { date: '2026-06-10', kcal: 1800 });
    await checkHabit(client, await addHabit(client), '2026-06-10');
    const phone = await openPhone(client);
    await expect(phone.getByRole('button', '1,800 kcal')).toBeVisible();
    await expect(getWalkRow(phone)).toBeChecked();
    await phone.setAirplaneMode(true);

    await resumeApp(phone, { elapsedMilliseconds: 430 * 60_000 });

    await expect(phone.getByRole('button', '0 kcal')).toBeVisible();
    await expect(getWalkRow(phone)).not.toBeChecked();
    await expect((await openNutrition(phone)).getText('Today, 11 Jun')).toBeVisible();
});

test('three days offline sync with their own dates', async ({ server, openPhone }) => {
    const dates = ['2026-06-10', '2026-06-11', '2026-06-12'];
    await addHabit(client);
    const phone = await openPhone(client);
    await getWalkRow(phone).waitFor();
    await phone.setAirplaneMode(true);
    for (const dayIndex of dates.keys()) {
        await resumeApp(phone, { elapsedMilliseconds: dayIndex * 24 * 3_600_000 });
        await phone.openTab('Today');
        await expect(getWalkRow(phone)).not.toBeChecked();
        await getWalkRow(phone).click();
        await enterFood(await openNutrition(phone), 'lunch', { Food: 'Soup', Calories: '300' });
    }

    server.clock.setTime('2026-06-12T13:00:00Z');
    await phone.setAirplaneMode(false);

    await expect
        .poll(async () => (await listItems(client, '/meals')).map(meal => meal.date).sort())
        .toEqual(dates);
    await expectStored(client, '/habits', [{ currentStreak: 3 }]);
});
