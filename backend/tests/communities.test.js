import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { endConnection } from '../src/services/coachConnections.js';
import { getBody, listItems } from './support/responses.js';
import { setUpServer } from './support/setUpServer.js';
import { addPost, addPostComment, createGroup } from './support/social.js';

const server = await setUpServer();

let coach, community, nora, priya, path;
beforeEach(async () => {
    const group = await createGroup(server, ['Nora', 'Priya']);
    ({ coach, community } = group);
    [nora, priya] = group.members;
    path = `/communities/${community.id}`;
});

const changeCommunity = changes => coach.put(path, { name: community.name, ...changes });
const getFeedStatus = async user => (await user.get(`${path}/posts`)).status;

describe('membership', () => {
    test('a member sees the group', async () => {
        expect(await listItems(nora, '/communities')).toMatchObject([{ isMember: true, memberCount: 2 }]);
    });

    test('a closed group can be neither seen nor joined by another client', async () => {
        const suki = await server.createClient({ coach });

        expect(await listItems(suki, '/communities')).toEqual([]);
        expect((await suki.put(`${path}/membership`)).status).toBe(404);
    });

    test('an open group shows its feed and members only after joining', async () => {
        await changeCommunity({ isOpen: true });
        const suki = await server.createClient({ coach });
        expect(await listItems(suki, '/communities')).toMatchObject([{ isMember: false, memberIds: [] }]);
        expect(await getFeedStatus(suki)).toBe(404);

        await getBody(suki.put(`${path}/membership`));

        expect(await getFeedStatus(suki)).toBe(200);
    });

    test('the client of another coach cannot join an open group', async () => {
        await changeCommunity({ isOpen: true });
        const stranger = await server.createClient({ coach: await server.createCoach() });

        expect((await stranger.put(`${path}/membership`)).status).toBe(404);
    });

    test('leaving ends access', async () => {
        await getBody(nora.delete(`${path}/membership`));

        expect(await getFeedStatus(nora)).toBe(404);
    });

    test('disconnecting from the coach ends access', async () => {
        const post = await addPost(priya, community);

        await endConnection(server.context, { clientId: nora.id, coachId: coach.id });

        expect(await getFeedStatus(nora)).toBe(404);
        expect((await nora.get(`/posts/${post.id}`)).status).toBe(404);
    });
});

describe('the coach', () => {
    test('adds and removes clients', async () => {
        const suki = await server.createClient({ coach });

        const { memberIds } = await getBody(changeCommunity({ memberIds: [priya.id, suki.id] }));

        expect(memberIds.toSorted()).toEqual([priya.id, suki.id].toSorted());
    });

    test('cannot add someone who is not their client', async () => {
        const stranger = await server.createClient();

        expect((await changeCommunity({ memberIds: [stranger.id] })).status).toBe(404);
        expect(await listItems(coach, '/communities')).toEqual([community]);
    });

    test('gets the stored group from a replayed create', async () => {
        expect(await getBody(coach.post('/communities', { id: community.id, name: 'Other' }))).toEqual(
            community,
        );
    });

    test('deletes a group', async () => {
        await getBody(coach.delete(path));

        expect(await listItems(nora, '/communities')).toEqual([]);
    });

    test('is the only one who can change or delete it', async () => {
        const otherCoach = await server.createCoach();

        expect((await otherCoach.put(path, { name: 'Mine' })).status).toBe(404);
        await otherCoach.delete(path);
        expect(await listItems(coach, '/communities')).toEqual([community]);
    });

    test('is the only role that creates groups', async () => {
        expect((await nora.post('/communities', { id: randomUUID(), name: 'Mine' })).status).toBe(403);
    });
});

describe('blocking', () => {
    const listAuthors = async user => (await listItems(user, `${path}/posts`)).map(post => post.authorName);

    beforeEach(async () => {
        await addPost(nora, community);
        await addPost(priya, community);
        await getBody(nora.put(`/blocked-members/${priya.id}`));
    });

    test('hides the posts of each from the other', async () => {
        expect(await listAuthors(nora)).toEqual(['Nora']);
        expect(await listAuthors(priya)).toEqual(['Priya']);
    });

    test('hides the comments of the blocked member', async () => {
        const post = await addPost(coach, community);
        await addPostComment(priya, post);

        expect(await listItems(nora, `/posts/${post.id}/comments`)).toEqual([]);
        expect(await getBody(nora.get(`/posts/${post.id}`))).toMatchObject({
            commentCount: 0,
            latestComment: null,
        });
    });

    test('is listed for the member who blocked only', async () => {
        expect(await listItems(nora, '/blocked-members')).toEqual([{ id: priya.id, displayName: 'Priya' }]);
        expect(await listItems(priya, '/blocked-members')).toEqual([]);
    });

    test('can be undone', async () => {
        await getBody(nora.delete(`/blocked-members/${priya.id}`));

        expect(await listAuthors(nora)).toHaveLength(2);
    });

    test('applies to fellow members only', async () => {
        for (const { id } of [await server.createClient(), coach, nora]) {
            expect((await nora.put(`/blocked-members/${id}`)).status).toBe(404);
        }
    });
});
