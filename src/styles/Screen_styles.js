import { column, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  header: { backgroundColor: colors.header },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  titles: { flex: 1, paddingRight: space.sm },
  rootTitles: { paddingLeft: space.md, paddingVertical: space.xs },
  toolbar: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
}));
