import { border, column, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  summary: { ...column, gap: space.md, padding: space.lg },
  // With large text the counters break onto more lines.
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingHorizontal: space.sm },
  counter: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
  centred: { textAlign: 'center' },
  grow: { flexGrow: 1 },
  wholeRow: { width: '100%' },
  field: { gap: space.xs },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: border.thin,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  loss: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: border.thin,
    borderColor: colors.line,
  },
  choiceText: { flex: 1 },
}));
