import sql from 'sql-template-tag';
import { isParticipant } from './communities.js';
import { queryRow, queryRows } from './database.js';

/** Whether `memberId` is another client who belongs to, or has written in, a community of `user`. */
export const isFellowMember = async (database, user, memberId) =>
    Boolean(
        await queryRow(
            database,
            sql`SELECT communities.id FROM communities
                WHERE ${isParticipant(user)} AND ${memberId}::uuid NOT IN (communities.user_id, ${user.id})
                    AND communities.id IN (
                        SELECT community_id FROM community_members WHERE user_id = ${memberId}
                        UNION SELECT community_id FROM posts WHERE user_id = ${memberId}
                        UNION SELECT community_id FROM post_comments JOIN posts ON posts.id = post_id
                            WHERE post_comments.user_id = ${memberId})
                LIMIT 1`,
        ),
    );

export const insertBlock = (database, userId, blockedUserId) =>
    queryRow(
        database,
        sql`INSERT INTO member_blocks (user_id, blocked_user_id) VALUES (${userId}, ${blockedUserId})
            ON CONFLICT DO NOTHING`,
    );

export const deleteBlock = (database, userId, blockedUserId) =>
    queryRow(
        database,
        sql`DELETE FROM member_blocks WHERE user_id = ${userId} AND blocked_user_id = ${blockedUserId}`,
    );

export const listBlockedUsers = (database, userId) =>
    queryRows(
        database,
        sql`SELECT users.id, users.display_name
            FROM member_blocks JOIN users ON users.id = blocked_user_id AND users.deleted_at IS NULL
            WHERE user_id = ${userId}
            ORDER BY users.display_name`,
    );
