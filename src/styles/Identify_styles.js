import { border, column, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

const SHORTEST_VIEW = 200;

export const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1 },
  camera: {
    flexGrow: 1,
    minHeight: SHORTEST_VIEW,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.md,
  },
  readout: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.media,
  },
  ahead: column,
  section: { gap: space.sm },
  rows: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: border.thin,
    borderBottomWidth: 0,
    borderColor: colors.line,
  },
}));
