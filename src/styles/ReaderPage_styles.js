import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

/** How much of the page stays in view above the place that a jump lands on. */
export const LEAD_IN = 72;

export const styles = StyleSheet.create({
  column: { ...column, gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.md },
});
