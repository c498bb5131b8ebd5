import { radius, space } from '../theme/sizes.js';
import { overMap } from './overMap.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  note: {
    flexGrow: 0,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.control,
    ...overMap(colors),
  },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    paddingHorizontal: space.md,
  },
  words: { flexShrink: 1, paddingVertical: space.sm },
  title: { fontWeight: '600' },
}));
