/** expo-location has no heading in a browser, so the user sets it. */
export function watchHeading(_onHeading, onNoCompass) {
  onNoCompass();
  return () => {};
}
