import { StyleSheet } from 'react-native';
import { space } from '../theme/sizes.js';

// Only the controls take touches; the space between them belongs to the map.
const SEE_THROUGH = { pointerEvents: 'box-none' };

export const styles = StyleSheet.create({
  overlay: { ...SEE_THROUGH, position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  middle: {
    ...SEE_THROUGH,
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  left: { ...SEE_THROUGH, flex: 1, justifyContent: 'space-between' },
  right: { ...SEE_THROUGH, justifyContent: 'space-between', gap: space.sm },
  notice: SEE_THROUGH,
  corner: { ...SEE_THROUGH, alignItems: 'flex-start', gap: space.xs },
  buttons: { ...SEE_THROUGH, gap: space.sm },
  regions: { flexGrow: 0 },
  regionChips: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
});
