import { themedMapStyles } from '../theme/useMapTheme.js';

export const useStyles = themedMapStyles((map) => ({
  canvas: { position: 'absolute', pointerEvents: 'none', backgroundColor: map.land },
}));
