import { listUserThreads } from '../../models/threads.js';

export const getSection = async ({ pool }, user) => ({
    threads: { items: await listUserThreads(pool, user.id) },
});
