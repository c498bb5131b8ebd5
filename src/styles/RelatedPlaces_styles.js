import { border, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  card: { overflow: 'hidden', paddingBottom: 0 },
  // The rows reach the card's edges, and its border takes the place of the last row's.
  rows: {
    marginHorizontal: -space.lg,
    marginBottom: -border.thin,
    borderTopWidth: border.thin,
    borderColor: colors.line,
  },
}));
