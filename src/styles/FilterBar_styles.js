import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  bar: { ...column, flexDirection: 'row', alignItems: 'center' },
  clear: { paddingLeft: space.sm, paddingRight: space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
