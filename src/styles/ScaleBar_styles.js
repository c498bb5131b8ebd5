import { space } from '../theme/sizes.js';
import { themedMapStyles } from '../theme/useMapTheme.js';

export const useStyles = themedMapStyles((map) => ({
  scale: { pointerEvents: 'none', marginLeft: space.xs },
  label: { color: map.townName, fontSize: 11, fontWeight: '600', marginLeft: space.xs },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: map.townName },
}));
