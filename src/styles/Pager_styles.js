import { border, column, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: border.thin, borderColor: colors.line },
  above: { ...column, paddingHorizontal: space.lg },
  controls: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  position: { flex: 1 },
}));
