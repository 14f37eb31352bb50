import { buildSnapshot } from '../services/snapshot.js';

export const getSnapshot = async ({ context, user }, response) => {
    response.json(await buildSnapshot(context, user));
};
