import { listBadges, listPersonalBests } from '../../api/achievements';
import {
    createPlanAssignments,
    disconnectClient,
    getClient,
    listClientLogs,
    listClients,
    updateClientNote,
} from '../../api/clients';
import { deleteEnrollment } from '../../api/enrollments';
import { getLog } from '../../api/logs';
import {
    createActivity,
    deleteScheduledItem,
    listScheduledItems,
    updateScheduledItem,
} from '../../api/scheduledItems';
import { definePagedQuery } from '../definePagedQuery';
import { remoteApi } from '../remoteApi';

const getLogWithBests = async logId => {
    const log = await getLog(logId);
    const badges = await listBadges({ userId: log.userId, from: log.date, to: log.date });
    return { ...log, bests: badges.filter(badge => badge.logId === logId) };
};

const listSortedItems = async ({ isLatestFirst, ...params }) => {
    const getSortKey = item => `${item.date} ${item.time}`;
    const items = await listScheduledItems(params);
    items.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    return isLatestFirst ? items.reverse() : items;
};

// A screen that the coach returns to refetches through useRefetchOnReturn, so only same-screen changes need a tag.
const clientApi = remoteApi.enhanceEndpoints({ addTagTypes: ['ClientTraining'] }).injectEndpoints({
    endpoints: build => {
        const defineTrainingMutation = sendRequest =>
            build.mutation({
                query: input => async () => {
                    await sendRequest(input);
                },
                invalidatesTags: (_result, error) => (error ? [] : ['ClientTraining']),
            });
        return {
            clients: build.query({ query: () => listClients }),
            clientDetail: build.query({ query: id => () => getClient(id), providesTags: ['ClientTraining'] }),
            clientLog: build.query({ query: logId => () => getLogWithBests(logId) }),
            clientLogs: definePagedQuery(build, listClientLogs),
            clientBests: build.query({ query: userId => () => listPersonalBests({ userId }) }),
            clientSchedule: build.query({
                query: options => () => listSortedItems(options),
                providesTags: ['ClientTraining'],
            }),
            assignPlan: build.mutation({ query: assignment => () => createPlanAssignments(assignment) }),
            disconnectClient: build.mutation({ query: id => () => disconnectClient(id) }),
            saveClientNote: defineTrainingMutation(updateClientNote),
            endClientPlan: defineTrainingMutation(deleteEnrollment),
            addClientActivity: defineTrainingMutation(createActivity),
            changeClientItem: defineTrainingMutation(updateScheduledItem),
            removeClientActivity: defineTrainingMutation(deleteScheduledItem),
        };
    },
});

export const {
    useClientsQuery,
    useClientDetailQuery,
    useClientLogQuery,
    useClientLogsInfiniteQuery,
    useClientBestsQuery,
    useClientScheduleQuery,
    useAssignPlanMutation,
    useDisconnectClientMutation,
    useSaveClientNoteMutation,
    useEndClientPlanMutation,
    useAddClientActivityMutation,
    useChangeClientItemMutation,
    useRemoveClientActivityMutation,
} = clientApi;
