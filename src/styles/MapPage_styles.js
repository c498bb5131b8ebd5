import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
