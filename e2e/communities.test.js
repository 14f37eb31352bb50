import { createImage } from '../backend/tests/support/media.js';
import { addPost, addPostComment, createClients, createGroup } from '../backend/tests/support/social.js';
import { getBody, listItems } from '../backend/tests/support/responses.js';
import { expect, test } from './support/fixtures.js';
import { attachCameraPhoto, attachPhoto, openCommunity } from './support/social.js';

/** Priya has posted "Hello" in a group that Nora belongs to. */
const createFeed = async server => {
    const { coach, members, community } = await createGroup(server, ['Nora', 'Priya', 'Suki', 'Milo']);
    const [nora, priya] = members;
    const post = await addPost(priya, community);
    const pollPosts = () => expect.poll(() => listItems(coach, `/communities/${community.id}/posts`));
    return { coach, members, nora, priya, community, post, pollPosts };
};

/** Resolves, once the server has answered the next request for a feed, to a function that delivers the answer. */
const holdNextFeedResponse = ({ page }) =>
    new Promise(resolve => {
        const holdResponse = async route => {
            const response = await route.fetch();
            resolve(() => route.fulfill({ response }));
        };
        page.route(/\/communities\/[^/]+\/posts/, holdResponse, { times: 1 });
    });

test('a member posts a photo with a note', async ({ server, openPhone }) => {
    const { nora, pollPosts } = await createFeed(server);
    const phone = await openCommunity(openPhone, nora);
    await phone.tap('Share with the group');
    await phone.fill('Your post', 'Lunch');
    await attachPhoto(phone, await createImage().jpeg().toBuffer());

    await phone.tap('Post');

    await expect(phone.getByRole('button', 'Photo from Nora')).toBeVisible();
    await pollPosts().toMatchObject([{ text: 'Lunch', imageKey: expect.any(String) }, { text: 'Hello' }]);
});

test('a member posts a photo from the camera', async ({ server, openPhone }) => {
    const { nora, pollPosts } = await createFeed(server);
    const phone = await openCommunity(openPhone, nora);

    await phone.tap('Share a photo');
    await attachCameraPhoto(phone);
    await phone.tap('Post');

    await pollPosts().toMatchObject([{ text: '', imageKey: expect.any(String) }, { text: 'Hello' }]);
});

test('a client with no coach connects from the Community tab', async ({ server, openPhone }) => {
    const { coach } = await createGroup(server, [], { isOpen: true });
    const phone = await openCommunity(openPhone, await server.createClient());

    await phone.tap('Enter a connect code');
    await phone.fill('Your coach’s connect code', coach.connectCode);
    await phone.tap('Continue');
    await phone.tap('Connect');

    await expect(phone.getByRole('button', 'Join Morning Movers')).toBeVisible();
});

test('a client who changes coach sees the groups of the new coach only', async ({ server, openPhone }) => {
    const { nora } = await createFeed(server);
    const { coach: nextCoach } = await createGroup(server, [], { name: 'Night Owls', isOpen: true });
    const phone = await openCommunity(openPhone, nora);
    await phone.getText('Hello').waitFor();

    await phone.tap('Settings');
    await phone.tap('Disconnect');
    await phone.tap('Disconnect now');
    await phone.tap(/^Connect with a coach/);
    await phone.fill('Your coach’s connect code', nextCoach.connectCode);
    await phone.tap('Continue');
    await phone.tap('Connect');
    await phone.getText('Your coach').waitFor();
    await phone.tap('Back');

    await expect(phone.getByRole('button', 'Join Night Owls')).toBeVisible();
    await expect(phone.getText('Hello')).toHaveCount(0);
});

test('a post and a comment written offline are pending, then sent', async ({ server, openPhone }) => {
    const { nora, pollPosts } = await createFeed(server);
    const phone = await openCommunity(openPhone, nora);
    await expect(phone.getText('Hello')).toBeVisible();
    await phone.setAirplaneMode(true);
    await phone.tap('Reply');
    await phone.fill('Write a comment', 'Hi Priya');
    await phone.tap('Send');
    await expect(phone.getText('Pending')).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Share with the group');
    await phone.fill('Your post', 'From the train');
    await phone.tap('Post');
    await expect(phone.getField('Your post')).toHaveCount(0);
    await expect(phone.getText('Pending')).toBeVisible();

    await phone.setAirplaneMode(false);

    await pollPosts().toMatchObject([{ text: 'From the train' }, { latestComment: { text: 'Hi Priya' } }]);
    await expect(phone.getByRole('button', 'Options for Nora’s post')).toBeVisible();
    await expect(phone.getText('From the train')).toHaveCount(1);
});

test('a like is shown and stored', async ({ server, openPhone }) => {
    const { nora, pollPosts } = await createFeed(server);
    const phone = await openCommunity(openPhone, nora);

    await phone.tap('Like, 0 likes');

    await expect(phone.getByRole('button', 'Unlike, 1 like')).toBeVisible();
    await pollPosts().toMatchObject([{ likeCount: 1 }]);
});

test('a like outlasts an older response of the feed', async ({ server, openPhone }) => {
    const { nora, priya, community, pollPosts } = await createFeed(server);
    const phone = await openCommunity(openPhone, nora);
    await phone.getText('Hello').waitFor();
    const [releaseResponse] = await Promise.all([
        holdNextFeedResponse(phone),
        addPost(priya, community, { text: 'Newer post' }),
    ]);
    await phone.tap('Like, 0 likes');
    await pollPosts().toMatchObject([{ likeCount: 0 }, { likeCount: 1 }]);

    await releaseResponse();

    await phone.getText('Newer post').waitFor();
    await expect(phone.getByRole('button', 'Unlike, 1 like')).toBeVisible();
});

test('scrolling loads older posts', async ({ server, openPhone }) => {
    const { nora, priya, community } = await createFeed(server);
    // A page holds 30 posts.
    for (let number = 1; number <= 35; number++) {
        await addPost(priya, community, { text: `Post ${number}` });
    }
    const phone = await openCommunity(openPhone, nora);

    await expect(async () => {
        await phone.page.getByRole('article').last().scrollIntoViewIfNeeded();
        await expect(phone.getText('Hello')).toBeVisible({ timeout: 500 });
    }).toPass({ timeout: 60_000 });
});

test('tapping the open tab scrolls the feed to the top', async ({ server, openPhone }) => {
    const { nora, priya, community } = await createFeed(server);
    for (let number = 1; number <= 8; number++) {
        await addPost(priya, community, { text: `Post ${number}` });
    }
    const phone = await openCommunity(openPhone, nora);
    await phone.getText('Hello').scrollIntoViewIfNeeded();
    await expect(phone.getText('Share with the group')).not.toBeInViewport();

    await phone.openTab('Community');

    await expect(phone.getText('Share with the group')).toBeInViewport();
});

test('a member deletes their own comment', async ({ server, openPhone }) => {
    const { nora, post } = await createFeed(server);
    await addPostComment(nora, post);
    const phone = await openCommunity(openPhone, nora);
    await phone.tap('1 comment');

    await phone.tap('Options for Nora’s comment');
    await phone.tap('Delete comment');
    await phone.tap('Delete');

    await expect(phone.getText('Be the first to reply.')).toBeVisible();
});

test('blocking a member hides their posts', async ({ server, openPhone }) => {
    const { nora } = await createFeed(server);
    const phone = await openCommunity(openPhone, nora);

    await phone.tap('Options for Priya’s post');
    await phone.tap(/^Block Priya/);
    await phone.tap('Block');

    await expect(phone.getText('No posts yet')).toBeVisible();
});

test('a client joins an open group and leaves it', async ({ server, openPhone }) => {
    const { coach } = await createGroup(server, [], { isOpen: true });
    const phone = await openCommunity(openPhone, await server.createClient({ coach }));

    await phone.tap('Join Morning Movers');
    await phone.tap('All groups');
    await phone.tap('Leave Morning Movers');
    await phone.tap('Leave group');

    await expect(phone.getText('You left Morning Movers')).toBeVisible();
    expect(await listItems(coach, '/communities')).toMatchObject([{ memberCount: 0 }]);
});

test('a group that the coach creates appears on the member’s open app', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    const clientPhone = await openCommunity(openPhone, await server.createClient({ coach }));
    await expect(clientPhone.getText('No groups yet')).toBeVisible();
    const coachPhone = await openCommunity(openPhone, coach);

    await coachPhone.tap('Create a group');
    await coachPhone.fill('Name', 'Step Club');
    await coachPhone.getByRole('checkbox', 'Nora').click();
    await coachPhone.tap('Create group');

    await expect(clientPhone.getByRole('radio', 'Step Club')).toBeVisible();
});

test('a field error that is out of view is scrolled into view', async ({ server, openPhone }) => {
    const coach = await server.createCoach();
    await createClients(server, coach, 15);
    const phone = await openCommunity(openPhone, coach);
    await phone.tap('Create a group');
    await phone.page.getByRole('checkbox').last().click();
    await expect(phone.getField('Name')).not.toBeInViewport();

    await phone.tap('Create group');

    await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the focused field stays in view when the keyboard opens', async ({ server, openPhone }) => {
    const phone = await openCommunity(openPhone, await server.createCoach());
    await phone.tap('Create a group');
    await phone.getField('What it’s for').focus();

    // The root view shrinks by the height of the keyboard.
    await phone.page.setViewportSize({ width: 320, height: 568 - 253 });

    await expect(phone.getField('What it’s for')).toBeInViewport({ ratio: 1 });
});

test('the coach opens the post of a reported comment', async ({ server, openPhone }) => {
    const { coach, nora, priya, post } = await createFeed(server);
    const comment = await addPostComment(nora, post);
    await getBody(priya.post(`/post-comments/${comment.id}/reports`));
    const phone = await openCommunity(openPhone, coach);
    await phone.tap('Review');

    await phone.tap('View Nora’s comment');

    await expect(phone.getField('Write a comment')).toBeVisible();
    await expect(phone.getByRole('button', 'Options for Priya’s post')).toBeVisible();
});

test('a comment that the server rejects shows under its own post only', async ({ server, openPhone }) => {
    const { nora, priya, community, post } = await createFeed(server);
    await addPost(priya, community, { text: 'Second post' });
    const phone = await openCommunity(openPhone, nora);
    await phone.tap('Hello');
    await phone.setAirplaneMode(true);
    await phone.fill('Write a comment', 'Too late');
    await phone.tap('Send');
    await phone.tap('Back');
    await priya.delete(`/posts/${post.id}`);
    await phone.setAirplaneMode(false);
    await phone.getText('Not saved').waitFor();

    await phone.tap('Second post');

    await phone.getText('Be the first to reply.').waitFor();
    await expect(phone.page.getByRole('button', { name: 'Discard' })).toHaveCount(0);
});

test('the coach restores a hidden post from the review list', async ({ server, openPhone }) => {
    const { coach, members, priya, post, pollPosts } = await createFeed(server);
    for (const member of members.filter(({ id }) => id !== priya.id)) {
        await getBody(member.post(`/posts/${post.id}/reports`));
    }
    const phone = await openCommunity(openPhone, coach);

    await phone.tap('Review');
    await phone.tap('Restore post');

    await expect(phone.getText('Nothing to review')).toBeVisible();
    await pollPosts().toMatchObject([{ hidden: false, reportCount: 0 }]);
});
