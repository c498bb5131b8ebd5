import { column, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  hero: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  content: { ...column, gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xl },
}));
