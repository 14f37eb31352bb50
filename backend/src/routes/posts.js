import { deleteLike, insertLike, postComments, posts } from '../models/posts.js';
import { getJoinedCommunity } from '../services/communities.js';
import {
    addPost,
    addPostComment,
    getVisibleContent,
    removeContent,
    reportContent,
    restoreContent,
} from '../services/posts.js';

export const listPosts = async ({ context, user, params, query }, response) => {
    await getJoinedCommunity(context.pool, user, params.id);
    response.json(await posts.listVisiblePage(context.pool, user, params.id, query));
};

export const createPost = async ({ context, user, params, body }, response) => {
    response.status(201).json(await addPost(context, user, params.id, body));
};

export const getPost = async ({ context, user, params }, response) => {
    response.json(await getVisibleContent(context.pool, user, posts, params.id));
};

export const likePost = async ({ context, user, params }, response) => {
    await getVisibleContent(context.pool, user, posts, params.id);
    await insertLike(context.pool, params.id, user.id);
    response.status(204).end();
};

export const unlikePost = async ({ context, user, params }, response) => {
    await deleteLike(context.pool, params.id, user.id);
    response.status(204).end();
};

export const listPostComments = async ({ context, user, params, query }, response) => {
    await getVisibleContent(context.pool, user, posts, params.id);
    response.json(await postComments.listVisiblePage(context.pool, user, params.id, query));
};

export const createPostComment = async ({ context, user, params, body }, response) => {
    response.status(201).json(await addPostComment(context, user, params.id, body));
};

export const listReportedContent = async ({ context, user }, response) => {
    response.json({
        posts: await posts.listReported(context.pool, user),
        comments: await postComments.listReported(context.pool, user),
    });
};

const createModerationHandler =
    (moderateContent, content) =>
    async ({ context, user, params }, response) => {
        await moderateContent(context, user, content, params.id);
        response.status(204).end();
    };

export const deletePost = createModerationHandler(removeContent, posts);
export const reportPost = createModerationHandler(reportContent, posts);
export const restorePost = createModerationHandler(restoreContent, posts);
export const deletePostComment = createModerationHandler(removeContent, postComments);
export const reportPostComment = createModerationHandler(reportContent, postComments);
export const restorePostComment = createModerationHandler(restoreContent, postComments);
