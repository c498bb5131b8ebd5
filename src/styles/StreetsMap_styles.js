import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  map: { flex: 1 },
  pin: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
