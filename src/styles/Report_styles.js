import { space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles(() => ({
  report: { gap: space.lg },
  section: { gap: space.md, paddingBottom: space.sm },
  note: { flexDirection: 'row', gap: space.md },
  noteText: { flex: 1 },
}));
