import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  state: {
    ...column,
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
});
