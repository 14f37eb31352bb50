import { listThreads } from '../../api/chat';
import { remoteApi } from '../remoteApi';

const chatApi = remoteApi.injectEndpoints({
    endpoints: build => ({ allThreads: build.query({ query: () => listThreads }) }),
});

export const { useAllThreadsQuery } = chatApi;

export const selectAllThreadsQuery = chatApi.endpoints.allThreads.select();
