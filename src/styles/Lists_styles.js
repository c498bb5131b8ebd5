import { border, column, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

const row = { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' };

export const useStyles = themedStyles((colors) => ({
  block: { ...column, gap: space.md, padding: space.lg },
  tools: {
    ...column,
    ...row,
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  choice: { ...row, gap: space.md },
  fill: { flex: 1 },
  stop: {
    ...column,
    ...row,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: border.thin,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accentTint },
  // With large text it scrolls rather than hide the list.
  foot: {
    maxHeight: '50%',
    borderTopWidth: border.thin,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  footContent: { ...column, padding: space.md },
  barButtons: { flexDirection: 'row', marginTop: space.xs },
  barButton: { flexGrow: 1, alignItems: 'center' },
}));
