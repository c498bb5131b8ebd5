export { watchPositionAsync as watchFixes } from 'expo-location';
