import { endConnection } from '../../backend/src/services/coachConnections.js';
import { createCoachAndClient } from '../../backend/tests/support/coaching.js';
import { openClient, openClientDetail, scrollToText } from '../support/coaching.js';
import { test } from './fixtures.js';

// The screens that Client Detail opens and that load data of their own.
const RECORD_SCREENS = [
    { name: 'client-check-ins', buttonName: 'Check-ins', urlPattern: '**/check-ins?*' },
    { name: 'client-bests', buttonName: 'Personal bests', urlPattern: '**/personal-bests?*' },
    { name: 'client-schedule', buttonName: 'Schedule', urlPattern: '**/scheduled-items?*' },
    { name: 'client-logs', buttonName: 'See all', urlPattern: '**/clients/*/logs*' },
    { name: 'client-log', buttonName: /2 comments/, urlPattern: '**/logs/*' },
];

test('client detail', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openClientDetail(openPhone, demoUsers.theo);
    await capture(phone, 'client-detail');
    await scrollToText(phone, 'Today');
    await capture(phone, 'client-detail-middle');
    await scrollToText(phone, 'Private notes');
    await capture(phone, 'client-detail-end');
    await phone.tap('Edit notes');
    await capture(phone, 'client-note');
    await phone.tap('Back');
    await phone.tap('End plan');
    await capture(phone, 'client-end-plan');
    await phone.tap('Cancel');
    await phone.tap('More actions');
    await capture(phone, 'client-menu');
    await phone.tap('Disconnect');
    await capture(phone, 'client-disconnect');
    await phone.tap('Cancel');
    await phone.tap('More actions');
    await phone.tap(/^Schedule an activity/);
    await capture(phone, 'client-activity');
});

test('a client’s records', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openClientDetail(openPhone, demoUsers.theo);
    for (const { name, buttonName } of RECORD_SCREENS) {
        await phone.tap(buttonName);
        await capture(phone, name);
        await phone.tap('Back');
    }
    await phone.tap('Schedule');
    await phone.openTab('Last 4 weeks');
    await capture(phone, 'client-schedule-past');
    await phone.tap('Back');
    await phone.tap(/2 comments/);
    await scrollToText(phone, 'Comments');
    await capture(phone, 'client-log-comments');
});

for (const { name, buttonName, urlPattern } of RECORD_SCREENS) {
    test(`${name} states`, ({ demoUsers, captureRequestStates }) =>
        captureRequestStates(demoUsers.theo, name, {
            urlPattern,
            openScreen: async phone => {
                await openClient(phone);
                await phone.tap(buttonName);
            },
        }));
}

test('client detail states', ({ demoUsers, captureRequestStates }) =>
    captureRequestStates(demoUsers.theo, 'client-detail', {
        urlPattern: '**/clients/*',
        openScreen: openClient,
    }));

test('a new client', async ({ server, openPhone, capture }) => {
    const { coach, client } = await createCoachAndClient(server);
    const phone = await openClientDetail(openPhone, coach);
    await capture(phone, 'client-detail-new');
    for (const { name, buttonName } of RECORD_SCREENS.slice(0, 3)) {
        await phone.tap(buttonName);
        await capture(phone, `${name}-empty`);
        await phone.tap('Back');
    }
    await phone.setAirplaneMode(true);
    await phone
        .getText(/^You’re offline/)
        .last()
        .evaluate(element => element.scrollIntoView({ block: 'end' }));
    await capture(phone, 'client-detail-stored');
    await endConnection(server.context, { clientId: client.id, coachId: coach.id });
    await phone.setAirplaneMode(false);
    await phone.getText('No longer your client').waitFor();
    await capture(phone, 'client-detail-disconnected');
});
