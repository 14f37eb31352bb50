import { createLogComment, deleteLogComment, listLogComments } from '../../api/logComments';
import { remoteApi } from '../remoteApi';

const getChangedTags = (_result, error, { logId }) => (error ? [] : [{ type: 'LogComments', id: logId }]);

const commentApi = remoteApi.enhanceEndpoints({ addTagTypes: ['LogComments'] }).injectEndpoints({
    endpoints: build => ({
        logComments: build.query({
            query: logId => () => listLogComments(logId),
            providesTags: (_result, _error, logId) => [{ type: 'LogComments', id: logId }],
        }),
        addLogComment: build.mutation({
            query: comment => () => createLogComment(comment),
            invalidatesTags: getChangedTags,
        }),
        removeLogComment: build.mutation({
            query: comment => () => deleteLogComment(comment),
            invalidatesTags: getChangedTags,
        }),
    }),
});

export const { useLogCommentsQuery, useAddLogCommentMutation, useRemoveLogCommentMutation } = commentApi;
