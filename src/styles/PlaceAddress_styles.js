import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  lines: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
