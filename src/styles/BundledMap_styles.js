import { Platform } from 'react-native';
import { themedMapStyles } from '../theme/useMapTheme.js';

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

export const useStyles = themedMapStyles((map) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: map.land, userSelect: 'none' },
  ground: FILL,
  layer: {
    ...FILL,
    pointerEvents: 'box-none',
    // Without this a browser paints the whole map again for each frame of a drag.
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
}));
