// Hermes has no crypto, and React Native's own URL misreads some addresses.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name } from './app.json';
import { phonePlatform } from './src/platform/phone';

AppRegistry.registerComponent(name, () => createApp(phonePlatform));
