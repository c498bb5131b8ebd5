import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/sizes.js';

// The slider and Compare must fit beneath the camera on a small phone.
const CAMERA_SHARE = 0.45;

export const viewHeight = (windowHeight) => ({ height: windowHeight * CAMERA_SHARE });

export const styles = StyleSheet.create({
  group: { gap: space.sm },
  camera: { borderRadius: radius.card },
  hint: { textAlign: 'center' },
});
