import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  page: { flex: 1 },
  source: { marginTop: space.xl },
  sourceText: { textAlign: 'center' },
});
