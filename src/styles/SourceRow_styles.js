import { radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

const CHIP = 26;

export const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  chip: {
    minWidth: CHIP,
    minHeight: CHIP,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  number: { letterSpacing: 0 },
  title: { flex: 1 },
}));
