// The entry point of the browser preview: the real app, with fakes for what only a phone has.
import { AppRegistry, InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import { createFakeServices } from '../fakes';

// The default on a phone. Without it, a browser keeps drawing every inactive tab under the open one.
enableScreens();

// A list then renders its next items on a timer, as on a phone, instead of waiting for an idle browser.
InteractionManager.setDeadline(16);

const apiUrl = new URLSearchParams(location.search).get('api') ?? 'http://127.0.0.1:3000';
const services = createFakeServices({ apiUrl, storage: localStorage });

addEventListener('online', () => services.networkMonitor.setOnline(true));
addEventListener('offline', () => services.networkMonitor.setOnline(false));

// The e2e tests, and a developer in the console, control the fakes through this.
window.fakeServices = services;

const Root = () => <App services={services} />;

AppRegistry.registerComponent('Matside', () => Root);
AppRegistry.runApplication('Matside', { rootTag: document.getElementById('root') });
