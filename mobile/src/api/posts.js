import http from './http';
import { fetchPage } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PostPage']>} */
export const listPosts = (communityId, params) => fetchPage(`/communities/${communityId}/posts`, params);

/** @returns {Promise<Schemas['Post']>} */
export const getPost = async id => (await http.get(`/posts/${id}`)).data;

export const createPost = ({ communityId, id, text, imageKey }) =>
    http.post(`/communities/${communityId}/posts`, { id, text, imageKey });

export const setPostLike = (id, isLiked) =>
    isLiked ? http.put(`/posts/${id}/like`) : http.delete(`/posts/${id}/like`);

/** @returns {Promise<Schemas['PostCommentPage']>} */
export const listPostComments = (postId, params) => fetchPage(`/posts/${postId}/comments`, params);

export const createPostComment = ({ postId, id, text }) =>
    http.post(`/posts/${postId}/comments`, { id, text });

/** `content` is a post, or a comment, which has a `postId`. */
const getContentPath = content => (content.postId ? `/post-comments/${content.id}` : `/posts/${content.id}`);

export const deleteContent = content => http.delete(getContentPath(content));

export const reportContent = content => http.post(`${getContentPath(content)}/reports`);

export const restoreContent = content => http.delete(`${getContentPath(content)}/reports`);

/** @returns {Promise<Schemas['ReportedContent']>} */
export const listReportedContent = async () => (await http.get('/reported-content')).data;
