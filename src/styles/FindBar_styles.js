import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  results: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.md },
  count: { flex: 1, paddingLeft: space.xs },
});
