import { listNotifications, markNotificationsRead } from '../../api/notifications';
import { definePagedQuery } from '../definePagedQuery';
import { receiveRecords } from '../records';
import { remoteApi } from '../remoteApi';
import { selectUserId } from '../session';

const notificationApi = remoteApi.enhanceEndpoints({ addTagTypes: ['Notifications'] }).injectEndpoints({
    endpoints: build => ({
        notifications: definePagedQuery(build, (_argument, page) => listNotifications(page), [
            'Notifications',
        ]),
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
