import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../account/selectors';
import { createCollectionSelectors } from '../records';
import { checkIns } from './collections';

const getSortKey = checkIn => `${checkIn.date} ${checkIn.createdAt}`;

/** Newest first. */
export const selectCheckIns = createSelector([createCollectionSelectors(checkIns).selectAll], allCheckIns =>
    [...allCheckIns].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1)),
);

/** The latest check-in that the user sent to the current coach. */
export const selectLatestCheckIn = state =>
    selectCheckIns(state).find(checkIn => checkIn.connectionId === selectUser(state)?.coachConnectionId);

/** Undefined until the first snapshot. */
export const selectUnreadNotificationCount = state => state.records.unreadNotificationCount;
