import { createConversation } from '../backend/tests/support/social.js';
import { listItems } from '../backend/tests/support/responses.js';
import { startProductionServer } from '../backend/tests/support/productionServer.js';
import { expect, test } from './support/fixtures.js';
import { getBubbles, openThread, submitMessage } from './support/social.js';

const RECONNECT_TIMEOUT_MILLISECONDS = 60_000;

/** The production server allows no browser origin, so the test relays the preview's HTTP requests. */
const switchServer = async ({ page }, apiUrl) => {
    await page.route(`${apiUrl}/**`, route =>
        route.fetch().then(
            response => route.fulfill({ response }),
            () => route.abort().catch(() => {}),
        ),
    );
    const appUrl = new URL(page.url());
    appUrl.searchParams.set('api', apiUrl);
    await page.goto(appUrl.href);
};

test('killing and restarting the server during a conversation leaves every message once, in order', async ({
    server,
    openPhone,
}) => {
    const { coach, client, threadId } = await createConversation(server);
    let serverProcess = await startProductionServer(server);
    const clientPhone = await openPhone(client);
    const coachPhone = await openPhone(coach);
    const exchangeMessages = async numbers => {
        for (const number of numbers) {
            await submitMessage(clientPhone, 'Theo', `Nora ${number}`);
            await submitMessage(coachPhone, 'Nora', `Theo ${number}`);
        }
    };
    const listTexts = async () =>
        (await listItems(client, `/threads/${threadId}/messages`)).map(message => message.text);

    try {
        await switchServer(clientPhone, serverProcess.url);
        await switchServer(coachPhone, serverProcess.url);
        await openThread(clientPhone, 'Theo');
        await openThread(coachPhone, 'Nora');

        await exchangeMessages([1, 2]);
        await Promise.all([exchangeMessages([3, 4]), serverProcess.stop('SIGKILL')]);
        await expect(clientPhone.getText('connecting…')).toBeVisible();
        serverProcess = await startProductionServer(server, { port: serverProcess.port });
        await exchangeMessages([5, 6]);

        await expect.poll(listTexts, { timeout: RECONNECT_TIMEOUT_MILLISECONDS }).toHaveLength(12);
        const texts = await listTexts();
        for (const name of ['Nora', 'Theo']) {
            const expectedTexts = [1, 2, 3, 4, 5, 6].map(number => `${name} ${number}`);
            expect(texts.filter(text => text.startsWith(name))).toEqual(expectedTexts);
        }
        for (const phone of [clientPhone, coachPhone]) {
            await expect(getBubbles(phone, /^(Nora|Theo) \d$/)).toHaveText(texts.toReversed());
            await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
        }
    } finally {
        await serverProcess.stop();
    }
});
