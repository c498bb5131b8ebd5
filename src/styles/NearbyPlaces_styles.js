import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  inset: { ...column, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
