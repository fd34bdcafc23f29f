// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices();

function DeviceApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => DeviceApp);
