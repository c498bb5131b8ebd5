import { border, radius, space } from '../theme/sizes.js';
import { themedMapStyles } from '../theme/useMapTheme.js';

const MAP_HEIGHT = 180;

export const useStyles = themedMapStyles((map, colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: border.thin,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  map: { height: MAP_HEIGHT, overflow: 'hidden', pointerEvents: 'none', backgroundColor: map.land },
  scale: { position: 'absolute', left: space.sm, bottom: space.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  caption: { flex: 1 },
}));
