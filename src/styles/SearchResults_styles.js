import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  summary: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
