import { border, radius, space, TOUCH_TARGET } from '../theme/sizes.js';
import { overMap } from './overMap.js';
import { themedStyles } from '../theme/useTheme.js';

// Only the controls take touches; the space between them belongs to the map.
const SEE_THROUGH = { pointerEvents: 'box-none' };
const FILL = { ...SEE_THROUGH, position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };
const ZOOM_HEIGHT = 2 * TOUCH_TARGET + border.thin;

export const useStyles = themedStyles((colors) => {
  const floating = { borderRadius: radius.round, ...overMap(colors) };
  return {
    overlay: FILL,
    opening: {
      ...SEE_THROUGH,
      flex: 1,
      minHeight: ZOOM_HEIGHT,
      flexDirection: 'row',
      gap: space.sm,
      paddingHorizontal: space.md,
    },
    left: { ...SEE_THROUGH, flex: 1, gap: space.xs },
    spacer: { pointerEvents: 'none', flex: 1 },
    // One low row, which fits in the padding under a framed set of pins.
    scale: {
      pointerEvents: 'none',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      gap: space.sm,
    },
    noStreets: {
      borderRadius: radius.small,
      paddingHorizontal: space.xs + space.xxs,
      paddingVertical: space.xxs,
      backgroundColor: colors.card,
    },
    right: { ...SEE_THROUGH, flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
    zoom: floating,
    divider: { height: border.thin, marginHorizontal: space.sm, backgroundColor: colors.line },
    toolbar: {
      ...SEE_THROUGH,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingTop: space.sm,
      paddingBottom: space.md,
    },
    tools: { ...floating, flexDirection: 'row' },
    list: {
      ...floating,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs + space.xxs,
      paddingHorizontal: space.md,
      paddingVertical: space.xs,
      backgroundColor: colors.primary,
    },
    label: { flexShrink: 1 },
    locate: { ...floating, alignItems: 'center' },
  };
});
