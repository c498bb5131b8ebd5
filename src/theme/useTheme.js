import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors.js';

/** The system's colour scheme. It is watched once, at the root, and not by every piece of text. */
export const ColorSchemeContext = createContext('light');

export const useIsDark = () => use(ColorSchemeContext) === 'dark';

export function useColors() {
  return useIsDark() ? darkColors : lightColors;
}

/** Turns `colors => styles` into a hook that gives the sheet for the current colour scheme. */
export function themedStyles(describe) {
  const light = StyleSheet.create(describe(lightColors));
  const dark = StyleSheet.create(describe(darkColors));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
