import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  value: { flex: 1, textAlign: 'center' },
  slider: { height: TOUCH_TARGET },
});
