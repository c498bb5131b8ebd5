import { themedStyles } from '../theme/useTheme.js';

const PROGRESS_WIDTH = 200;

export const useStyles = themedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.paper },
  progress: { width: PROGRESS_WIDTH },
}));
