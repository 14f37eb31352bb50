import { listUserThreads } from '../../models/threads.js';

export const MAX_SNAPSHOT_THREAD_COUNT = 60;

export const getSection = async ({ pool }, user) => {
    const threads = await listUserThreads(pool, user.id, MAX_SNAPSHOT_THREAD_COUNT + 1);
    return {
        threads: { items: threads.slice(0, MAX_SNAPSHOT_THREAD_COUNT) },
        hasMoreThreads: threads.length > MAX_SNAPSHOT_THREAD_COUNT,
    };
};
