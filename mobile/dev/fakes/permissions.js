const KEY = 'fakes/cameraPermission';

/** `setCameraResult` decides what a request resolves to. `settingsOpenCount` counts the visits to Settings. */
export const createPermissions = storage => {
    const permissions = {
        settingsOpenCount: 0,
        setCameraResult: result => storage.setItem(KEY, result),
        requestCamera: async () => storage.getItem(KEY) ?? 'granted',
        openSettings: async () => {
            permissions.settingsOpenCount++;
        },
    };
    return permissions;
};
