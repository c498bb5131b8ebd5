import { column, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

const HEIGHT = 228;
const PLATE_OPACITY = 'D9';
const FILM_BORDER = '-7%';

const inset = (by) => ({ position: 'absolute', top: by, right: by, bottom: by, left: by });

export const useStyles = themedStyles((colors) => ({
  hero: {
    minHeight: HEIGHT,
    overflow: 'hidden',
    justifyContent: 'space-between',
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  photo: inset(0),
  insideFilmBorder: inset(FILM_BORDER),
  credit: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
    backgroundColor: colors.scrim,
  },
  // The cover's own colour, so it shows only against a photograph.
  plate: { backgroundColor: colors.header + PLATE_OPACITY },
  content: { ...column, gap: space.xxs, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
