import { fileURLToPath } from 'node:url';
import { loadDemoData } from '../../backend/dev/demo/index.js';
import { test as baseTest } from '../support/fixtures.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SETTLE_MILLISECONDS = 700;
const SERVER_ERROR = { status: 500, headers: { 'access-control-allow-origin': '*' } };

export const test = baseTest.extend({
    /** The demo users by lower-case name, with the API methods of a test user. */
    demoUsers: [
        async ({ server }, use) => {
            const users = await loadDemoData(server.context);
            await use(
                Object.fromEntries(Object.entries(users).map(([name, user]) => [name, server.actAs(user)])),
            );
        },
        { scope: 'worker', timeout: 300_000, auto: true },
    ],

    /** `capture(phone, name)` writes screenshots/<theme>-<size>/<name>.png once animations have settled. */
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from this pattern
    capture: async ({}, use, testInfo) => {
        await use(async ({ page }, name) => {
            await page.waitForTimeout(SETTLE_MILLISECONDS);
            await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${testInfo.project.name}/${name}.png` });
        });
    },

    /**
     * `captureRequestStates(user, name, { urlPattern, openScreen })` captures a screen that needs the requests
     * matching `urlPattern`, on new phones: `<name>-loading` while they are pending, `<name>-error`
     * after a 500, and `<name>-offline` when the connection is then lost.
     */
    captureRequestStates: async ({ openPhone, capture }, use) => {
        await use(async (user, name, { urlPattern, openScreen }) => {
            const openWithRoute = async handleRoute => {
                const phone = await openPhone(user, {
                    beforeLaunch: page => page.route(urlPattern, handleRoute),
                });
                await openScreen(phone);
                return phone;
            };
            const loadingPhone = await openWithRoute(() => {});
            await capture(loadingPhone, `${name}-loading`);
            await loadingPhone.page.close();

            const failingPhone = await openWithRoute(route => route.fulfill(SERVER_ERROR));
            await capture(failingPhone, `${name}-error`);
            await failingPhone.setAirplaneMode(true);
            await capture(failingPhone, `${name}-offline`);
            await failingPhone.page.close();
        });
    },
});
