import sql from 'sql-template-tag';
import { isParticipant } from './communities.js';
import { defineCommunityContent, isShownTo } from './communityContent.js';
import { queryRow } from './database.js';
import { defineUserTable } from './userTable.js';

/** An expression over `posts` and `communities`. */
export const isPostVisibleTo = user => sql`${isParticipant(user)} AND ${isShownTo(user, 'posts')}`;

const selectCommentsOfPost = user => sql`
    FROM post_comments WHERE post_id = posts.id AND ${isShownTo(user, 'post_comments')}`;

export const posts = defineCommunityContent({
    table: defineUserTable({
        name: 'posts',
        fields: ['communityId', 'text', 'imageKey', 'createdAt'],
        sortField: 'createdAt',
    }),
    reportTableName: 'post_reports',
    parentColumnName: 'community_id',
    selectColumns: user => sql`
        posts.image_key,
        (SELECT count(*) FROM post_likes JOIN users ON users.id = user_id AND users.deleted_at IS NULL
            WHERE post_id = posts.id) AS like_count,
        EXISTS (SELECT FROM post_likes WHERE post_id = posts.id AND user_id = ${user.id}) AS is_liked,
        (SELECT count(*) ${selectCommentsOfPost(user)}) AS comment_count,
        (SELECT json_build_object(
                'authorName', (SELECT display_name FROM users WHERE id = post_comments.user_id),
                'text', post_comments.text)
            ${selectCommentsOfPost(user)} AND NOT post_comments.hidden
            ORDER BY post_comments.created_at DESC, post_comments.id DESC LIMIT 1) AS latest_comment`,
    selectVisibleRows: user => sql`
        FROM posts JOIN communities ON communities.id = posts.community_id WHERE ${isPostVisibleTo(user)}`,
});

export const postComments = defineCommunityContent({
    table: defineUserTable({
        name: 'post_comments',
        fields: ['postId', 'text', 'createdAt'],
        sortField: 'createdAt',
    }),
    reportTableName: 'post_comment_reports',
    parentColumnName: 'post_id',
    selectColumns: () => sql`post_comments.post_id`,
    selectVisibleRows: user => sql`
        FROM post_comments
        JOIN posts ON posts.id = post_comments.post_id
        JOIN communities ON communities.id = posts.community_id
        WHERE ${isPostVisibleTo(user)} AND ${isShownTo(user, 'post_comments')}`,
});

export const insertLike = (database, postId, userId) =>
    queryRow(
        database,
        sql`INSERT INTO post_likes (post_id, user_id) VALUES (${postId}, ${userId}) ON CONFLICT DO NOTHING`,
    );

export const deleteLike = (database, postId, userId) =>
    queryRow(database, sql`DELETE FROM post_likes WHERE post_id = ${postId} AND user_id = ${userId}`);
