import { column, radius, raised, space, TOUCH_TARGET } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  frame: { ...column, maxHeight: '40%', paddingHorizontal: space.md, paddingBottom: space.md },
  card: {
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...raised(colors),
  },
  body: { gap: space.xs, padding: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  clearOfClose: { marginRight: TOUCH_TARGET - space.md },
  grows: { flex: 1 },
  close: { position: 'absolute', top: space.xs, right: space.xs },
}));
