import { listPerformances } from '../../api/achievements';
import { remoteApi } from '../remoteApi';

const HISTORY_LENGTH = 100;

export const { useListRecentPerformancesQuery } = remoteApi.injectEndpoints({
    endpoints: builder => ({
        listRecentPerformances: builder.query({
            query: exerciseId => () => listPerformances({ exerciseId, limit: HISTORY_LENGTH }),
        }),
    }),
});
