import { getCurrentPositionAsync } from 'expo-location';

const watchedFixes = new Map();

/** While a watch is open, Chromium gives no other fix until the device moves. */
export async function takeFix(options) {
  const [watched] = watchedFixes.values();
  return watched ?? getCurrentPositionAsync(options);
}

/** expo-location's watch never reports in a browser: it mistakes the browser's id for its own. */
export async function watchFixes(_options, onFix) {
  const id = navigator.geolocation.watchPosition(
    (fix) => {
      watchedFixes.set(id, fix);
      onFix(fix);
    },
    () => watchedFixes.delete(id),
    { enableHighAccuracy: true },
  );
  return {
    remove() {
      navigator.geolocation.clearWatch(id);
      watchedFixes.delete(id);
    },
  };
}
