import { openClientTab, scrollTextToTop } from '../support/progress.js';
import { test } from './fixtures.js';

// The tabs of a coach's Client Detail, and the request that each needs.
const URL_PATTERNS_BY_TAB = {
    Nutrition: '**/meals?*',
    Habits: '**/habits?*',
    Progress: '**/goals?*',
    Photos: '**/photos?*',
};

const scrollToTab = (phone, name) => phone.getByRole('tab', name).evaluate(tab => tab.scrollIntoView());

test('a client’s tabs', async ({ demoUsers, openPhone, capture }) => {
    const phone = await openPhone(demoUsers.theo);
    await openClientTab(phone, demoUsers.nora, 'Logs');
    for (const name of ['Nutrition', 'Photos', 'Progress']) {
        await phone.openTab(name);
        await phone.getByRole('progressbar', 'Loading').waitFor({ state: 'hidden' });
        await scrollToTab(phone, name);
        await capture(phone, `client-${name.toLowerCase()}`);
    }
    await scrollTextToTop(phone, 'Measurements');
    await capture(phone, 'client-measurements');
    await phone.openTab('Habits');
    await phone.getByRole('button', /^Stretch/).waitFor();
    await scrollToTab(phone, 'Habits');
    await capture(phone, 'client-habits');
    await phone.tap(/^Stretch/);
    await capture(phone, 'client-habit-edit');
});

test('a new client’s tabs', async ({ server, openPhone, capture }) => {
    const coach = await server.createCoach();
    const client = await server.createClient({ coach });
    const phone = await openPhone(coach);
    await openClientTab(phone, client, 'Logs');
    for (const name of Object.keys(URL_PATTERNS_BY_TAB)) {
        await phone.openTab(name);
        await phone.getByRole('progressbar', 'Loading').waitFor({ state: 'hidden' });
        await scrollToTab(phone, name);
        await capture(phone, `client-${name.toLowerCase()}-empty`);
    }
});

for (const [name, urlPattern] of Object.entries(URL_PATTERNS_BY_TAB)) {
    test(`${name} while loading, failing and offline`, async ({ demoUsers, captureRequestStates }) => {
        await captureRequestStates(demoUsers.theo, `client-${name.toLowerCase()}`, {
            urlPattern,
            openScreen: async phone => {
                await openClientTab(phone, demoUsers.nora, name);
                await scrollToTab(phone, name);
            },
        });
    });
}
