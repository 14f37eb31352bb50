import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
    ios: PERMISSIONS.IOS.CAMERA,
    android: PERMISSIONS.ANDROID.CAMERA,
});

const permissions = {
    /** Prompts if the system still allows it. Resolves to `granted`, `denied` or `unavailable` (no camera). */
    requestCamera: async () => {
        const result = await request(CAMERA_PERMISSION);
        return result === RESULTS.GRANTED || result === RESULTS.UNAVAILABLE ? result : 'denied';
    },
    openSettings: () => openSettings('application'),
};

export default permissions;
