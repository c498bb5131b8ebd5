import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
