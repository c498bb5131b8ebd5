import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  // The row scrolls out to the edges of its card.
  strip: { marginHorizontal: -space.lg, flexGrow: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
