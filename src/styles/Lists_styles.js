import { column, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles(() => ({
  block: { ...column, gap: space.md, padding: space.lg },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
  },
  fill: { flex: 1 },
}));
