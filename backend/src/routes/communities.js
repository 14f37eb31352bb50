import { listVisibleCommunities } from '../models/communities.js';
import { deleteBlock, listBlockedUsers } from '../models/memberBlocks.js';
import {
    addBlock,
    addCommunity,
    addMembership,
    removeCommunity,
    removeMembership,
    reviseCommunity,
} from '../services/communities.js';

export const listCommunities = async ({ context, user }, response) => {
    response.json({ items: await listVisibleCommunities(context.pool, user), nextCursor: null });
};

export const createCommunity = async ({ context, user, body }, response) => {
    response.status(201).json(await addCommunity(context, user, body));
};

export const updateCommunity = async ({ context, user, params, body }, response) => {
    response.json(await reviseCommunity(context, user, params.id, body));
};

export const deleteCommunity = async ({ context, user, params }, response) => {
    await removeCommunity(context, user, params.id);
    response.status(204).end();
};

export const joinCommunity = async ({ context, user, params }, response) => {
    response.json(await addMembership(context, user, params.id));
};

export const leaveCommunity = async ({ context, user, params }, response) => {
    await removeMembership(context, user, params.id);
    response.status(204).end();
};

export const listBlockedMembers = async ({ context, user }, response) => {
    response.json({ items: await listBlockedUsers(context.pool, user.id) });
};

export const blockMember = async ({ context, user, params }, response) => {
    await addBlock(context, user, params.id);
    response.status(204).end();
};

export const unblockMember = async ({ context, user, params }, response) => {
    await deleteBlock(context.pool, user.id, params.id);
    response.status(204).end();
};
