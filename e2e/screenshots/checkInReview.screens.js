import { openClientDetail } from '../support/coaching.js';
import { test } from './fixtures.js';

test('check-in review', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await phone.tap('Start review');
    await capture(phone, 'check-in-review');
    await phone.tap('Skip');
    await phone.fill('Your reply', 'A strong finish. I’ll send the next plan tomorrow.');
    await phone.setAirplaneMode(true);
    await phone.tap('Send reply');
    await capture(phone, 'check-in-review-failed');
    await phone.setAirplaneMode(false);
    await phone.fill('Your reply', '');
    await phone.tap('Skip');
    await capture(phone, 'check-in-review-end');
});

test('check-in review states', ({ demoUsers, captureRequestStates }) =>
    captureRequestStates(demoUsers.theo, 'check-in-review', {
        urlPattern: '**/unreviewed-check-ins*',
        openScreen: phone => phone.tap('Start review'),
    }));

test('editing a reply', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openClientDetail(openPhone, demoUsers.theo);
    await phone.tap('Check-ins');
    await phone.tap('Edit reply');
    await capture(phone, 'check-in-reply');
});
