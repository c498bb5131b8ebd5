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
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  page: { flex: 1 },
  button: { paddingHorizontal: space.md },
  note: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
  heading: {
    ...column,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
