import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  notice: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  text: { flex: 1 },
});
