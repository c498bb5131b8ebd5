import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  credit: { alignItems: 'flex-start' },
});
