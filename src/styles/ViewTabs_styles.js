import { border, column, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

/** How much of the tab before the chosen one stays in view. */
export const TAB_LEAD_IN = 72;

export const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: border.thin, borderColor: colors.line },
  scroller: column,
  tabs: { paddingHorizontal: space.xs },
  tab: {
    paddingHorizontal: space.md,
    borderBottomWidth: border.thick,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
