import { border, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  questions: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.control,
    borderWidth: border.thin,
    borderColor: colors.accent,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
  },
  toggleText: { flexShrink: 1 },
}));
