import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { uploadImage } from './support/media.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addPost, addPostComment, connectUser, createGroup } from './support/social.js';

const server = await setUpServer();

let coach, community, author, readers, reader, post, feedPath;
beforeEach(async () => {
    const group = await createGroup(server, ['Nora', 'Priya', 'Suki', 'Milo']);
    ({ coach, community } = group);
    [author, ...readers] = group.members;
    [reader] = readers;
    post = await addPost(author, community);
    feedPath = `/communities/${community.id}/posts`;
});

const reportAs = (users, path = `/posts/${post.id}`) =>
    Promise.all(users.map(user => getBody(user.post(`${path}/reports`))));

describe('the feed', () => {
    test('is paged, newest first', async () => {
        server.clock.advance(1000);
        const newerPost = await addPost(coach, community);

        const firstPage = await getBody(reader.get(`${feedPath}?limit=1`));
        const secondPage = await getBody(reader.get(`${feedPath}?limit=1&cursor=${firstPage.nextCursor}`));

        expect(firstPage.items).toMatchObject([{ id: newerPost.id, authorName: 'Theo', isByCoach: true }]);
        expect(secondPage).toMatchObject({ items: [{ id: post.id, isByCoach: false }], nextCursor: null });
    });

    test('counts comments and shows the latest', async () => {
        await addPostComment(coach, post);
        server.clock.advance(1000);
        await addPostComment(reader, post, { text: 'שלום 💪' });

        expect(await listItems(author, feedPath)).toMatchObject([
            { commentCount: 2, latestComment: { authorName: 'Priya', text: 'שלום 💪' } },
        ]);
    });

    test('counts one like per member', async () => {
        await reader.put(`/posts/${post.id}/like`);
        await reader.put(`/posts/${post.id}/like`);
        await coach.put(`/posts/${post.id}/like`);
        await coach.delete(`/posts/${post.id}/like`);

        expect(await listItems(reader, feedPath)).toMatchObject([{ likeCount: 1, isLiked: true }]);
    });

    test('leaves out a deleted user at once', async () => {
        await server.pool.query('UPDATE users SET deleted_at = now() WHERE id = $1', [author.id]);

        expect(await listItems(coach, feedPath)).toEqual([]);
    });

    test('tells the open app of a member about a new post', async () => {
        const socket = await connectUser(server, reader);

        await addPost(author, community);

        await expect
            .poll(() => socket.listEvents('community:stale'), { timeout: 15_000 })
            .toContainEqual({ communityId: community.id });
    });
});

describe('writing', () => {
    test('a replay stores one post', async () => {
        expect(await addPost(author, community, { id: post.id, text: 'Again' })).toEqual(post);
    });

    test.each([
        ['', 'Write something or add a photo'],
        ['a'.repeat(1001), 'Use 1,000 characters or fewer'],
    ])('an empty or long post is refused (%#)', async (text, expectedMessage) => {
        const response = await author.post(feedPath, { id: randomUUID(), text });

        expect(response.body.errors).toEqual({ text: expectedMessage });
    });

    test('someone outside the group can neither post, comment, like nor report', async () => {
        const outsider = await server.createClient({ coach });
        const body = { id: randomUUID(), text: 'Hello' };

        const responses = await Promise.all([
            outsider.post(feedPath, body),
            outsider.post(`/posts/${post.id}/comments`, body),
            outsider.put(`/posts/${post.id}/like`),
            outsider.post(`/posts/${post.id}/reports`),
        ]);

        expect(responses.map(response => response.status)).toEqual([404, 404, 404, 404]);
    });
});

describe('deleting', () => {
    test('the author deletes a post', async () => {
        await getBody(author.delete(`/posts/${post.id}`));

        expect(await listItems(reader, feedPath)).toEqual([]);
    });

    test('neither another member nor another coach can', async () => {
        await reader.delete(`/posts/${post.id}`);
        await (await server.createCoach()).delete(`/posts/${post.id}`);

        expect(await listItems(reader, feedPath)).toHaveLength(1);
    });

    test('a replay does not restore a post that the coach removed', async () => {
        await getBody(coach.delete(`/posts/${post.id}`));

        expect((await author.post(feedPath, { id: post.id, text: 'Hello' })).status).toBe(410);
    });

    test('the coach removes a comment', async () => {
        const comment = await addPostComment(reader, post);

        await getBody(coach.delete(`/post-comments/${comment.id}`));

        expect(await listItems(reader, `/posts/${post.id}/comments`)).toEqual([]);
    });
});

describe('reports', () => {
    test('three at once hide a post from everyone but the coach', async () => {
        await reportAs(readers);

        expect(await listItems(author, feedPath)).toEqual([]);
        expect(await listItems(coach, feedPath)).toMatchObject([{ hidden: true, reportCount: 3 }]);
    });

    test('a repeated one and the author’s do not count', async () => {
        await reportAs([readers[0], readers[0], readers[1], author]);

        expect(await listItems(reader, feedPath)).toMatchObject([{ reportCount: 2, isReported: true }]);
    });

    test('the image and the comments of a hidden post are for the coach only', async () => {
        const imageKey = await uploadImage(server, author);
        const { id } = await addPost(author, community, { imageKey });
        const getStatuses = user =>
            Promise.all(
                [`/media/${imageKey}`, `/posts/${id}/comments`].map(
                    async path => (await user.get(path)).status,
                ),
            );
        expect(await getStatuses(reader)).toEqual([200, 200]);

        await reportAs(readers, `/posts/${id}`);

        expect(await getStatuses(reader)).toEqual([404, 404]);
        expect(await getStatuses(coach)).toEqual([200, 200]);
    });

    test('earlier ones do not count against a restored post', async () => {
        await reportAs(readers);
        await getBody(coach.delete(`/posts/${post.id}/reports`));

        await reportAs([reader]);

        expect(await listItems(author, feedPath)).toMatchObject([{ hidden: false, reportCount: 1 }]);
    });

    test('three hide a comment', async () => {
        const comment = await addPostComment(author, post);

        await reportAs(readers, `/post-comments/${comment.id}`);

        expect(await listItems(reader, `/posts/${post.id}/comments`)).toEqual([]);
    });

    test('the review list holds what was reported in the coach’s own groups', async () => {
        await addPost(author, community);
        const comment = await addPostComment(author, post);
        await reportAs([reader], `/post-comments/${comment.id}`);
        await reportAs(readers);
        const otherCoach = await server.createCoach();

        expect(await getBody(coach.get('/reported-content'))).toMatchObject({
            posts: [{ id: post.id, hidden: true }],
            comments: [{ id: comment.id, hidden: false, reportCount: 1 }],
        });
        expect(await getBody(otherCoach.get('/reported-content'))).toEqual({ posts: [], comments: [] });
    });
});
