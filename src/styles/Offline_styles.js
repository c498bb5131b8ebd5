import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
