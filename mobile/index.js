import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import DatePicker from 'react-native-modal-datetime-picker';
import SkeletonShimmer from 'react-native-skeleton-placeholder';
import App from './App';
import { name as appName } from './app.json';
import { apiUrl } from './src/native/buildConfig';
import CameraView from './src/native/CameraView';
import clock from './src/native/clock';
import crashReporter from './src/native/crashReporter';
import cuePlayer from './src/native/cuePlayer';
import fileStore from './src/native/fileStore';
import healthSource from './src/native/healthSource';
import mediaPicker from './src/native/mediaPicker';
import networkMonitor from './src/native/networkMonitor';
import permissions from './src/native/permissions';
import pushGateway from './src/native/pushGateway';
import screenWakeLock from './src/native/screenWakeLock';
import tokenStore from './src/native/tokenStore';

const services = {
    apiUrl,
    clock,
    crashReporter,
    cuePlayer,
    fileStore,
    healthSource,
    keyValueStore: AsyncStorage,
    mediaPicker,
    networkMonitor,
    permissions,
    pushGateway,
    screenWakeLock,
    tokenStore,
    CameraView,
    DatePicker,
    SkeletonShimmer,
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
