import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  photo: { width: 84, height: 64, overflow: 'hidden', borderRadius: radius.control },
  caption: { flex: 1 },
});
