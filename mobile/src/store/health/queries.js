import { listDailyMetrics } from '../../api/health';
import { remoteApi } from '../remoteApi';

export const { useListClientMetricsQuery } = remoteApi.injectEndpoints({
    endpoints: build => ({
        listClientMetrics: build.query({ query: params => () => listDailyMetrics(params) }),
    }),
});
