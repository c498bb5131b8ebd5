import { border, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

const LARGE = { width: 208, minHeight: 156 };
const SMALL = { width: 84, height: 64 };

export const useStyles = themedStyles((colors) => ({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  large: { ...LARGE, flexGrow: 1, padding: space.sm },
  choice: SMALL,
  selected: { borderWidth: border.thick * 2, borderColor: colors.accent },
  message: { textAlign: 'center' },
}));
