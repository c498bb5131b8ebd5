import { radius, raised } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: radius.round },
  floating: { backgroundColor: colors.card, ...raised(colors) },
}));
