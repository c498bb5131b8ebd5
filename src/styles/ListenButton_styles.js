import { StyleSheet } from 'react-native';

// A line of its own, also in a row of buttons.
export const styles = StyleSheet.create({ failure: { width: '100%' } });
