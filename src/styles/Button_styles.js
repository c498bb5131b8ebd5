import { border, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: border.thick,
    borderColor: 'transparent',
  },
  filled: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.card, borderColor: colors.accent },
  danger: { backgroundColor: colors.card, borderColor: colors.danger },
  plain: { paddingHorizontal: space.sm, paddingVertical: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
