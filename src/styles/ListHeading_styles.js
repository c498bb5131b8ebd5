import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  tools: {
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    // With large text they take a second line, which starts under the first.
    paddingLeft: space.md,
  },
  page: { flex: 1 },
  button: { paddingLeft: space.md, paddingRight: 0 },
  note: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
  heading: {
    ...column,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
