import CameraView from './CameraView';
import { createCrashReporter } from './crashReporter';
import { createCuePlayer } from './cuePlayer';
import DatePicker from './DatePicker';
import { createFileStore } from './fileStore';
import { createHealthSource } from './healthSource';
import { createKeyValueStore } from './keyValueStore';
import { createMediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { createPermissions } from './permissions';
import { createPushGateway } from './pushGateway';
import { createScreenWakeLock } from './screenWakeLock';
import { createTokenStore } from './tokenStore';

/** The services of `App` for the preview and the tests. What a phone would keep goes in `storage`. */
export const createFakeServices = ({ apiUrl, storage }) => ({
    apiUrl,
    privacyUrl: 'https://example.com/privacy',
    termsUrl: 'https://example.com/terms',
    clock: { now: () => Date.now(), getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone },
    crashReporter: createCrashReporter(),
    cuePlayer: createCuePlayer(),
    fileStore: createFileStore(storage),
    healthSource: createHealthSource(storage),
    keyValueStore: createKeyValueStore(storage),
    mediaPicker: createMediaPicker(),
    networkMonitor: createNetworkMonitor(storage),
    permissions: createPermissions(storage),
    pushGateway: createPushGateway(storage),
    screenWakeLock: createScreenWakeLock(),
    tokenStore: createTokenStore(storage),
    CameraView,
    DatePicker,
    SkeletonShimmer: ({ children }) => children,
});
