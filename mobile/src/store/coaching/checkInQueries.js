import { listCheckInPage, listUnreviewedCheckIns, saveCheckInReview } from '../../api/checkIns';
import { definePagedQuery } from '../definePagedQuery';
import { remoteApi } from '../remoteApi';
import { requestSnapshot } from '../sync';

const checkInApi = remoteApi.enhanceEndpoints({ addTagTypes: ['UnreviewedCheckIns'] }).injectEndpoints({
    endpoints: build => ({
        clientCheckIns: definePagedQuery(build, (userId, page) => listCheckInPage({ userId, ...page })),
        unreviewedCheckIns: build.query({
            query: () => listUnreviewedCheckIns,
            providesTags: ['UnreviewedCheckIns'],
            // A cached queue would offer check-ins that have been reviewed since.
            keepUnusedDataFor: 0,
        }),
        saveCheckInReview: build.mutation({
            query: review => () => saveCheckInReview(review),
            invalidatesTags: (_result, error) => (error ? [] : ['UnreviewedCheckIns']),
            // A review marks its notification as read, which changes the count in the snapshot.
            onQueryStarted: async (_review, { dispatch, queryFulfilled }) => {
                await Promise.allSettled([queryFulfilled]);
                dispatch(requestSnapshot());
            },
        }),
    }),
});

export const { useClientCheckInsInfiniteQuery, useUnreviewedCheckInsQuery, useSaveCheckInReviewMutation } =
    checkInApi;
