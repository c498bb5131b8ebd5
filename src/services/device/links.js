import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

export async function openWebPage(url) {
  if (!url.startsWith('https://')) throw new Error('Only https pages are opened.');
  await WebBrowser.openBrowserAsync(url);
}

/** Hands a place's position, never the user's, to the phone's maps app. */
export function openDirections({ lat, lon, name }) {
  // Brackets end the label in a geo: address, and encodeURIComponent leaves them alone.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${lat},${lon}&q=${label}`,
      android: `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
      default: `https://www.openstreetmap.org/directions?to=${lat}%2C${lon}`,
    }),
  );
}
