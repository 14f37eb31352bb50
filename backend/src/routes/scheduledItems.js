import { scheduledItemTable } from '../models/scheduledItems.js';
import { listRecords } from '../services/records.js';
import { changeScheduledItem, removeActivity, scheduleActivity, skipItem } from '../services/schedule.js';

export const listScheduledItems = async ({ context, user, query }, response) => {
    response.json(await listRecords(context, user, scheduledItemTable, query));
};

export const createScheduledItem = async ({ context, user, body }, response) => {
    response.status(201).json(await scheduleActivity(context, user, body));
};

export const updateScheduledItem = async ({ context, user, params, body }, response) => {
    response.json(await changeScheduledItem(context, user, params.id, body));
};

export const skipScheduledItem = async ({ context, user, params }, response) => {
    response.json(await skipItem(context, user, params.id));
};

export const deleteScheduledItem = async ({ context, user, params }, response) => {
    await removeActivity(context, user, params.id);
    response.status(204).end();
};
