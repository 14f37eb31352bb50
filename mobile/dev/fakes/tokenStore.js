const KEY = 'fakes/tokens';

export const createTokenStore = storage => ({
    load: async () => JSON.parse(storage.getItem(KEY)),
    save: async tokens => storage.setItem(KEY, JSON.stringify(tokens)),
    clear: async () => storage.removeItem(KEY),
});
