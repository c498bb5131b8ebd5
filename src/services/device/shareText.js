import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Desktop browsers have no share sheet. */
export const canShareText = Platform.OS !== 'web' || 'share' in navigator;

export const shareText = (message) => Share.share({ message });

export async function copyText(text) {
  if (!(await Clipboard.setStringAsync(text))) throw new Error('The text was not copied.');
}
