import { border, column, radius, space } from '../theme/sizes.js';
import { overMap } from './overMap.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  frame: {
    ...column,
    flexShrink: 1,
    maxHeight: '45%',
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    borderRadius: radius.card,
    ...overMap(colors),
  },
  main: { flexShrink: 1, flexDirection: 'row' },
  body: { gap: space.xs, paddingVertical: space.md, paddingLeft: space.lg },
  buttons: { padding: space.xxs },
  also: { flexGrow: 0, flexShrink: 0, borderTopWidth: border.thin, borderColor: colors.line },
  alsoContent: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
}));
