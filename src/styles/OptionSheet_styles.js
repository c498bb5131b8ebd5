import { border, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  group: { borderRadius: radius.card, overflow: 'hidden' },
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: border.thin,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
}));
