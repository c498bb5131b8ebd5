import { darkColors } from './colors.js';
import { darkMapColors, lightMapColors } from './mapColors.js';
import { themedStyles, useColors } from './useTheme.js';

const mapColorsFor = (colors) => (colors === darkColors ? darkMapColors : lightMapColors);

export const useMapColors = () => mapColorsFor(useColors());

/** `themedStyles`, for a sheet that is given the map's colours and then the app's. */
export const themedMapStyles = (describe) =>
  themedStyles((colors) => describe(mapColorsFor(colors), colors));
