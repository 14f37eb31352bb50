import { randomUUID } from 'node:crypto';
import { createCoachAndClient } from '../backend/tests/support/coaching.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import { addLog } from '../backend/tests/support/training.js';
import { dropNextPostResponse, openClientDetail } from './support/coaching.js';
import { expect, test } from './support/fixtures.js';

const arrangeLog = async server => {
    const { coach, client } = await createCoachAndClient(server);
    const log = await addLog(client, { title: 'Morning run' });
    return { coach, client, commentsPath: `/logs/${log.id}/comments` };
};

test('a coach deletes their comment', async ({ server, openPhone }) => {
    const { coach, client, commentsPath } = await arrangeLog(server);
    await getBody(coach.post(commentsPath, { id: randomUUID(), text: 'Good pace' }));
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap(/^Morning run/);

    await phone.tap('Delete your comment');
    await phone.tap('Delete comment');

    await expect(phone.getText('Good pace')).toHaveCount(0);
    expect(await listItems(client, commentsPath)).toEqual([]);
});

test('a comment whose response was lost stays typed and is stored once', async ({ server, openPhone }) => {
    const { coach, client, commentsPath } = await arrangeLog(server);
    const phone = await openClientDetail(openPhone, coach);
    await phone.tap(/^Morning run/);
    await phone.fill('Comment', 'Good pace');
    await dropNextPostResponse(phone, `**${commentsPath}`);
    await phone.tap('Send comment');
    await phone.getText(/We couldn’t reach Matside/).waitFor();

    await phone.tap('Send comment');

    await expect(phone.getField('Comment')).toHaveValue('');
    expect(await listItems(client, commentsPath)).toMatchObject([{ text: 'Good pace' }]);
});
