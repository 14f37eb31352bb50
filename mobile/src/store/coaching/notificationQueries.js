import { listNotifications, markNotificationsRead } from '../../api/notifications';
import { receiveRecords } from '../records';
import { remoteApi } from '../remoteApi';
import { selectUserId } from '../session';
import { CURSOR_PAGING, PAGE_SIZE } from './paging';

const notificationApi = remoteApi.enhanceEndpoints({ addTagTypes: ['Notifications'] }).injectEndpoints({
    endpoints: build => ({
        notifications: build.infiniteQuery({
            infiniteQueryOptions: CURSOR_PAGING,
            query:
                ({ pageParam: cursor }) =>
                () =>
                    listNotifications({ cursor, limit: PAGE_SIZE }),
            providesTags: ['Notifications'],
        }),
        markNotificationsRead: build.mutation({
            query: subjectId => () => markNotificationsRead(subjectId),
            invalidatesTags: (_result, error) => (error ? [] : ['Notifications']),
            onQueryStarted: async (_subjectId, { dispatch, getState, queryFulfilled }) => {
                const userId = selectUserId(getState());
                const result = await queryFulfilled.catch(() => null);
                if (result && selectUserId(getState()) === userId) {
                    await dispatch(receiveRecords(result.data));
                }
            },
        }),
    }),
});

export const { useNotificationsInfiniteQuery, useMarkNotificationsReadMutation } = notificationApi;
