import { StyleSheet } from 'react-native';
import { opacity, TOUCH_TARGET } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
