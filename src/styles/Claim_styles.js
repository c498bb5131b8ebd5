import { Platform } from 'react-native';
import { typography } from '../theme/typography.js';
import { themedStyles } from '../theme/useTheme.js';

/** Small type in a line of prose. A phone may give its height to the line; a browser adds to it. */
export const smallInProse =
  Platform.OS === 'web' ? {} : { lineHeight: typography.prose.lineHeight };

export const useStyles = themedStyles((colors) => ({
  inference: { backgroundColor: colors.infoTint },
  chosen: { backgroundColor: colors.highlight },
  word: smallInProse,
}));
