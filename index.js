import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { PhoneApp } from './src/platform/PhoneApp';

AppRegistry.registerComponent(name, () => PhoneApp);
