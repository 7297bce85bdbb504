// Must run first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { registerBackgroundHandler } from './src/services/device/notifier';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerBackgroundHandler();
AppRegistry.registerComponent(appName, () => Root);
