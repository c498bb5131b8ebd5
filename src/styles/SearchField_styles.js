import { radius, space, TOUCH_TARGET } from '../theme/sizes.js';
import { typography } from '../theme/typography.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    // The caret shows the focus; a browser's ring would cut across the rounded field.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
