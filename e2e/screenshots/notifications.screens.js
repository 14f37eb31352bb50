import { test } from './fixtures.js';

const openScreen = phone => phone.tap(/^Notifications/);

test('notifications', async ({ server, demoUsers, openPhone, capture }) => {
    const usersByName = { coach: demoUsers.theo, client: demoUsers.nora, empty: await server.createCoach() };
    for (const [name, user] of Object.entries(usersByName)) {
        const phone = await openPhone(user);
        await openScreen(phone);
        await capture(phone, `notifications-${name}`);
    }
});

test('notification states', ({ demoUsers, captureRequestStates }) =>
    captureRequestStates(demoUsers.theo, 'notifications', { urlPattern: '**/notifications*', openScreen }));
