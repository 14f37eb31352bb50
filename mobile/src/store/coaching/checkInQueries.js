import { listCheckInPage, listUnreviewedCheckIns, reviewCheckIn } from '../../api/checkIns';
import { remoteApi } from '../remoteApi';
import { requestSnapshot } from '../sync';
import { CURSOR_PAGING, PAGE_SIZE } from './paging';

const checkInApi = remoteApi.enhanceEndpoints({ addTagTypes: ['UnreviewedCheckIns'] }).injectEndpoints({
    endpoints: build => ({
        clientCheckIns: build.infiniteQuery({
            infiniteQueryOptions: CURSOR_PAGING,
            query:
                ({ queryArg: userId, pageParam: cursor }) =>
                () =>
                    listCheckInPage({ userId, cursor, limit: PAGE_SIZE }),
        }),
        unreviewedCheckIns: build.query({
            query: () => listUnreviewedCheckIns,
            providesTags: ['UnreviewedCheckIns'],
            // A cached queue would offer check-ins that have been reviewed since.
            keepUnusedDataFor: 0,
        }),
        reviewCheckIn: build.mutation({
            query: review => () => reviewCheckIn(review),
            invalidatesTags: (_result, error) => (error ? [] : ['UnreviewedCheckIns']),
            // A review marks its notification as read, which changes the count in the snapshot.
            onQueryStarted: async (_review, { dispatch, queryFulfilled }) => {
                await Promise.allSettled([queryFulfilled]);
                dispatch(requestSnapshot());
            },
        }),
    }),
});

export const { useClientCheckInsInfiniteQuery, useUnreviewedCheckInsQuery, useReviewCheckInMutation } =
    checkInApi;
