import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../account/selectors';
import { selectDeviceValue } from '../deviceValues';
import { selectWrites } from '../writeQueue';
import { writeTypes } from './definition';

export const COMMUNITY_WRITE_TYPES = Object.keys(writeTypes);

export const SELECTED_COMMUNITY_KEY = 'selectedCommunityId';

export const selectSelectedCommunityId = state => selectDeviceValue(state, SELECTED_COMMUNITY_KEY);

const selectCommunityWrites = createSelector([selectWrites], writes =>
    writes.filter(write => write.type in writeTypes),
);

export const selectLastPublishedWriteId = state =>
    selectCommunityWrites(state)
        .filter(write => write.status === 'acknowledged')
        .at(-1)?.id;

/** The queued posts of a community or comments of a post, newest first, shaped like the server's. */
export const selectQueuedContent = createSelector(
    [selectCommunityWrites, selectUser, (_state, parentId) => parentId],
    (writes, user, parentId) =>
        writes
            .filter(
                ({ status, payload }) =>
                    status !== 'failed' && (payload.postId ?? payload.communityId) === parentId,
            )
            .map(write => ({
                ...write.payload,
                authorId: user.id,
                authorName: user.displayName,
                isByCoach: user.role === 'coach',
                createdAt: new Date(write.createdAt).toISOString(),
                isQueued: true,
            }))
            .reverse(),
);

/** Joins queued content and the pages of an infinite query into one list, newest first. */
export const mergeContent = (queuedContent, pages = []) => {
    const storedContent = pages.flatMap(page => page.items);
    const storedIds = new Set(storedContent.map(({ id }) => id));
    return [...queuedContent.filter(({ id }) => !storedIds.has(id)), ...storedContent];
};
