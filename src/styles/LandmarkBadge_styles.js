import { radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs + space.xxs,
    borderRadius: radius.small,
    backgroundColor: colors.landmarkTint,
  },
}));
