import { once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../backend/tests/support/testServer.js';
import { createPhone } from './phone.js';
import { buildSignedInStorage, createBuildServer } from './preview.js';

// Chromium logs every refused or failed request, which the app handles.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection)/;

export const test = baseTest.extend({
    /** The real server on its own database; see backend/tests/support/testServer.js. */
    server: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from this pattern
        async ({}, use) => {
            const server = await startTestServer();
            await use(server);
            await server.stop();
        },
        { scope: 'worker' },
    ],

    previewOrigin: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from this pattern
        async ({}, use) => {
            const httpServer = createBuildServer().listen(0, '127.0.0.1');
            await once(httpServer, 'listening');
            await use(`http://127.0.0.1:${httpServer.address().port}`);
            httpServer.close();
        },
        { scope: 'worker' },
    ],

    /**
     * `openPhone(user, options)` launches the app on a new phone, signed in as `user` if there is one.
     * `options` go to the browser context, except `beforeLaunch(page)`. A console error fails the test.
     */
    openPhone: async ({ browser, server, previewOrigin }, use) => {
        const browserContexts = [];
        const consoleErrors = [];
        await use(async (user, { beforeLaunch, ...contextOptions } = {}) => {
            const storageState = user ? await buildSignedInStorage(server, previewOrigin, user) : undefined;
            const browserContext = await browser.newContext({ storageState, ...contextOptions });
            browserContexts.push(browserContext);
            const page = await browserContext.newPage();
            page.on('pageerror', error => consoleErrors.push(error.stack));
            page.on('console', message => {
                if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
                    consoleErrors.push(message.text());
                }
            });
            await beforeLaunch?.(page);
            const phone = createPhone(page, `${previewOrigin}/preview?api=${server.url}`, server.url);
            await phone.launch();
            return phone;
        });
        await Promise.all(browserContexts.map(browserContext => browserContext.close()));
        server.clock.reset();
        expect(consoleErrors).toEqual([]);
    },
});

export { expect };
