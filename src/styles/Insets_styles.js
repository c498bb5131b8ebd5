import { radius, space } from '../theme/sizes.js';
import { themedStyles } from '../theme/useTheme.js';
import { overMap } from './overMap.js';

export const useStyles = themedStyles((colors) => ({
  row: { pointerEvents: 'box-none', flexDirection: 'row', gap: space.sm },
  inset: { ...overMap(colors), borderRadius: radius.control, padding: space.xxs },
  sea: { borderRadius: radius.control - space.xxs, overflow: 'hidden' },
  name: { textAlign: 'center', paddingVertical: space.xxs },
}));
