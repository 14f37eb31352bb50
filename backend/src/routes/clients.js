import { logSummaryTable } from '../models/logSummaries.js';
import {
    changeClientNote,
    getClientDetail,
    getClientOfCoach,
    summarizeClients,
} from '../services/clients.js';
import { endConnection } from '../services/coachConnections.js';
import { assignPlanToClients } from '../services/planAssignments.js';

export const listClients = async ({ context, user }, response) => {
    response.json({ items: await summarizeClients(context, user) });
};

export const getClient = async ({ context, user, params }, response) => {
    response.json(await getClientDetail(context, user, params.id));
};

export const disconnectClient = async ({ context, user, params }, response) => {
    await endConnection(context, { clientId: params.id, coachId: user.id });
    response.status(204).end();
};

export const updateClientNote = async ({ context, user, params, body }, response) => {
    response.json(await changeClientNote(context, user, params.id, body));
};

export const listClientLogs = async ({ context, user, params, query }, response) => {
    const client = await getClientOfCoach(context.pool, user, params.id);
    const { limit, cursor } = query;
    response.json(await logSummaryTable.listPage(context.pool, client.id, { limit, cursor }));
};

export const createPlanAssignments = async ({ context, user, body }, response) => {
    response.json(await assignPlanToClients(context, user, body));
};
