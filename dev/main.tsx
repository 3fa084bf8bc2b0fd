import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from '../src/App';
import { createBrowserDevice } from './standIns/browserDevice';
import { createSwitchableTransport } from './standIns/switchableTransport';

const { device, controls } = createBrowserDevice();
window.preview = controls;

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { device, transport: createSwitchableTransport(device.connectivity) },
});
