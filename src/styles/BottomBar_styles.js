import { Platform, StyleSheet } from 'react-native';
import { border, column, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  scene: { flex: 1 },
  shownTab: StyleSheet.absoluteFill,
  hiddenTab: Platform.select({
    web: { display: 'none' },
    // With display: 'none', iOS unmounts the views and reuses them with the map's gestures still on.
    default: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  }),
  bar: { borderTopWidth: border.thin, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.xs + space.xxs },
  iconWell: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.card },
  selectedWell: { backgroundColor: colors.accentTint },
}));
