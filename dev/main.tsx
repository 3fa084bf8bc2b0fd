import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from '../src/App';
import { STARTUP_FAILURE, StartupFailurePreview } from './preview/StartupFailurePreview';
import { createBrowserDevice } from './standIns/browserDevice';
import { createSwitchableTransport } from './standIns/switchableTransport';

const { device, controls } = createBrowserDevice();
window.preview = controls;

AppRegistry.registerComponent(name, () => (STARTUP_FAILURE ? StartupFailurePreview : App));
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { device, transport: createSwitchableTransport(device.connectivity) },
});
