import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';

export function useColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Turns `colors => styles` into a hook that gives the sheet for the current colour scheme. */
export function themedStyles(describe) {
  const light = StyleSheet.create(describe(lightColors));
  const dark = StyleSheet.create(describe(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}
