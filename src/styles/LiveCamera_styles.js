import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.media },
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
