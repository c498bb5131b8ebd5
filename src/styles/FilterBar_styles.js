import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const CHIP_GAP = space.sm;
export const STRIP_MARGIN = space.lg;

export const styles = StyleSheet.create({
  bar: { ...column, flexDirection: 'row', alignItems: 'center' },
  clear: { paddingLeft: space.xs, paddingRight: space.sm },
  chips: { gap: CHIP_GAP, paddingHorizontal: STRIP_MARGIN, paddingVertical: space.xs },
});
