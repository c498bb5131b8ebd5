import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  summaryRow: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  summaryText: { flex: 1, paddingVertical: space.xs },
  summary: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
  // Rows bring their own margins.
  recent: { marginHorizontal: -space.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
  },
});
