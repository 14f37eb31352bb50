/** Collects ids for `delayMilliseconds` after the first one, then passes the distinct ids to `handleIds`. */
export const createIdBatcher = (handleIds, delayMilliseconds) => {
    const pendingIds = new Set();
    let timer = null;

    const flushIds = () => {
        clearTimeout(timer);
        timer = null;
        handleIds([...pendingIds]);
        pendingIds.clear();
    };

    const addIds = ids => {
        ids.forEach(id => pendingIds.add(id));
        timer ??= setTimeout(flushIds, delayMilliseconds);
    };

    return { addIds, flushIds };
};
