import './setUp.js';
import './appClock.js';
import NetInfo from '@react-native-community/netinfo';
import { cleanup, configure } from '@testing-library/react-native';
import { resetCamera } from 'expo-camera';
import { wipeDevice } from 'expo-file-system';
import { resetLocation } from 'expo-location';
import { resetStores } from 'zustand';
import { closeUserDatabase } from '../storage/support.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own Jest set-up is broken; all it needs is a size for its parent and its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 10 }),
}));

configure({ asyncUtilTimeout: 15_000 });

afterEach(async () => {
  cleanup();
  await closeUserDatabase();
  wipeDevice();
  resetStores();
  resetCamera();
  resetLocation();
  NetInfo.setConnected(true);
});
