const KEY = 'fakes/isOffline';

/** `setOnline` acts as airplane mode, which lasts across a relaunch. */
export const createNetworkMonitor = storage => {
    const listeners = new Set();
    return {
        subscribe: listener => {
            listeners.add(listener);
            listener(!storage.getItem(KEY));
            return () => listeners.delete(listener);
        },
        setOnline: isOnline => {
            storage.setItem(KEY, isOnline ? '' : 'true');
            listeners.forEach(listener => listener(isOnline));
        },
    };
};
