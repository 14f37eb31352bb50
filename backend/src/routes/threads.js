import { listUserThreads } from '../models/threads.js';
import { getMessagePage } from '../services/chat.js';

export const listThreads = async ({ context, user }, response) => {
    response.json({ items: await listUserThreads(context.pool, user.id) });
};

export const listMessages = async ({ context, user, params, query }, response) => {
    response.json(await getMessagePage(context, user, params.id, query));
};
