import { border, column, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

const row = { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' };

// The foot stays put, so at the largest text sizes it must leave room for the list.
export const FOOT_TEXT = { maxFontSizeMultiplier: 1.3 };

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
  foot: {
    maxHeight: '50%',
    borderTopWidth: border.thin,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  outcome: { flexShrink: 1 },
  success: { backgroundColor: colors.successTint },
  danger: { backgroundColor: colors.dangerTint },
  outcomeWords: { ...column, gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  outcomeButtons: { ...column, ...row, gap: space.sm, paddingHorizontal: space.sm },
  outcomeButton: { paddingVertical: 0, borderWidth: 0 },
  footContent: { ...column, padding: space.md },
  barButtons: { flexDirection: 'row', marginTop: space.xs },
  barButton: { flexGrow: 1, alignItems: 'center' },
}));
