import { radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  progress: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: {
    height: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
