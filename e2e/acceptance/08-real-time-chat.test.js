import { createConversation } from '../../backend/tests/support/social.js';
import { expect, test } from '../support/fixtures.js';
import { getBubbles, openThread, submitMessage } from '../support/social.js';

const DELIVERY_TIMEOUT_MILLISECONDS = 2000;

test('the coach sees a message within 2 s, and the read state updates when it is opened', async ({
    server,
    openPhone,
}) => {
    const { coach, client } = await createConversation(server);
    const coachPhone = await openPhone(coach);
    await openThread(coachPhone, 'Nora');
    await coachPhone.tap('Back');
    const clientPhone = await openPhone(client);
    await openThread(clientPhone, 'Theo');

    await submitMessage(clientPhone, 'Theo', 'Got all 10 reps!');

    await expect(coachPhone.getByRole('button', 'Nora, 1 unread, Got all 10 reps!')).toBeVisible({
        timeout: DELIVERY_TIMEOUT_MILLISECONDS,
    });
    await expect(clientPhone.getText(/^Sent \d/)).toBeVisible();

    await coachPhone.tap(/^Nora,/);

    await expect(getBubbles(coachPhone, 'Got all 10 reps!')).toBeVisible();
    await expect(clientPhone.getText(/^Read /)).toBeVisible();
    await coachPhone.tap('Back');
    await expect(coachPhone.getByRole('button', 'Nora, Got all 10 reps!')).toBeVisible();
});
