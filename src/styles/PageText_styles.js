import { space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  paragraph: { marginTop: space.lg },
  aside: { marginTop: space.xs },
  match: { backgroundColor: colors.highlight, color: colors.ink },
  currentMatch: { backgroundColor: colors.primary, color: colors.onPrimary },
}));
