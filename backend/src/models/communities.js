import sql, { empty } from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

/** `userId` is the coach. */
export const communityTable = defineUserTable({
    name: 'communities',
    fields: ['name', 'description', 'isOpen'],
    sortField: 'name',
});

/** An expression over the table `communities`: `user` is its coach or one of its members. */
export const isParticipant = user => sql`(communities.user_id = ${user.id} OR EXISTS (
    SELECT FROM community_members WHERE community_id = communities.id AND user_id = ${user.id}))`;

const selectCommunities = (user, condition = empty) => sql`
    SELECT communities.id, communities.user_id AS coach_id, name, description, is_open,
        ${isParticipant(user)} AS is_member,
        ARRAY(
            SELECT user_id FROM community_members JOIN users ON users.id = user_id AND users.deleted_at IS NULL
            WHERE community_id = communities.id ORDER BY user_id) AS member_ids
    FROM communities JOIN users coach ON coach.id = communities.user_id AND coach.deleted_at IS NULL
    WHERE communities.user_id = ${user.coachId ?? user.id} AND (is_open OR ${isParticipant(user)}) ${condition}
    ORDER BY name, communities.id`;

const toCommunity = row => ({
    ...row,
    memberCount: row.memberIds.length,
    memberIds: row.isMember ? row.memberIds : [],
});

/** Returns the communities that `user` runs, belongs to or may join. */
export const listVisibleCommunities = async (database, user) =>
    (await queryRows(database, selectCommunities(user))).map(toCommunity);

export const findVisibleCommunity = async (database, user, id) => {
    const row = await queryRow(database, selectCommunities(user, sql`AND communities.id = ${id}`));
    return row && toCommunity(row);
};

/** Adds those of `clientIds` who are clients of the community's coach. */
export const insertMembers = (database, communityId, clientIds) =>
    queryRows(
        database,
        sql`INSERT INTO community_members (community_id, user_id, coach_connection_id)
            SELECT communities.id, coach_connections.client_id, coach_connections.id
            FROM communities JOIN coach_connections ON coach_connections.coach_id = communities.user_id
            WHERE communities.id = ${communityId} AND coach_connections.client_id = ANY (${clientIds})
            ON CONFLICT DO NOTHING`,
    );

export const deleteMembers = (database, communityId, clientIds) =>
    queryRows(
        database,
        sql`DELETE FROM community_members WHERE community_id = ${communityId} AND user_id = ANY (${clientIds})`,
    );

/** Returns the ids of the coach and the members. */
export const listParticipantIds = async (database, communityId) => {
    const rows = await queryRows(
        database,
        sql`SELECT user_id FROM communities WHERE id = ${communityId}
            UNION ALL SELECT user_id FROM community_members WHERE community_id = ${communityId}`,
    );
    return rows.map(row => row.userId);
};
