import { border, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  quote: {
    marginBottom: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderLeftWidth: border.thick,
    borderColor: colors.accent,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.card,
  },
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
  },
  originText: { flexShrink: 1 },
  record: { paddingVertical: space.md },
}));
