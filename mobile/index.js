import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createNativeDevice, readApiUrl } from './src/device/native';

const apiUrl = readApiUrl();
const device = createNativeDevice(apiUrl);

AppRegistry.registerComponent(name, () => () => createElement(App, { device, apiUrl }));
