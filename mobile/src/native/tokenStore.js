import AsyncStorage from '@react-native-async-storage/async-storage';
import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

const service = 'app.matside.session';

// On iOS the keychain outlives an uninstall. The marker does not, so its absence reveals a reinstall.
const INSTALL_MARKER_KEY = 'matside/installMarker';

export default {
    load: async () => {
        const credentials =
            (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) && (await getGenericPassword({ service }));
        return credentials ? JSON.parse(credentials.password) : null;
    },
    save: async tokens => {
        const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
        await setGenericPassword('session', JSON.stringify(tokens), { service, accessible });
        await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    },
    clear: () => resetGenericPassword({ service }),
};
