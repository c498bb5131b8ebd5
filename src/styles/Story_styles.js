import { StyleSheet } from 'react-native';
import { border, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  story: { gap: space.sm },
  fetch: { marginTop: space.sm },
  // Plain buttons have no edge, so it is their icons that line up with the text.
  controls: { marginHorizontal: -(space.sm + border.thick), marginBottom: -space.sm },
});
