import { typography } from '../theme/typography.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  inference: { backgroundColor: colors.infoTint },
  chosen: { backgroundColor: colors.highlight },
  // A phone takes a line's height from whichever run of text opens it.
  word: { lineHeight: typography.prose.lineHeight },
}));
