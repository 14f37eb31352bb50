import { test } from './fixtures.js';

const scrollTo = (phone, text) =>
    phone
        .getText(text)
        .last()
        .evaluate(element => element.scrollIntoView({ block: 'start' }));

const openClient = async (openPhone, coach, name) => {
    const phone = await openPhone(coach);
    await phone.fill('Search clients', name);
    await phone.tap(new RegExp(`^${name}`));
    return phone;
};

test('dashboard', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await phone.getText('Needs attention').waitFor();
    await capture(phone, 'coach-dashboard');
    await scrollTo(phone, 'On track');
    await capture(phone, 'coach-dashboard-end');
    await phone.tap('Share');
    await capture(phone, 'coach-connect-code');
    await phone.tap('Close');
    await phone.fill('Search clients', 'Zoe');
    await capture(phone, 'coach-dashboard-no-match');
    await phone.tap('Clear search');
    await phone.tap('Invite or assign');
    await capture(phone, 'coach-dashboard-menu');
    await phone.tap(/^Assign a plan To/);
    await capture(phone, 'coach-assign-plan');
    await phone.getByRole('radio', /^Home Strength/).click();
    await phone.getByRole('checkbox', 'Lena').click();
    await phone.getByRole('checkbox', 'Jonas').click();
    await capture(phone, 'coach-assign-plan-clients');
    await phone.tap('Back');
    await phone.setAirplaneMode(true);
    await capture(phone, 'coach-dashboard-offline');
});

test('dashboard states', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach();
    const phone = await openPhone(coach);
    await phone.getText('No clients yet').waitFor();
    await capture(phone, 'coach-dashboard-empty');
    await phone.tap('Notifications');
    await capture(phone, 'notifications-empty');

    const openWithClientsRoute = handleRoute =>
        openPhone(coach, { beforeLaunch: page => page.route('**/clients', handleRoute) });
    await capture(await openWithClientsRoute(() => {}), 'coach-dashboard-loading');
    await capture(await openWithClientsRoute(route => route.abort()), 'coach-dashboard-error');
});

test('client detail', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openClient(openPhone, demoUsers.theo, 'Nora');
    await capture(phone, 'client-detail');
    await scrollTo(phone, 'Recent workouts');
    await capture(phone, 'client-detail-middle');
    await scrollTo(phone, 'Private notes');
    await capture(phone, 'client-detail-end');
    for (const [buttonName, screenName] of [
        ['Edit notes', 'client-note'],
        ['Check-ins', 'client-check-ins'],
        ['Personal bests', 'client-bests'],
        ['Schedule', 'client-schedule'],
        ['See all', 'client-logs'],
        [/2 comments/, 'client-log'],
    ]) {
        await phone.tap(buttonName);
        await capture(phone, screenName);
        if (screenName === 'client-log') {
            await scrollTo(phone, 'Comments');
            await capture(phone, 'client-log-comments');
        }
        await phone.tap('Back');
    }
    await phone.tap('More actions');
    await capture(phone, 'client-menu');
    await phone.tap('Disconnect');
    await capture(phone, 'client-disconnect');
    await phone.tap('Cancel');
    await phone.tap('More actions');
    await phone.tap(/^Schedule an activity/);
    await capture(phone, 'client-activity');
});

test('client detail of a new client', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openClient(openPhone, demoUsers.theo, 'Lena');
    await capture(phone, 'client-detail-new');
    await phone.tap('Schedule');
    await capture(phone, 'client-schedule-empty');
});

test('check-in review and notifications', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await phone.tap('Start review');
    await capture(phone, 'check-in-review');
    await phone.tap('Skip');
    await phone.tap('Skip');
    await capture(phone, 'check-in-review-end');
    await phone.tap('Finish review');
    await phone.tap(/^Notifications/);
    await capture(phone, 'notifications-coach');
});

test('a client’s check-ins and notifications', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await phone.tap(/^Notifications/);
    await capture(phone, 'notifications-client');
    await phone.tap('Back');
    await scrollTo(phone, 'Your week');
    await capture(phone, 'check-in-prompt');
    await phone.tap(/^Your week/);
    await capture(phone, 'check-in-history');
    await phone.tap('New check-in');
    await capture(phone, 'check-in-form');
    await phone.getByRole('radio', '4, Good').click();
    await phone.fill('Weight', '680');
    await phone.tap('Send check-in');
    await capture(phone, 'check-in-form-error');
    await phone.setAirplaneMode(true);
    await phone.getByRole('radio', '4, Mostly').click();
    await phone.fill('Weight', '68,4');
    await phone.tap('Send check-in');
    await capture(phone, 'check-in-history-offline');
});
