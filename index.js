// Hermes has no crypto, and React Native's own URL misreads some addresses.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name } from './app.json';
import { phonePlatform } from './src/platform/phone';

// Created once, so that a sign-in in progress survives Android recreating the activity.
const App = createApp(phonePlatform);

AppRegistry.registerComponent(name, () => App);
