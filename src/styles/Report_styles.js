import { space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles(() => ({
  report: { gap: space.lg },
  section: { gap: space.lg, paddingBottom: space.lg },
  note: { flexDirection: 'row', gap: space.md },
  noteText: { flex: 1 },
}));
