import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import DatePicker from 'react-native-modal-datetime-picker';
import SkeletonShimmer from 'react-native-skeleton-placeholder';
import App from './App';
import { name as appName } from './app.json';
import { resolveBuildConfig } from './src/native/buildConfig';
import buildSettings from './src/native/buildSettings';
import CameraView from './src/native/CameraView';
import clock from './src/native/clock';
import { createCrashReporter } from './src/native/crashReporter';
import cuePlayer from './src/native/cuePlayer';
import fileStore from './src/native/fileStore';
import healthSource from './src/native/healthSource';
import keyValueStore from './src/native/keyValueStore';
import mediaPicker from './src/native/mediaPicker';
import networkMonitor from './src/native/networkMonitor';
import permissions from './src/native/permissions';
import { createPushGateway } from './src/native/pushGateway';
import screenWakeLock from './src/native/screenWakeLock';
import tokenStore from './src/native/tokenStore';
import { appendHabitCheck } from './src/store/reminders/doneAction';

const { apiUrl, privacyUrl, termsUrl, sentryDsn } = resolveBuildConfig(buildSettings, __DEV__);

const services = {
    apiUrl,
    privacyUrl,
    termsUrl,
    clock,
    crashReporter: createCrashReporter(sentryDsn),
    cuePlayer,
    fileStore,
    healthSource,
    keyValueStore,
    mediaPicker,
    networkMonitor,
    permissions,
    pushGateway: createPushGateway({ onBackgroundDone: data => appendHabitCheck(services, data) }),
    screenWakeLock,
    tokenStore,
    CameraView,
    DatePicker,
    SkeletonShimmer,
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
