import { logTable } from '../models/logs.js';
import { getAccessibleRecord } from '../services/access.js';
import { recordLog, removeLog, reviseLog } from '../services/logs.js';
import { listRecords } from '../services/records.js';

export const listLogs = async ({ context, user, query }, response) => {
    response.json(await listRecords(context, user, logTable, query));
};

export const getLog = async ({ context, user, params }, response) => {
    response.json(await getAccessibleRecord(context.pool, user, logTable, params.id));
};

export const createLog = async ({ context, user, body }, response) => {
    response.status(201).json(await recordLog(context, user, body));
};

export const updateLog = async ({ context, user, params, body }, response) => {
    response.json(await reviseLog(context, user, params.id, body));
};

export const deleteLog = async ({ context, user, params }, response) => {
    await removeLog(context, user, params.id);
    response.status(204).end();
};
