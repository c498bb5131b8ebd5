import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    gap: space.sm,
  },
});
