import { NativeModules } from 'react-native';

const DEV_API_PORT = 3000;

/** The machine that served the bundle also runs the dev API, for a simulator, an emulator and a device. */
const getDevApiUrl = () => {
    const { scriptURL } = NativeModules.SourceCode.getConstants();
    const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
    return `http://${host}:${DEV_API_PORT}`;
};

const getApiUrl = (configuredUrl, isDebug) => {
    if (isDebug) {
        return configuredUrl || getDevApiUrl();
    }
    if (!configuredUrl?.startsWith('https://')) {
        throw new Error(`A release build requires an https address: MATSIDE_API_URL=${configuredUrl}`);
    }
    return configuredUrl;
};

/** Completes the values of buildSettings.js. Only a debug build can lack the legal addresses. */
export const resolveBuildConfig = (settings, isDebug) => ({
    apiUrl: getApiUrl(settings.apiUrl, isDebug).replace(/\/$/, ''),
    sentryDsn: settings.sentryDsn || null,
    privacyUrl: settings.privacyUrl || null,
    termsUrl: settings.termsUrl || null,
});
