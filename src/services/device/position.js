import * as Location from 'expo-location';
import { permissionReader } from './permission.js';

const FIX_TIMEOUT_MS = 20000;

export const locationPermission = permissionReader({
  read: () => Location.getForegroundPermissionsAsync(),
  request: () => Location.requestForegroundPermissionsAsync(),
});

/** A fresh `{ lat, lon, accuracyMeters }`. Rejects if there is no fix in time. */
export async function findPosition() {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('No position in time.')), FIX_TIMEOUT_MS);
  });
  const fix = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // Without this, browsers answer with an old fix.
    maximumAge: 0,
    // Android would raise Google's location dialog unasked, and again on every return to the app.
    mayShowUserSettingsDialog: false,
  });
  const { coords } = await Promise.race([fix, timeout]).finally(() => clearTimeout(timer));
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
}
