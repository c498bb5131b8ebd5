import { border, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: border.thin,
    borderColor: colors.line,
  },
  text: { flex: 1 },
}));
