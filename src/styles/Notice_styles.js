import { radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  info: { backgroundColor: colors.infoTint },
  success: { backgroundColor: colors.successTint },
  danger: { backgroundColor: colors.dangerTint },
  body: { flex: 1, alignItems: 'flex-start', gap: space.md },
  words: { alignSelf: 'stretch', gap: space.xs },
}));
