import { scrollTextToTop } from '../support/progress.js';
import { test } from './fixtures.js';

const openHistory = phone => phone.tap(/^Weekly check-in/);

test('check-ins', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await scrollTextToTop(phone, 'Weekly check-in');
    await capture(phone, 'check-in-prompt');
    await openHistory(phone);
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
    await capture(phone, 'check-in-history-pending');
});

test('a new client’s check-ins', async ({ server, openPhone, capture, captureRequestStates }) => {
    const client = await server.createClient({ coach: await server.createCoach() });
    const phone = await openPhone(client);
    await openHistory(phone);
    await capture(phone, 'check-in-history-empty');
    await captureRequestStates(client, 'check-in-history', {
        urlPattern: '**/check-ins?*',
        openScreen: openHistory,
    });
});
