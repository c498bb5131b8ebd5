import { radius, space } from '../theme/sizes.js';
import { typography } from '../theme/typography.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  // Padding around a run of text widens its target without moving the lines. Only browsers apply it.
  target: { padding: space.md, marginHorizontal: -space.md },
  chip: {
    letterSpacing: 0,
    lineHeight: typography.prose.lineHeight,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
