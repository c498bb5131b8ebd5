import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

export const bundledFonts = {
  Literata: Literata_400Regular,
  LiterataItalic: Literata_400Regular_Italic,
  LiterataSemiBold: Literata_600SemiBold,
  ...Ionicons.font,
};

const PIXELS_PER_REM = 16;

// Phones scale points by the user's text size; browsers scale only rem.
const scalable = (points) => (Platform.OS === 'web' ? `${points / PIXELS_PER_REM}rem` : points);
const sized = (size, leading) => ({ fontSize: scalable(size), lineHeight: scalable(leading) });

export const typography = {
  display: { fontFamily: 'LiterataSemiBold', ...sized(27, 34) },
  title: { fontFamily: 'LiterataSemiBold', ...sized(20, 27) },
  name: { fontFamily: 'LiterataSemiBold', ...sized(16.5, 23) },
  prose: { fontFamily: 'Literata', ...sized(17, 27) },
  proseItalic: { fontFamily: 'LiterataItalic', ...sized(17, 27) },
  body: sized(16, 22),
  label: { fontWeight: '600', ...sized(15, 20) },
  caption: sized(13.5, 19),
  overline: { fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase', ...sized(12, 16) },
  // The bottom bar cannot grow: five labels must fit across 320 points.
  tab: { fontWeight: '600', fontSize: 11.5, lineHeight: 15 },
};

/** The style that does on the web what `maxFontSizeMultiplier` does on a phone. */
export function growingAtMost({ fontSize, lineHeight }, multiplier) {
  const capped = (rem) => `min(${rem}, ${parseFloat(rem) * PIXELS_PER_REM * multiplier}px)`;
  const isInRem = typeof fontSize === 'string';
  return isInRem ? { fontSize: capped(fontSize), lineHeight: capped(lineHeight) } : null;
}
