import { border, radius, space, TOUCH_TARGET } from '../theme/sizes.js';
import { typography } from '../theme/typography.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  input: {
    fontSize: typography.body.fontSize,
    minHeight: TOUCH_TARGET,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: border.thin,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.ink,
  },
  invalid: { borderColor: colors.danger },
}));
