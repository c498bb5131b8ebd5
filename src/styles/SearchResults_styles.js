import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  summary: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
  afterRows: { paddingTop: space.md },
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
