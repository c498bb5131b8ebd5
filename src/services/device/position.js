import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { takeFix, watchFixes } from './fixes';
import { permissionReader } from './permission.js';

// With no signal a phone must read the satellites' orbits from the sky, which takes half a minute.
const FIX_TIMEOUT_MS = 45000;
const SMALLEST_MOVE_METERS = 15;
const SLOWEST_MOVING = 1; // metres a second

const FIX_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Without this, browsers answer with an old fix.
  maximumAge: 0,
  // Android would raise Google's location dialog unasked, and again on every return to the app.
  mayShowUserSettingsDialog: false,
};

const positionOf = ({ coords }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyMeters: coords.accuracy,
  // A phone that stands still reports a heading of 0, -1 or null, by its make.
  course: coords.speed >= SLOWEST_MOVING && coords.heading >= 0 ? coords.heading : null,
});

export const locationPermission = permissionReader({
  read: () => Location.getForegroundPermissionsAsync(),
  request: () => Location.requestForegroundPermissionsAsync(),
});

/** A fresh `{ lat, lon, accuracyMeters, course }`. Rejects if there is no fix in time. */
export async function findPosition() {
  const fix = takeFix(FIX_OPTIONS);
  return positionOf(await pTimeout(fix, { milliseconds: FIX_TIMEOUT_MS }));
}

/** Reports each new position as the user moves. Returns a function that stops it. */
export function watchPosition(onPosition) {
  const options = { ...FIX_OPTIONS, distanceInterval: SMALLEST_MOVE_METERS };
  // If it cannot start, `findPosition` fails too, and that is what the user is told.
  const starting = watchFixes(options, (fix) => onPosition(positionOf(fix))).catch(() => null);
  return () => void starting.then((watch) => watch?.remove());
}
