import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  match: { backgroundColor: colors.highlight },
}));
