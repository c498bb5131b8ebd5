import { border } from '../theme/sizes.js';

/** Whatever floats over the map. A shadow alone does not show on the dark theme's ground. */
export const overMap = (colors) => ({
  backgroundColor: colors.card,
  boxShadow: `0 0 0 ${border.thin}px ${colors.line}, 0 2px 8px ${colors.shadow}`,
});
