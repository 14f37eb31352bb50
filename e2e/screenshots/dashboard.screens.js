import { addCheckIn } from '../../backend/tests/support/coaching.js';
import { createClients } from '../../backend/tests/support/social.js';
import { addLog, addPlan, assignPlan, startPlan } from '../../backend/tests/support/training.js';
import { scrollToText } from '../support/coaching.js';
import { test } from './fixtures.js';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Okonkwo';
const LONG_TITLE = 'Twelve Weeks of Kettlebell Strength and Conditioning for Busy Parents';

const openMenuItem = async (phone, name) => {
    await phone.tap('Invite, assign or message');
    await phone.tap(name);
};

test('dashboard', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await phone.getText('Needs attention').waitFor();
    await capture(phone, 'coach-dashboard');
    await scrollToText(phone, 'On track');
    await capture(phone, 'coach-dashboard-end');
    await phone.tap('Share');
    await capture(phone, 'coach-connect-code');
    await phone.tap('Get a new code');
    await capture(phone, 'coach-connect-code-replace');
    await phone.tap('Cancel');
    await phone.tap('Close');
    await phone.fill('Search clients', 'Zoe');
    await capture(phone, 'coach-dashboard-no-match');
    await phone.tap('Clear search');
    await phone.setAirplaneMode(true);
    await capture(phone, 'coach-dashboard-stored');
    await phone.tap('Invite, assign or message');
    await capture(phone, 'coach-dashboard-menu');
});

test('assigning', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await openMenuItem(phone, /^Assign a plan To/);
    await capture(phone, 'coach-assign-plan');
    await phone.getByRole('radio', /^Home Strength/).click();
    await phone.getByRole('checkbox', 'Lena').click();
    await phone.getByRole('checkbox', 'Jonas').click();
    await capture(phone, 'coach-assign-plan-clients');
    await phone.setAirplaneMode(true);
    await phone.tap('Assign to 2 clients');
    await capture(phone, 'coach-assign-plan-failed');
    await phone.setAirplaneMode(false);
    await phone.tap('Back');
    await openMenuItem(phone, /^Assign a habit To/);
    await phone.getByRole('radio', 'Morning walk').click();
    await phone.tap('Assign');
    await capture(phone, 'coach-assign-habit');
});

test('a new coach', async ({ server, openPhone, capture, captureRequestStates }) => {
    const coach = await server.createCoach();
    const phone = await openPhone(coach);
    await phone.getText('No clients yet').waitFor();
    await capture(phone, 'coach-dashboard-empty');
    await phone.tap(/^Get a plan ready/);
    await phone.getByRole('radio', /^Built-in/).click();
    await phone.tap(/^Dumbbell Strength/);
    await phone.tap('Assign');
    await capture(phone, 'coach-assign-plan-empty');
    await captureRequestStates(coach, 'coach-dashboard', {
        urlPattern: '**/clients',
        openScreen: ({ getText }) => getText(/^Your connect code/).waitFor(),
    });
});

test('40 clients and long names', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach, displayName: LONG_NAME });
    const otherClients = await createClients(server, coach, 39);
    const plan = await addPlan(coach, { title: LONG_TITLE });
    for (const otherClient of otherClients.slice(12)) {
        await assignPlan(coach, otherClient, plan);
    }
    await startPlan(coach, client, plan, server.getToday());
    await addLog(client, { title: LONG_TITLE });
    await addCheckIn(client);
    const phone = await openPhone(coach);
    await phone.getText('Needs attention').waitFor();
    await capture(phone, 'coach-dashboard-40-clients');
    await phone.getByRole('radio', /^Needs a plan/).click();
    await capture(phone, 'coach-dashboard-filter');
    await phone.getByRole('radio', /^On track/).click();
    await capture(phone, 'coach-dashboard-not-started');
    await phone.fill('Search clients', 'Max');
    await capture(phone, 'coach-dashboard-long-name');
    await phone.tap(/^Maximiliane/);
    await capture(phone, 'client-detail-long-name');
    await scrollToText(phone, 'Today');
    await capture(phone, 'client-detail-long-name-scrolled');
});
