import { radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';
import { smallInProse } from './Claim_styles.js';

export const useStyles = themedStyles((colors) => ({
  // Padding around a run of text widens its target without moving the lines. Only browsers apply it.
  target: { padding: space.md, marginHorizontal: -space.md },
  chip: {
    ...smallInProse,
    // Lifts it above the next chip's padding.
    position: 'relative',
    zIndex: 1,
    letterSpacing: 0,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
