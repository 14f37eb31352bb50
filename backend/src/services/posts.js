// `content` is the model of either kind: `posts` or `postComments`.
import { validatePost, validatePostComment } from '@matside/domain/communities';
import { ApiError, assertFound, assertValid } from '../errors.js';
import { withTransaction } from '../models/database.js';
import { postComments, posts } from '../models/posts.js';
import { announceCommunityChange, getJoinedCommunity } from './communities.js';
import { assertAttachable } from './media.js';
import { consumeRateLimit } from './rateLimits.js';
import { insertOnce } from './records.js';

export const getVisibleContent = async (database, user, content, id) =>
    assertFound(await content.findVisible(database, user, id), `${content.table.name} record`, id);

const publishContent = async (context, user, content, fields) => {
    const { pool, clock } = context;
    await consumeRateLimit(context, 'messagesAndPosts', user.id);
    const record = { ...fields, userId: user.id, createdAt: new Date(clock.now()) };
    const { isNew } = await insertOnce(pool, content.table, record);
    const publishedContent = await getVisibleContent(pool, user, content, record.id);
    if (isNew) {
        await announceCommunityChange(context, publishedContent.communityId);
    }
    return publishedContent;
};

export const addPost = async (context, user, communityId, input) => {
    assertValid(validatePost({ text: input.text, hasAttachment: Boolean(input.imageKey) }), input);
    await getJoinedCommunity(context.pool, user, communityId);
    if (input.imageKey) {
        await assertAttachable(context.pool, user, input.imageKey, 'image');
    }
    return publishContent(context, user, posts, { ...input, communityId });
};

export const addPostComment = async (context, user, postId, input) => {
    assertValid(validatePostComment(input), input);
    await getVisibleContent(context.pool, user, posts, postId);
    return publishContent(context, user, postComments, { ...input, postId });
};

/** An author may delete even what they no longer see, such as a hidden post. */
export const removeContent = async (context, user, content, id) => {
    const visibleContent = await content.findVisible(context.pool, user, id);
    const authorId = visibleContent?.authorId ?? user.id;
    if (authorId !== user.id && user.role !== 'coach') {
        throw new ApiError({
            status: 403,
            code: 'forbidden',
            detail: `${content.table.name} record ${id} has another author`,
            message: 'Only its author or the coach can delete this.',
        });
    }
    await content.table.remove(context.pool, { id, userId: authorId });
    if (visibleContent) {
        await announceCommunityChange(context, visibleContent.communityId);
    }
};

export const reportContent = async (context, client, content, id) => {
    const { communityId } = await getVisibleContent(context.pool, client, content, id);
    await withTransaction(context.pool, database => content.addReport(database, id, client.id));
    await announceCommunityChange(context, communityId);
};

export const restoreContent = async (context, coach, content, id) => {
    const { communityId } = await getVisibleContent(context.pool, coach, content, id);
    await withTransaction(context.pool, database => content.dismissReports(database, id));
    await announceCommunityChange(context, communityId);
};
