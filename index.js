import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App.js';
import { takeWaitingRelease } from './src/services/device/offlineCopy';

takeWaitingRelease();
registerRootComponent(App);
