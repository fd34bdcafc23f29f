// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

function DeviceApp() {
  // One Android process can start several activities in turn, each with its own launch file.
  const [services] = useState(createDeviceServices);
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => DeviceApp);
