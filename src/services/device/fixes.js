export {
  getCurrentPositionAsync as takeFix,
  watchPositionAsync as watchFixes,
} from 'expo-location';
