import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // Short fields go two to a line.
  field: { minWidth: '47%', maxWidth: '100%' },
  credit: { alignItems: 'flex-start' },
});
