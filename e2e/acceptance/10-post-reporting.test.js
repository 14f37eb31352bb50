import { addPost, createGroup } from '../../backend/tests/support/social.js';
import { expect, test } from '../support/fixtures.js';
import { openCommunity } from '../support/social.js';

const POST_TEXT = 'Buy my fat burner';

test('a post that three members report is hidden from members and visible to the coach', async ({
    server,
    openPhone,
}) => {
    const { coach, members, community } = await createGroup(server, ['Jonas', 'Nora', 'Priya', 'Suki']);
    const [author, ...reporters] = members;
    await addPost(author, community, { text: POST_TEXT });
    const phones = [];

    for (const reporter of reporters) {
        const phone = await openCommunity(openPhone, reporter);
        await expect(phone.getText(POST_TEXT)).toBeVisible();
        await phone.tap('Options for Jonas’s post');
        await phone.tap(/^Report post/);
        await phone.tap('Report');
        await expect(phone.getText('Thanks. Your coach will take a look.')).toBeVisible();
        phones.push(phone);
    }

    for (const phone of phones) {
        await expect(phone.getText('No posts yet')).toBeVisible();
        await expect(phone.getText(POST_TEXT)).toHaveCount(0);
    }
    const coachPhone = await openCommunity(openPhone, coach);
    await expect(coachPhone.getText(POST_TEXT)).toBeVisible();
    await expect(coachPhone.getText('Hidden')).toBeVisible();
});
