// Must load first: it defines crypto.getRandomValues for uuid, bcryptjs and the storage key.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { NativeRoot } from './src/NativeRoot';

AppRegistry.registerComponent(appName, () => NativeRoot);
