/** AsyncStorage's batch methods over a Web Storage object, such as `localStorage`. */
export const createKeyValueStore = storage => ({
    getAllKeys: async () => Array.from({ length: storage.length }, (_, index) => storage.key(index)),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, storage.getItem(key)])),
    setMany: async entries => Object.entries(entries).forEach(([key, value]) => storage.setItem(key, value)),
    removeMany: async keys => keys.forEach(key => storage.removeItem(key)),
});

/** A Web Storage object that lives in memory. */
export const createMemoryStorage = () => {
    const values = new Map();
    return {
        get length() {
            return values.size;
        },
        key: index => [...values.keys()][index],
        getItem: key => values.get(key) ?? null,
        setItem: (key, value) => values.set(key, value),
        removeItem: key => values.delete(key),
    };
};
