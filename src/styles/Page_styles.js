import { StyleSheet } from 'react-native';
import { column, space } from '../theme/sizes.js';

export const styles = StyleSheet.create({
  column: { ...column, gap: space.lg, padding: space.lg },
});
