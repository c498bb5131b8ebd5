import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  // Two to a line, or one when the text is large.
  action: { flexGrow: 1, minWidth: '48%', paddingHorizontal: space.sm, paddingVertical: space.sm },
});
