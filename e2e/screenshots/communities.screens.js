import { createImage } from '../../backend/tests/support/media.js';
import { getBody } from '../../backend/tests/support/responses.js';
import { addPost, addPostComment, createGroup } from '../../backend/tests/support/social.js';
import { attachPhoto, openCommunity } from '../support/social.js';
import { test } from './fixtures.js';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Okonkwo';

const openTab = phone => phone.openTab('Community');

const openGroupListRow = name => async phone => {
    await openTab(phone);
    await phone.tap('All groups');
    await phone.tap(name);
};

test('communities of a client', async ({ demoUsers: { nora, oskar }, openPhone, capture }) => {
    await nora.put(`/blocked-members/${oskar.id}`);
    const phone = await openCommunity(openPhone, nora);
    await phone.getText(/meal prep/).waitFor();
    await capture(phone, 'community-feed');
    await phone.tap('Options for Priya’s post');
    await capture(phone, 'community-post-menu');
    await phone.tap(/^Report post/);
    await capture(phone, 'community-report-question');
    await phone.tap('Cancel');
    await phone.getText('2 comments').first().click();
    await capture(phone, 'community-post');
    await phone.tap('Back');
    await phone.tap('All groups');
    await capture(phone, 'community-groups');
    await phone.tap('Leave Morning Movers');
    await capture(phone, 'community-leave-question');
    await phone.tap('Cancel');
    await phone.tap('Blocked members');
    await capture(phone, 'community-blocked');
});

test('writing a post offline', async ({ demoUsers: { nora }, openPhone, capture }) => {
    const phone = await openCommunity(openPhone, nora);
    await phone.getText(/meal prep/).waitFor();
    await phone.tap('Share with the group');
    await phone.tap('Post');
    await capture(phone, 'community-post-form-invalid');
    await phone.setAirplaneMode(true);
    await phone.fill('Your post', 'Trained in a hotel room today.');
    await attachPhoto(phone, await createImage().jpeg().toBuffer());
    await capture(phone, 'community-post-form');
    await phone.tap('Post');
    await capture(phone, 'community-feed-pending');
});

test('communities of a coach', async ({ demoUsers: { theo }, openPhone, capture }) => {
    const phone = await openCommunity(openPhone, theo);
    await phone.getText(/meal prep/).waitFor();
    await capture(phone, 'community-feed-coach');
    await phone.tap('Review');
    await capture(phone, 'community-reports');
    await phone.tap('Remove post');
    await capture(phone, 'community-remove-question');
    await phone.tap('Cancel');
    await phone.tap('Back');
    await phone.tap('All groups');
    await capture(phone, 'community-groups-coach');
    await phone.tap('Edit Morning Movers');
    await capture(phone, 'community-group-form');
});

test('long names and a removed post', async ({ server, openPhone, capture }) => {
    const name = 'Early Morning Strength and Mobility for Busy Parents';
    const { coach, members, community } = await createGroup(server, [LONG_NAME, 'Nora'], { name });
    const post = await addPost(members[0], community, { text: 'Week six is done. '.repeat(40) });
    const comment = await addPostComment(members[0], post);
    await getBody(members[1].post(`/post-comments/${comment.id}/reports`));
    const phone = await openCommunity(openPhone, coach);
    await capture(phone, 'community-feed-long');
    await phone.tap('Review');
    await capture(phone, 'community-reports-long');
    await phone.tap(/^View/);
    await phone.getField('Write a comment').waitFor();
    await members[0].delete(`/posts/${post.id}`);
    await phone.getText('This post isn’t available').waitFor();
    await capture(phone, 'community-post-removed');
});

test('empty communities of a client', async ({ server, openPhone, capture }) => {
    await capture(await openCommunity(openPhone, await server.createClient()), 'community-no-coach');

    const { coach } = await createGroup(server, [], { isOpen: true });
    const phone = await openCommunity(openPhone, await server.createClient({ coach }));
    await capture(phone, 'community-no-groups');
    await phone.tap('Join Morning Movers');
    await capture(phone, 'community-feed-empty');
    await openGroupListRow('Blocked members')(phone);
    await capture(phone, 'community-blocked-empty');
});

test('empty communities of a coach', async ({ server, openPhone, capture }) => {
    const phone = await openCommunity(openPhone, await server.createCoach());
    await capture(phone, 'community-no-groups-coach');
    await phone.tap('Create a group');
    await phone.tap('Create group');
    await capture(phone, 'community-group-form-invalid');
    await phone.fill('Name', 'Step Club');
    await phone.tap('Create group');
    await phone.tap('All groups');
    await phone.tap(/^Reports/);
    await capture(phone, 'community-reports-empty');
});

test('community requests loading and failing', async ({ server, captureRequestStates }) => {
    const {
        coach,
        members: [client],
        community,
    } = await createGroup(server, ['Nora']);
    await addPost(coach, community);
    await captureRequestStates(client, 'community-tab', {
        urlPattern: '**/communities',
        openScreen: openTab,
    });
    await captureRequestStates(client, 'community-feed', { urlPattern: '**/posts?*', openScreen: openTab });
    await captureRequestStates(client, 'community-comments', {
        urlPattern: '**/comments?*',
        openScreen: async phone => {
            await openTab(phone);
            await phone.tap('No comments');
        },
    });
    await captureRequestStates(client, 'community-blocked', {
        urlPattern: '**/blocked-members',
        openScreen: openGroupListRow('Blocked members'),
    });
    await captureRequestStates(coach, 'community-reports', {
        urlPattern: '**/reported-content',
        openScreen: openGroupListRow(/^Reports/),
    });
});
