import { commentOnLog, listVisibleComments, removeLogComment } from '../services/logComments.js';

export const listLogComments = async ({ context, user, params }, response) => {
    response.json({ items: await listVisibleComments(context, user, params.id) });
};

export const createLogComment = async ({ context, user, params, body }, response) => {
    response.status(201).json(await commentOnLog(context, user, params.id, body));
};

export const deleteLogComment = async ({ context, user, params }, response) => {
    await removeLogComment(context, user, params.id);
    response.status(204).end();
};
