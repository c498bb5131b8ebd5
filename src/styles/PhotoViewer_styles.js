import { column, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'center', backgroundColor: colors.media },
  panel: { flexGrow: 0, maxHeight: '42%', backgroundColor: colors.card },
  details: { ...column, gap: space.sm, padding: space.lg },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
}));
