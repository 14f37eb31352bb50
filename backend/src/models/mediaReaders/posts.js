import sql from 'sql-template-tag';
import { isPostVisibleTo } from '../posts.js';

export const isReadableBy = (user, key) => sql`EXISTS (
    SELECT FROM posts JOIN communities ON communities.id = posts.community_id
    WHERE posts.image_key = ${key} AND ${isPostVisibleTo(user)})`;
