import { callFake, connectSource, openDevices, openPhoneAt, sendToForeground } from '../support/devices.js';
import { test } from './fixtures.js';

const scrollTo = locator => locator.evaluate(element => element.scrollIntoView({ block: 'center' }));

test('devices linked on another phone', async ({ demoUsers, openPhone, capture }) => {
    await demoUsers.priya.post('/device-links', { provider: 'appleHealth', dataGroup: 'activity' });
    const phone = await openPhone(demoUsers.priya);
    await openDevices(phone);
    await capture(phone, 'devices-other-phone');
});

test('the crash screen', async ({ server, openPhone, capture }) => {
    // React logs the error that the boundary catches, and a console error would fail the test.
    const phone = await openPhone(await server.createClient(), {
        beforeLaunch: page => page.addInitScript(() => (console.error = () => {})),
    });
    await phone.tap('Settings');
    await phone.page.evaluate(() => delete window.fakeServices.healthSource);
    await phone.tap(/^Devices/);
    await phone.getText('Something went wrong').waitFor();
    await capture(phone, 'crash');
});

test('reminder permission and settings', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.nora);
    await callFake(phone, 'pushGateway', 'setPermission', { status: 'denied' });
    await sendToForeground(phone);
    await scrollTo(phone.getText(/^Notifications are off/));
    await capture(phone, 'reminders-denied');
    await callFake(phone, 'pushGateway', 'setPermission', { status: 'granted', hasExactAlarms: false });
    await sendToForeground(phone);
    await phone.tap('Settings');
    await scrollTo(phone.getText('Workout reminders'));
    await capture(phone, 'reminders-settings');
    await phone.tap(/^Remind me/);
    await capture(phone, 'reminders-lead-time');
});

test('devices of a new client', async ({ server, openPhone, capture }) => {
    const phone = await openPhoneAt(
        { server, openPhone },
        await server.createClient(),
        '2027-01-13T17:12:00Z',
    );
    const waitForSnackbar = () => phone.getText('Synced').waitFor({ state: 'hidden' });
    await openDevices(phone);
    await capture(phone, 'devices-empty');
    await callFake(phone, 'healthSource', 'setAccess', 'unknown');
    await callFake(phone, 'healthSource', 'setSamples', {});
    await phone.tap('Connect Watch and activity');
    await capture(phone, 'devices-denied');
    await callFake(phone, 'healthSource', 'setSamples', null);
    await connectSource(phone, 'Watch and activity');
    await waitForSnackbar();
    await scrollTo(phone.getText('Connected'));
    await capture(phone, 'devices-linked');
    await connectSource(phone, 'Body measurements');
    await connectSource(phone, 'Nutrition');
    await waitForSnackbar();
    await scrollTo(phone.getText('Sleep').last());
    await phone.openTab('Sleep');
    await capture(phone, 'devices-sleep');
    await phone.tap('Disconnect Nutrition');
    await capture(phone, 'devices-disconnect');
    await phone.tap('Cancel');
    await callFake(phone, 'healthSource', 'setAccess', 'denied');
    await phone.tap('Sync Body measurements');
    await phone.setAirplaneMode(true);
    await scrollTo(phone.getText(/^You’re offline/).last());
    await capture(phone, 'devices-offline-expired');
});
