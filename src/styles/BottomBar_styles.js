import { border, column, radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';

export const useStyles = themedStyles((colors) => ({
  scene: { flex: 1 },
  hiddenScene: { display: 'none' },
  bar: { borderTopWidth: border.thin, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.xs + space.xxs },
  iconWell: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.card },
  selectedWell: { backgroundColor: colors.accentTint },
}));
