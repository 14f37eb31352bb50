import { Linking } from 'react-native';
import useSnackbar from './useSnackbar';

/** Returns `openUrl(url)`, which opens the browser, or says that it could not. */
const useOpenUrl = () => {
    const showSnackbar = useSnackbar();
    return url => Linking.openURL(url).catch(() => showSnackbar('We couldn’t open your browser.'));
};

export default useOpenUrl;
