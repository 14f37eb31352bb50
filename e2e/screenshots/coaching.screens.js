import { endConnection } from '../../backend/src/services/coachConnections.js';
import { addCheckIn, createCoachAndClient } from '../../backend/tests/support/coaching.js';
import { createClients } from '../../backend/tests/support/social.js';
import { addLog, addPlan, startPlan } from '../../backend/tests/support/training.js';
import { test } from './fixtures.js';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Okonkwo';
const LONG_TITLE = 'Twelve Weeks of Kettlebell Strength and Conditioning for Busy Parents';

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

test('client detail states', async ({ server, openPhone, capture }) => {
    const { coach, client } = await createCoachAndClient(server);
    const phone = await openPhone(coach);
    await phone.page.route('**/clients/*', () => {});
    await phone.tap(/^Nora/);
    await capture(phone, 'client-detail-loading');
    await phone.page.route('**/clients/*', route => route.abort());
    await phone.relaunch();
    await phone.tap(/^Nora/);
    await capture(phone, 'client-detail-error');
    await phone.page.unrouteAll();
    await phone.tap('Try again');
    for (const [buttonName, screenName] of [
        ['Personal bests', 'client-bests-empty'],
        ['Check-ins', 'client-check-ins-empty'],
    ]) {
        await phone.tap(buttonName);
        await capture(phone, screenName);
        await phone.tap('Back');
    }
    await phone.setAirplaneMode(true);
    await scrollTo(phone, 'You’re offline. This may be out of date.');
    await capture(phone, 'client-detail-offline');
    await endConnection(server.context, { clientId: client.id, coachId: coach.id });
    await phone.setAirplaneMode(false);
    await phone.getText('No longer your client').waitFor();
    await capture(phone, 'client-detail-disconnected');
});

test('40 clients and long names', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach, displayName: LONG_NAME });
    await createClients(server, coach, 39);
    await startPlan(coach, client, await addPlan(coach, { title: LONG_TITLE }), server.getToday());
    await addLog(client, { title: LONG_TITLE });
    await addCheckIn(client);
    const phone = await openPhone(coach);
    await phone.getText('Needs attention').waitFor();
    await capture(phone, 'coach-dashboard-40-clients');
    await phone.fill('Search clients', 'Max');
    await capture(phone, 'coach-dashboard-long-name');
    await phone.tap(/^Maximiliane/);
    await capture(phone, 'client-detail-long-name');
    await scrollTo(phone, 'Today');
    await capture(phone, 'client-detail-long-name-scrolled');
    await phone.tap(`Message ${LONG_NAME}`);
    await capture(phone, 'chat-thread-long-name');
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
