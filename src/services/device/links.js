import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { postalAddressOf } from '../../domain/place/citation.js';

export async function openWebPage(url) {
  if (!url.startsWith('https://')) throw new Error('Only https pages are opened.');
  await WebBrowser.openBrowserAsync(url);
}

function directionsToPin({ lat, lon, name }) {
  // Brackets end the label in a geo: address, and encodeURIComponent leaves them alone.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.select({
    ios: `maps://?daddr=${lat},${lon}&q=${label}`,
    android: `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
    default: `https://www.openstreetmap.org/directions?to=${lat}%2C${lon}`,
  });
}

function directionsToAddress(place) {
  const address = encodeURIComponent(postalAddressOf(place).replace(/[()]/g, ''));
  return Platform.select({
    ios: `maps://?daddr=${address}`,
    android: `geo:0,0?q=${address}`,
    default: `https://www.openstreetmap.org/search?query=${address}`,
  });
}

/** Hands a place's position, or else its address, to the phone's maps app. Never the user's own. */
export const openDirections = (place) =>
  Linking.openURL(place.lat === null ? directionsToAddress(place) : directionsToPin(place));
