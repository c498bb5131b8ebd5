import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 20000;

/** 'granted', 'denied' or 'unasked'. */
export async function locationPermission({ ask }) {
  const { status } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  return status === 'undetermined' ? 'unasked' : status;
}

/** A fresh `{ lat, lon, accuracyMeters }`. Rejects if there is no fix in time. */
export async function findPosition() {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('No position in time.')), FIX_TIMEOUT_MS);
  });
  // Without maximumAge, browsers answer with an old fix.
  const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 });
  const { coords } = await Promise.race([fix, timeout]).finally(() => clearTimeout(timer));
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
}
