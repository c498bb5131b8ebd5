import { border, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rowText: { flex: 1, gap: space.xxs },
  ruled: { paddingTop: space.md, borderTopWidth: border.thin, borderColor: colors.line },
  option: { paddingVertical: space.md },
  figures: { gap: space.sm },
  // With large text the value drops beneath its label.
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  figureText: { flexShrink: 1 },
  entry: { gap: space.xxs },
}));
