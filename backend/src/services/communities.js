import { validateCommunity } from '@matside/domain/communities';
import { assertFound, assertValid } from '../errors.js';
import {
    communityTable,
    deleteMembers,
    findVisibleCommunity,
    insertMembers,
    listParticipantIds,
} from '../models/communities.js';
import { withTransaction } from '../models/database.js';
import { insertBlock, isFellowMember } from '../models/memberBlocks.js';
import { getClientConnections } from './access.js';
import { insertOnce } from './records.js';

const markCommunityStale = ({ realtime }, communityId, userIds) =>
    realtime.emitToUsers(userIds, 'community:stale', { communityId });

/** Tells the open apps of the coach, the members and `formerMemberIds` to fetch the community again. */
export const announceCommunityChange = async (context, communityId, formerMemberIds = []) => {
    const participantIds = await listParticipantIds(context.pool, communityId);
    markCommunityStale(context, communityId, [...participantIds, ...formerMemberIds]);
};

const getVisibleCommunity = async (database, user, id) =>
    assertFound(await findVisibleCommunity(database, user, id), 'Community', id);

/** Returns a community that `user` runs or belongs to. */
export const getJoinedCommunity = async (database, user, id) => {
    const community = await getVisibleCommunity(database, user, id);
    return assertFound(community.isMember && community, 'Community', id);
};

export const addCommunity = async (context, coach, { memberIds = [], ...fields }) => {
    assertValid(validateCommunity(fields), fields);
    await withTransaction(context.pool, async database => {
        const community = { ...fields, name: fields.name.trim(), userId: coach.id };
        if ((await insertOnce(database, communityTable, community)).isNew) {
            await getClientConnections(database, coach, memberIds);
            await insertMembers(database, community.id, memberIds);
        }
    });
    await announceCommunityChange(context, fields.id);
    return getJoinedCommunity(context.pool, coach, fields.id);
};

export const reviseCommunity = async (context, coach, id, { memberIds, ...changes }) => {
    assertValid(validateCommunity(changes), changes);
    const { memberIds: previousIds } = await getJoinedCommunity(context.pool, coach, id);
    const removedIds = memberIds ? previousIds.filter(memberId => !memberIds.includes(memberId)) : [];
    await withTransaction(context.pool, async database => {
        await communityTable.update(
            database,
            { id, userId: coach.id },
            { ...changes, name: changes.name.trim() },
        );
        if (memberIds) {
            await getClientConnections(database, coach, memberIds);
            await insertMembers(database, id, memberIds);
            await deleteMembers(database, id, removedIds);
        }
    });
    await announceCommunityChange(context, id, removedIds);
    return getJoinedCommunity(context.pool, coach, id);
};

export const removeCommunity = async (context, coach, id) => {
    const participantIds = await listParticipantIds(context.pool, id);
    if (await communityTable.remove(context.pool, { id, userId: coach.id })) {
        markCommunityStale(context, id, participantIds);
    }
};

export const addMembership = async (context, client, id) => {
    await getVisibleCommunity(context.pool, client, id);
    await insertMembers(context.pool, id, [client.id]);
    markCommunityStale(context, id, [client.coachId]);
    return getJoinedCommunity(context.pool, client, id);
};

export const removeMembership = async (context, client, id) => {
    if (await findVisibleCommunity(context.pool, client, id)) {
        await deleteMembers(context.pool, id, [client.id]);
        markCommunityStale(context, id, [client.coachId]);
    }
};

export const addBlock = async ({ pool }, client, memberId) => {
    assertFound(await isFellowMember(pool, client, memberId), 'Member', memberId);
    await insertBlock(pool, client.id, memberId);
};
