import { border, column, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  tabs: { ...column, flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: border.thick,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.accent },
}));
