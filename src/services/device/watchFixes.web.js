/** expo-location's watch never reports in a browser: it mistakes the browser's id for its own. */
export async function watchFixes(_options, onFix) {
  const id = navigator.geolocation.watchPosition(onFix, null, { enableHighAccuracy: true });
  return { remove: () => navigator.geolocation.clearWatch(id) };
}
